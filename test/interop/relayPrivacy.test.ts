import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { STUDIO } from '../../dev/demo/demoHostDefinitions';
import { generateDemoSecrets } from '../../dev/demo/demoSecrets';
import { type DemoHost, startDemoHost } from '../../dev/demo/startDemoHost';
import { type AppRuntime, createAppRuntime } from '../../src/createAppRuntime';
import type { Answer } from '../../src/protocols/envelope/payloads';
import { createRelayTelemetry } from '../../src/services/telemetry/relayTelemetry';
import { decodeBase64, decodeUtf8, encodeUtf8 } from '../../src/utils/encoding';
import { buildHookInput, DATABASE_QUESTION } from '../builders/buildHookInput';
import { buildHost } from '../builders/buildHost';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { nodeSockets } from '../support/nodeSockets';
import { startRecordingProxy } from '../support/startRecordingProxy';
import { type Relay, startRelay } from '../support/startRelay';
import { waitUntil } from '../support/waitUntil';

const COMMAND = 'rm -rf quarterly-forecast';
const DIRECTORY = '/srv/payroll-service';
const REPLY = 'Use the staging database instead';
const AGENT_MESSAGE = 'The payroll migration has finished';
const TERMINAL_OUTPUT = 'terminal-output-42';

let databaseDirectory: string;
let relay: Relay;
let proxy: Awaited<ReturnType<typeof startRecordingProxy>>;
let computer: DemoHost;
let phone: AppRuntime;
let tablet: AppRuntime;

async function startPairedDevice(): Promise<AppRuntime> {
  const adapters = { ...createFakeAdapters(), ...nodeSockets, fetch, defaultRelayUrl: proxy.url };
  const runtime = createAppRuntime({ ...adapters, telemetry: createRelayTelemetry(adapters) });
  const { password, hostKeyBase64, ...login } = computer.config;
  await runtime.lifecycle.startRuntime();
  await runtime.hostService.saveHost({
    host: buildHost({ ...login, hostname: 'localhost' }),
    password,
  });
  await runtime.hostKeyService.pinHostKey(login.id, decodeBase64(hostKeyBase64));
  await runtime.pairingService.pairOverSsh(login.id);
  return runtime;
}

function runHook(overrides: Record<string, unknown> = {}): Promise<string> {
  const input = buildHookInput({ cwd: DIRECTORY, tool_input: { command: COMMAND }, ...overrides });
  return computer.runCommand(`node ~/.holdfast/helper.mjs handle-hook claude <<<'${input}'`);
}

function waitForPendingItem({ inboxService }: AppRuntime) {
  return waitUntil(() => inboxService.listItems().find(({ status }) => status === 'pending'));
}

async function answerHook(answer: Answer, overrides?: Record<string, unknown>): Promise<void> {
  const hookOutput = runHook(overrides);
  const { id } = await waitForPendingItem(phone);
  await phone.inboxService.answerItem(id, answer, 'notification');
  await hookOutput;
}

async function runTerminalCommand({ sessionService }: AppRuntime): Promise<void> {
  let output = '';
  sessionService.addOutputListener({
    onTransportStart: jest.fn(),
    onOutput: (_id, bytes) => (output += decodeUtf8(bytes)),
  });
  const sessionId = sessionService.openSession({ hostId: computer.config.id, multiplexerName: '' });
  await waitUntil(() => output.includes('$'));
  sessionService.writeInput(sessionId, encodeUtf8('echo terminal-output-$((6 * 7))\r'));
  await waitUntil(() => output.includes(TERMINAL_OUTPUT));
}

async function readSecrets(idPrefix: string): Promise<string[]> {
  const secrets: string[] = [];
  for (const { secretStorage } of [phone, tablet]) {
    const secretId = (await secretStorage.listSecretIds()).find((id) => id.startsWith(idPrefix));
    secrets.push((await secretStorage.readSecret(secretId!))!);
  }
  return secrets;
}

/** Returns the `values` that occur in `data` as raw bytes, in hex, or in base64 at any alignment. */
function findValues(data: Buffer, values: (string | Uint8Array)[]) {
  return values.filter((value) => {
    const bytes = Buffer.from(value);
    const base64Forms = [0, 1, 2].map((offset) =>
      bytes.subarray(offset).toString('base64').replace(/.=+$/, ''),
    );
    return [bytes, bytes.toString('hex'), ...base64Forms].some((form) => data.includes(form));
  });
}

describeWithPrograms('a phone and a tablet paired with one computer', ['tmux', 'git'], () => {
  beforeAll(async () => {
    databaseDirectory = await mkdtemp(path.join(tmpdir(), 'relay-'));
    relay = await startRelay({ databasePath: path.join(databaseDirectory, 'relay.sqlite') });
    proxy = await startRecordingProxy(relay.port);
    computer = await startDemoHost(STUDIO, generateDemoSecrets());
    phone = await startPairedDevice();
    tablet = await startPairedDevice();
  });

  afterAll(async () => {
    [phone, tablet].forEach((device) => device?.lifecycle.disposeRuntime());
    await Promise.all([computer.stop(), proxy.stop(), relay.kill()]);
    await rm(databaseDirectory, { recursive: true });
  });

  it('applies the first answer and clears the request on the other device', async () => {
    const hookOutput = runHook();
    const [{ id }] = await Promise.all([waitForPendingItem(phone), waitForPendingItem(tablet)]);

    await tablet.inboxService.answerItem(id, { action: 'deny' }, 'notification');

    expect(await hookOutput).toContain('deny');
    await waitUntil(() => phone.inboxService.readItem(id)?.outcome);
    expect(phone.inboxService.readItem(id)).toMatchObject({
      status: 'resolvedExternally',
      outcome: { status: 'denied' },
    });
  });

  describe('after a terminal command, each kind of request and a crash', () => {
    const records = {} as Record<'database' | 'logs' | 'traffic', Buffer>;
    const listPairingKeys = () =>
      [phone, tablet].map(({ pairingRegistry }) =>
        pairingRegistry.requireKeys(pairingRegistry.listPairings()[0]!.id),
      );

    beforeAll(async () => {
      await runTerminalCommand(phone);
      await answerHook({ action: 'approve' });
      await answerHook({ action: 'reply', text: REPLY });
      await answerHook(
        { action: 'reply', text: REPLY },
        { tool_name: 'AskUserQuestion', tool_input: { questions: [DATABASE_QUESTION] } },
      );
      await runHook({ hook_event_name: 'Stop', last_assistant_message: AGENT_MESSAGE });
      await waitUntil(() => phone.inboxService.listItems().some(({ kind }) => kind === 'done'));
      await phone.telemetryService.reportCrash(new RangeError(`${COMMAND} failed in ${DIRECTORY}`));
      await waitUntil(() => relay.getLogs().includes('/telemetry'));
      await phone.relayService.fetchStoredDevice();

      const fileNames = await readdir(databaseDirectory);
      records.database = Buffer.concat(
        await Promise.all(fileNames.map((name) => readFile(path.join(databaseDirectory, name)))),
      );
      records.logs = Buffer.from(relay.getLogs());
      records.traffic = proxy.getTraffic();
    });

    it.each(['database', 'traffic'] as const)(
      'finds the computer name and the error class in the %s',
      (source) => {
        expect(findValues(records[source], ['Studio', 'RangeError'])).toHaveLength(2);
      },
    );

    it.each(['database', 'logs', 'traffic'] as const)('finds no content in the %s', (source) => {
      const contents = [
        COMMAND,
        DIRECTORY,
        REPLY,
        AGENT_MESSAGE,
        TERMINAL_OUTPUT,
        DATABASE_QUESTION.question,
        computer.homeDirectory,
        'localhost',
      ];

      expect(findValues(records[source], contents)).toEqual([]);
    });

    it.each(['database', 'logs', 'traffic'] as const)(
      'finds no secret in the %s',
      async (source) => {
        const pairingSecrets = (await readSecrets('pairing-')).map((secret) =>
          decodeBase64(secret),
        );
        const keys = listPairingKeys().flatMap(({ eventKey, decisionKey }) => [
          eventKey,
          decisionKey,
        ]);

        expect(
          findValues(records[source], [...pairingSecrets, ...keys, computer.config.password]),
        ).toEqual([]);
      },
    );

    it.each([
      ['database', 0],
      ['logs', 0],
      ['traffic', 4],
    ] as const)('finds in the %s %i of the 4 bearer tokens', async (source, expectedCount) => {
      const tokens = [
        ...(await readSecrets('relay-device-')),
        ...listPairingKeys().map(({ helperToken }) => helperToken),
      ];

      expect(findValues(records[source], tokens)).toHaveLength(expectedCount);
    });
  });
});
