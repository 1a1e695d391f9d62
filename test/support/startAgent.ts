import { randomUUID } from 'node:crypto';
import type { ModelReply } from './agents/agentProfile.types';
import { codexProfile } from './agents/codexProfile';
import { opencodeProfile } from './agents/opencodeProfile';
import type { HostHelper } from './createHostHelper';
import { startRecordingServer } from './startRecordingServer';
import { waitUntil } from './waitUntil';

const PROFILES = { codex: codexProfile, opencode: opencodeProfile };
const SESSION_NAME = 'agent';
const PANE_TIMEOUT_MS = 100_000;

export const FINAL_MESSAGE = 'The scripted turn has ended.';
export type RunningAgent = Awaited<ReturnType<typeof startAgent>>;

/**
 * Runs the real CLI, with the host helper's hooks, in tmux in `helper`'s home directory. Its model
 * is a script on loopback. `tmux` reaches the session with `environment`.
 */
export async function startAgent(agent: keyof typeof PROFILES, helper: HostHelper) {
  const profile = PROFILES[agent];
  const projectDirectory = helper.resolvePath('api');
  let queuedTurn: { prompt: string; reply: ModelReply } | undefined;

  const model = await startRecordingServer(({ body }, response) => {
    let reply: ModelReply = { type: 'message', text: FINAL_MESSAGE };
    // Title and summary requests offer no shell tool. A late one of the last turn lacks the prompt.
    const hasShellTool = /"name":"(exec_command|bash)"/.test(body);
    if (queuedTurn && hasShellTool && body.includes(queuedTurn.prompt)) {
      reply = queuedTurn.reply;
      queuedTurn = undefined;
    }
    const events = profile.formatReply(reply, randomUUID()).map((data) => `data: ${data}\n\n`);
    response.writeHead(200, { 'Content-Type': 'text/event-stream' }).end(events.join(''));
  });
  const environment = {
    ...helper.environment,
    ...profile.environment,
    TMUX_TMPDIR: helper.homeDirectory,
    TMPDIR: helper.resolvePath('tmp'),
    SHELL: '/bin/bash',
    // The model server rejects CONNECT, so no HTTPS request leaves this machine.
    HTTPS_PROXY: model.url,
  };

  async function runTmux(...args: string[]): Promise<string> {
    return (await helper.startProcess('tmux', ['-u', ...args], { stdin: '', environment }).result)
      .stdout;
  }
  const capturePane = () => runTmux('capture-pane', '-p', '-t', SESSION_NAME);
  const sendKeys = (...keys: string[]) => runTmux('send-keys', '-t', SESSION_NAME, ...keys);

  async function waitForText(text: string, isExpected = true): Promise<void> {
    await waitUntil(
      async () => (await capturePane()).includes(text) === isExpected,
      PANE_TIMEOUT_MS,
    ).catch(async () => {
      throw new Error(`pane includes "${text}" is not ${isExpected}:\n${await capturePane()}`);
    });
  }

  async function stopAgent(): Promise<void> {
    await runTmux('kill-server');
    if (profile.stopArgs) {
      await helper.startProcess(agent, profile.stopArgs, { stdin: '', environment }).result;
    }
    await model.stop();
  }

  try {
    const files = {
      'api/.keep': '',
      'tmp/.keep': '',
      ...profile.buildConfigFiles(model.url, projectDirectory),
    };
    await Promise.all(
      Object.entries(files).map(([filePath, text]) => helper.writeFile(filePath, text)),
    );
    await helper.callApi({ method: 'installHooks', agents: [agent] });
    await runTmux(
      'new-session',
      '-d',
      '-s',
      SESSION_NAME,
      '-x',
      '100',
      '-y',
      '40',
      '-c',
      projectDirectory,
      agent,
    );
    if (profile.trustDialog) {
      await waitForText(profile.trustDialog.text);
      await sendKeys(...profile.trustDialog.keys);
      await waitForText(profile.trustDialog.text, false);
    }
    await waitForText(profile.composerText);
  } catch (error) {
    await stopAgent();
    throw error;
  }

  return {
    sessionName: SESSION_NAME,
    projectDirectory,
    environment,
    capturePane,
    sendKeys,
    waitForText,
    stop: stopAgent,
    waitForDialog: (isOpen = true) => waitForText(profile.approvalDialog.text, isOpen),
    approveLocally: () => sendKeys(profile.approvalDialog.approveKey),
    hasModelReceived: (text: string) => model.requests.some(({ body }) => body.includes(text)),

    /** Submits a prompt. The model responds with `reply`, and to its result with FINAL_MESSAGE. */
    async startTurn(reply: ModelReply): Promise<void> {
      const prompt = `Prompt ${randomUUID().slice(0, 8)}`;
      queuedTurn = { prompt, reply };
      await runTmux('set-buffer', prompt, ';', 'paste-buffer', '-p', '-t', SESSION_NAME);
      await waitForText(prompt);
      await sendKeys('Enter');
    },
  };
}
