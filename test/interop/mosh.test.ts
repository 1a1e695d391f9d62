import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { describeWithPrograms } from '../support/describeWithPrograms';
import type { MoshHost, MoshTestClient } from '../support/mosh/createMoshHost';
import { createMoshHost, waitForText } from '../support/mosh/createMoshHost';
import { waitUntil } from '../support/waitUntil';

const SLOW_LINK = { delayMs: 50 };
const LOSSY_LINK = { delayMs: 30, jitterMs: 40, lossRate: 0.1, duplicationRate: 0.1 };
const SHELL_SCRIPT = 'HISTFILE= PS1="ready> " exec bash --norc';
const TMUX_SCRIPT = `exec tmux -u new-session '${SHELL_SCRIPT}' \\; set status off`;
/** Only narrow text wraps: tmux 3.3a itself erases a wide character that wraps as it scrolls. */
const PRINT_LINES_COMMAND =
  'for i in $(seq 60); do ' +
  'printf "\\e[3$((i % 8))m漢字 ✅😀 e\\u0301 한글 ─│%*d\\e[m\\n" $i $i; sleep 0.02; ' +
  'done; echo finished-$i\r';
const PRINTED_LINE_TEXT = '─│    ';

describeWithPrograms('mosh against mosh-server', ['mosh-server', 'tmux', 'bash'], () => {
  let host: MoshHost;

  beforeEach(() => {
    host = createMoshHost();
  });
  afterEach(() => host.dispose());

  const startSession: MoshHost['startSession'] = async (script, options) => {
    const client = await host.startSession(script, options);
    await waitForText(client, 'ready>');
    return client;
  };

  async function expectTmuxScreen({ screen }: MoshTestClient) {
    const capturePane = () => host.runScript('tmux -u capture-pane -p');
    try {
      await waitUntil(async () => screen.readText() === (await capturePane()));
    } catch {
      expect(screen.readText()).toBe(await capturePane());
    }
  }

  it.each([
    ['a slow link', SLOW_LINK],
    ['a lossy link with seed 1', { ...LOSSY_LINK, seed: 1 }],
    ['a lossy link with seed 2', { ...LOSSY_LINK, seed: 2 }],
    ['a link that loses 30%', { ...LOSSY_LINK, seed: 3, lossRate: 0.3 }],
  ])('shows the screen of tmux over %s', async (_title, impairments) => {
    const client = await startSession(TMUX_SCRIPT, { impairments });

    client.typeText(PRINT_LINES_COMMAND);

    await waitForText(client, 'finished-60');
    await expectTmuxScreen(client);
  });

  it('shows the screen of tmux after a resize during output', async () => {
    const client = await startSession(TMUX_SCRIPT, { impairments: LOSSY_LINK });
    client.typeText(PRINT_LINES_COMMAND);
    await waitForText(client, PRINTED_LINE_TEXT);

    client.screen.resize({ columns: 41, rows: 30 });
    client.transport.resize({ columns: 41, rows: 30 });

    await waitForText(client, 'finished-60');
    await expectTmuxScreen(client);
  });

  it('wraps a wide character that does not fit the last column', async () => {
    const client = await startSession(`printf '%059d漢字 ready>' 0; cat`);

    expect(client.screen.readText().trim()).toBe(`${'0'.repeat(59)}\n漢字 ready>`);
  });

  it('delivers a large paste exactly once over a lossy link', async () => {
    const paste = range(1000)
      .map((index) => createHash('sha256').update(String(index)).digest('hex'))
      .join('');
    const script = `stty raw -echo; echo 'ready>'; head -c ${paste.length} >paste; echo saved; cat`;
    const client = await startSession(script, { impairments: LOSSY_LINK });

    client.typeText(paste);

    await waitForText(client, 'saved');
    expect(readFileSync(path.join(host.homeDirectory, 'paste'), 'utf8')).toBe(paste);
  });

  it('delivers input typed during an outage from a new address', async () => {
    const client = await startSession(SHELL_SCRIPT);
    client.network.setBlackhole(true);
    client.typeText('echo $((6 * 7))\r');

    await client.network.changeAddress();
    client.network.setBlackhole(false);

    await waitForText(client, '42\nready>');
    expect(client.screen.readText().trim()).toBe('ready> echo $((6 * 7))\n42\nready>');
  });

  it('shows output that it missed once the link is probed', async () => {
    const client = await startSession(TMUX_SCRIPT);
    client.network.setBlackhole(true);
    await host.runScript('tmux send-keys "echo missed-$1" Enter', '$((6 * 7))');

    client.network.setBlackhole(false);
    client.transport.probeLink('networkChange');

    await waitForText(client, 'missed-42');
    await expectTmuxScreen(client);
  });

  it.each([
    ['normal', '', '^[[A'],
    ['application', '\\033[?1h', '^[OA'],
  ])('delivers an arrow key in %s cursor mode', async (_mode, setupSequence, expectedEcho) => {
    const client = await startSession(`printf '${setupSequence}ready>'; cat`);

    client.typeText(client.screen.terminal.modes.applicationCursorKeysMode ? '\x1bOA' : '\x1b[A');

    await waitForText(client, 'A');
    expect(client.screen.readText().trim()).toBe(`ready>${expectedEcho}`);
  });

  it('predicts the echo of a shell', async () => {
    const client = await startSession(SHELL_SCRIPT, { impairments: SLOW_LINK });
    client.typeText('e');
    await waitForText(client, 'ready> e');
    client.network.setBlackhole(true);

    client.typeText('cho');

    await client.screen.flush();
    expect(client.screen.readText().trim()).toBe('ready> echo');
  });

  it('never shows a password', async () => {
    const client = await startSession(SHELL_SCRIPT, { impairments: SLOW_LINK });
    const frames: string[] = [];
    client.screen.terminal.onWriteParsed(() => frames.push(client.screen.readText()));
    client.typeText('read -sp Pass""word: text; echo length-${#text}');
    await waitForText(client, '{#text}');
    client.typeText('\r');
    await waitForText(client, 'Password:');

    // One key per poll, so that typing spans several round trips.
    const keys = [...'Z'.repeat(30), '\r'];
    await waitUntil(() => {
      client.typeText(keys.shift()!);
      return keys.length === 0;
    });

    await waitForText(client, 'length-30');
    expect(frames.join('')).not.toContain('Z');
  });

  it('shows the last output of a program that exits', async () => {
    const client = await startSession(`echo 'ready>'; read line; echo goodbye`);

    client.typeText('\r');

    expect(await waitUntil(() => client.status.end)).toEqual({ kind: 'exited' });
    await client.screen.flush();
    expect(client.screen.readText()).toContain('goodbye');
  });

  it('reports a program that exits at once', async () => {
    const client = await host.startSession('exit');

    expect(await waitUntil(() => client.status.end)).toEqual({ kind: 'exited' });
  });

  it('ends the server on close, without reporting an end', async () => {
    const client = await startSession(SHELL_SCRIPT, { impairments: LOSSY_LINK });

    await client.transport.close();

    await waitUntil(async () => !(await host.isServerRunning(client.record)));
    expect(client.status.end).toBeUndefined();
  });

  it('keeps a plain shell through five relaunches', async () => {
    let client = await startSession(SHELL_SCRIPT);

    for (const seed of range(1, 6)) {
      client.transport.dispose();
      client = await host.connectClient(client.record, { impairments: { ...LOSSY_LINK, seed } });
      client.typeText('echo launch-$((++count))\r');
      await waitForText(client, `launch-${seed}`);
    }

    expect(client.screen.readText().match(/launch-\d/g)).toHaveLength(5);
  });

  it('resumes after relaunches that each interrupt the previous resume', async () => {
    let client = await startSession(TMUX_SCRIPT);

    for (const seed of range(10)) {
      client.transport.dispose();
      client = await host.connectClient(client.record, { impairments: { ...LOSSY_LINK, seed } });
    }

    await expectTmuxScreen(client);
  });

  it('restores the screen at a new size after a relaunch', async () => {
    const previous = await startSession(TMUX_SCRIPT);
    previous.typeText(PRINT_LINES_COMMAND);
    await waitForText(previous, PRINTED_LINE_TEXT);
    previous.transport.dispose();

    const client = await host.connectClient(previous.record, { size: { columns: 59, rows: 20 } });

    await waitForText(client, 'finished-60');
    await expectTmuxScreen(client);
  });

  it('restores the terminal modes after a relaunch', async () => {
    const previous = await startSession(`printf '\\033[?2004h\\033[?1002hready>'; cat`);
    previous.transport.dispose();

    const client = await host.connectClient(previous.record);

    await client.screen.flush();
    expect(client.screen.terminal.modes).toMatchObject({
      bracketedPasteMode: true,
      mouseTrackingMode: 'drag',
    });
  });
});
