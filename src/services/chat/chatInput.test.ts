import { createLocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { readAgentScreen } from '../../../test/support/readAgentScreen';
import { startScreenPane } from '../../../test/support/startScreenPane';
import { agentSchema } from '../../protocols/envelope/payloads';
import { answerDialog, MAX_MESSAGE_LENGTH, sendMessage } from './chatInput';
import { readConversation } from './readConversation';
import { parseScreen } from './screens/parseScreen';

let shell;

beforeEach(() => {
  shell = createLocalRunCommand();
});
afterEach(async () => {
  await shell.runCommand({ script: 'tmux kill-server' });
  shell.dispose();
});

const formatPaste = (text) => `\x1b[200~${text}\x1b[201~`;
const startPane = (agent, ...screenNames) =>
  startScreenPane(shell, agent, ...screenNames.map((name) => readAgentScreen(agent, name)));

async function answerShownDialog(pane, answer) {
  const { dialog } = await readConversation(shell.runCommand, pane);
  await answerDialog(shell.runCommand, pane, dialog, answer);
}

describe.each(agentSchema.options)('a message to %s', (agent) => {
  it('arrives as one paste and one Enter', async () => {
    const { pane, readInput } = await startPane(agent, 'finished');

    await sendMessage(shell.runCommand, pane, "It's $(two)\r\nlines é;");

    expect(await readInput()).toBe(`${formatPaste("It's $(two)\rlines é;")}\r`);
  });

  it.each(['approval-dialog', 'question-dialog'])(
    'is not typed into the %s',
    async (screenName) => {
      const { pane, readInput } = await startPane(agent, screenName);

      await expect(sendMessage(shell.runCommand, pane, 'No')).rejects.toMatchObject({
        code: 'composerNotFocused',
      });
      expect(await readInput()).toBe('');
    },
  );
});

describe('a message', () => {
  it('gets no Enter if a dialog opens after the paste', async () => {
    const { pane, readInput } = await startPane('codex', 'finished', 'approval-dialog');
    const waitForPaste = 'sleep() { until [ -s input.txt ]; do command sleep 0.1; done; }';
    const runCommand = ({ script, args }, options) =>
      shell.runCommand({ script: `${waitForPaste}\n${script}`, args }, options);

    await expect(sendMessage(runCommand, pane, 'No')).rejects.toMatchObject({
      code: 'messageNotSubmitted',
    });
    expect(await readInput()).toBe(formatPaste('No'));
  });

  it('is not typed into another program that still shows the composer', async () => {
    const { pane, readInput } = await startScreenPane(
      shell,
      'editor',
      readAgentScreen('gemini', 'finished'),
    );

    await expect(
      sendMessage(shell.runCommand, { ...pane, agent: 'gemini' }, 'ls'),
    ).rejects.toMatchObject({ code: 'agentNotRunning' });
    expect(await readInput()).toBe('');
  });

  it('is not typed if the connection delivered only part of it', async () => {
    const { pane, readInput } = await startPane('codex', 'finished');
    const runCommand = (command, { stdin }) =>
      shell.runCommand(command, { stdin: stdin.subarray(0, 10) });

    await expect(sendMessage(runCommand, pane, 'Delete all temporary files')).rejects.toMatchObject(
      { code: 'commandFailed' },
    );
    expect(await readInput()).toBe('');
  });

  it('cannot end its own paste', async () => {
    const { pane, readInput } = await startPane('codex', 'finished');

    await sendMessage(shell.runCommand, pane, 'a\x1b[201~b');

    expect(await readInput()).toBe(`${formatPaste('a[201~b')}\r`);
  });

  it('reaches a pane that is in copy mode', async () => {
    const { pane, readInput, runTmux } = await startPane('codex', 'finished');
    await runTmux('copy-mode');

    await sendMessage(shell.runCommand, pane, 'Hello');

    expect(await readInput()).toBe(`${formatPaste('Hello')}\r`);
  });

  it.each([
    ['messageIsCommand', ' \x07!ls'],
    ['messageTooLong', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ])('is refused with %s', async (code, text) => {
    await expect(sendMessage(shell.runCommand, { agent: 'codex' }, text)).rejects.toMatchObject({
      code,
    });
  });
});

describe('an answer', () => {
  it.each([
    ['claude', 'approval-dialog', { action: 'approve' }, '1'],
    ['codex', 'approval-dialog', { action: 'approve' }, 'y'],
    ['gemini', 'approval-dialog', { action: 'deny' }, '\x1b'],
    ['opencode', 'question-dialog', { action: 'choose', optionIndex: 1 }, '2'],
  ])('to the %s %s, %j, is the key %j', async (agent, screenName, answer, expectedInput) => {
    const { pane, readInput } = await startPane(agent, screenName);

    await answerShownDialog(pane, answer);

    expect(await readInput()).toBe(expectedInput);
  });

  it('is not sent to the dialog of another command', async () => {
    const { pane, readInput } = await startPane('claude', 'approval-dialog');
    const { dialog } = parseScreen(
      'claude',
      readAgentScreen('claude', 'approval-dialog').replace('w45.txt', '*'),
    );

    await expect(
      answerDialog(shell.runCommand, pane, dialog, { action: 'approve' }),
    ).rejects.toMatchObject({ code: 'dialogChanged' });
    expect(await readInput()).toBe('');
  });

  it('cannot approve a command that the screen shows only in part', async () => {
    const { pane } = await startPane('codex', 'long-command');

    await expect(answerShownDialog(pane, { action: 'approve' })).rejects.toMatchObject({
      code: 'answerNotAllowed',
    });
  });
});
