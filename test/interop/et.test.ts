import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { openEtTransport } from '../../src/protocols/et/openEtTransport';
import { buildCommandLine } from '../../src/services/remoteCommand/commandLine';
import { createId } from '../../src/utils/createId';
import { encodeUtf8 } from '../../src/utils/encoding';
import { createLocalRunCommand } from '../support/createLocalRunCommand';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { createUnreliableTcp } from '../support/et/createUnreliableTcp';
import { startEtServer } from '../support/et/startEtServer';
import { findProgram, findProgramPaths } from '../support/findProgram';
import { recordTransportEvents } from '../support/recordTransportEvents';
import { waitUntil } from '../support/waitUntil';

const RAW_ECHO_SCRIPT = 'stty raw -echo; printf ready; exec cat';

function declareEtTests(etserverPath) {
  const transports = [];
  let server;
  let login;
  let network;

  function createLogin(shellName) {
    const environment = { PATH: `${server.binDirectory}:${process.env.PATH}` };
    return createLocalRunCommand({ shell: findProgram(shellName), environment });
  }

  async function openTransport({ script, args, sessionId = createId() } = {}) {
    const { events, handlers } = recordTransportEvents();
    const transport = await openEtTransport({
      connectTcp: network.connectTcp,
      runCommand: login.runCommand,
      host: server.host,
      port: server.port,
      size: { columns: 91, rows: 33 },
      commandLine: script && buildCommandLine({ script, args }),
      sessionId,
      handlers,
    });
    transports.push(transport);
    const waitForOutput = (text) => waitUntil(() => events.output.includes(text));
    const typeText = (text) => transport.write(encodeUtf8(text));
    return { transport, events, waitForOutput, typeText };
  }

  async function openEchoTransport(options = {}) {
    const session = await openTransport({ script: RAW_ECHO_SCRIPT, ...options });
    await session.waitForOutput('ready');
    return session;
  }

  beforeEach(async () => {
    server = await startEtServer({ etserverPath });
    login = createLogin('sh');
    network = createUnreliableTcp();
  });

  afterEach(async () => {
    transports.splice(0).forEach((transport) => transport.dispose());
    network.resetConnections();
    await server.stop();
    login.dispose();
  });

  it('starts a login shell whose environment has no trace of the launcher', async () => {
    const { events, typeText, waitForOutput } = await openTransport();
    typeText('echo "$SHELL $TERM $(env | grep -c ^HOLDFAST_)" en""d\n');
    await waitForOutput(' end');
    expect(events.output).toContain(`${findProgram('sh')} xterm-256color 0 end`);
  });

  it.each(['bash', 'zsh', 'fish'])('runs an 8 KB command under %s without echo', async (shell) => {
    login.dispose();
    login = createLogin(shell);
    const text = `it's "$HOME" \\ ! 日本 ${'x'.repeat(8_000)}.`;
    const { events, waitForOutput } = await openTransport({
      script: 'printf %s "$1"; exec cat',
      args: [text],
    });
    await waitForOutput('x.');
    expect(events.output).toBe(text);
  });

  it('starts the command at the requested size', async () => {
    const { events, waitForOutput } = await openTransport({ script: 'stty size; exec cat' });
    await waitForOutput('\n');
    expect(events.output).toBe('33 91\r\n');
  });

  it('applies a resize made during an outage', async () => {
    const { transport, events, typeText } = await openTransport({
      script: 'read -r line; stty size; exec cat',
    });
    network.startOutage();
    transport.resize({ columns: 50, rows: 20 });
    typeText('\n');
    network.endOutage();
    transport.probeLink('networkChange');
    await waitUntil(() => /\d\r\n/.test(events.output));
    expect(events.output).toContain('20 50');
  });

  it('measures the round-trip time', async () => {
    network = createUnreliableTcp(100);
    const { events } = await openEchoTransport();
    expect(await waitUntil(() => events.roundTripsMs[0])).toBeGreaterThan(95);
  });

  it('loses and repeats no byte in either direction across 20 resets', async () => {
    const { events, typeText } = await openEchoTransport();
    let expectedOutput = 'ready';
    for (const resetIndex of range(20)) {
      const text = range(300)
        .map((wordIndex) => `${resetIndex}:${wordIndex} `)
        .join('');
      typeText(text);
      await waitUntil(() => events.output.length > expectedOutput.length);
      typeText(text);
      network.resetConnections();
      expectedOutput += text + text;
    }
    await waitUntil(() => events.output.length >= expectedOutput.length);
    expect(events.output).toBe(expectedOutput);
  });

  it('catches up on output that was sent to the previous address', async () => {
    const script = 'stty raw -echo; printf ready; read -r line <"$1"; seq 5000; : >"$2"; exec cat';
    const args = ['trigger', 'done'].map((name) => path.join(login.homeDirectory, name));
    await login.runCommand({ script: 'mkfifo "$1"', args });
    const { transport, events, waitForOutput } = await openEchoTransport({ script, args });
    network.startOutage();
    await login.runCommand({ script: 'echo >"$1"', args });
    await waitUntil(() => existsSync(args[1]));
    network.endOutage();
    transport.probeLink('networkChange');
    await waitForOutput('5000\n');
    expect(events.output).toBe(`ready${range(1, 5001).join('\n')}\n`);
  });

  it('delivers a 1 MB paste that a reset interrupts', async () => {
    const text = range(160_000).join(' ');
    const filePath = path.join(login.homeDirectory, 'paste');
    const { typeText, waitForOutput } = await openEchoTransport({
      script: 'stty raw -echo; : >"$2"; printf ready; head -c "$1" >"$2"; printf done; exec cat',
      args: [String(text.length), filePath],
    });
    typeText(text);
    await waitUntil(() => readFileSync(filePath).length);
    network.resetConnections();
    await waitForOutput('done');
    expect(readFileSync(filePath, 'utf8') === text).toBe(true);
  });

  it('reports an exit', async () => {
    const { events, typeText } = await openTransport({ script: 'read -r line; exit 3' });
    typeText('\n');
    expect(await waitUntil(() => events.ends[0])).toMatchObject({ kind: 'exited' });
  });

  it('reports a rejected key after etserver restarts', async () => {
    const { events } = await openEchoTransport();
    await server.stop();
    await waitUntil(() => events.linkStates.length);
    server = await startEtServer({ etserverPath, port: server.port });
    const end = await waitUntil(() => events.ends[0]);
    expect(end).toMatchObject({ kind: 'lost', error: { code: 'etKeyRejected' } });
  });

  it('ends its etterminal on close', async () => {
    const { transport } = await openEchoTransport();
    expect(server.listTerminalProcessIds()).toHaveLength(1);
    await transport.close();
    await waitUntil(() => server.listTerminalProcessIds().length === 0);
  });

  it('replaces only its own etterminal across five relaunches', async () => {
    const sessionId = createId();
    await openEchoTransport({ sessionId: `${sessionId}-other` });
    const [otherProcessId] = server.listTerminalProcessIds();
    for (let launchIndex = 0; launchIndex < 5; launchIndex++) {
      (await openEchoTransport({ sessionId })).transport.dispose();
    }
    await waitUntil(() => server.listTerminalProcessIds().length === 2);
    expect(server.listTerminalProcessIds()).toContain(otherProcessId);
  });

  it('keeps the replacement running when a replaced transport closes late', async () => {
    const sessionId = createId();
    const previousSession = await openEchoTransport({ sessionId });
    const { events, typeText, waitForOutput } = await openEchoTransport({ sessionId });
    await previousSession.transport.close();
    typeText('running');
    await waitForOutput('running');
    expect(events.ends).toEqual([]);
  });
}

describeWithPrograms('Eternal Terminal stand-in', ['bash', 'zsh', 'fish'], () => {
  declareEtTests(null);
});

describeWithPrograms('Eternal Terminal', ['etserver', 'bash', 'zsh', 'fish'], () => {
  const etserverPaths = findProgramPaths('etserver');
  describe.each(etserverPaths.length > 0 ? etserverPaths : ['etserver'])('%s', declareEtTests);
});
