import { existsSync } from 'node:fs';
import { answerDialog, sendMessage } from '../../src/services/chat/chatInput';
import { listChatPanes } from '../../src/services/chat/listChatPanes';
import { readConversation } from '../../src/services/chat/readConversation';
import { DATABASE_QUESTION } from '../builders/buildHookInput';
import { createLocalRunCommand, type LocalRunCommand } from '../support/createLocalRunCommand';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { setUpPairedHelper } from '../support/setUpPairedHelper';
import { type RunningAgent, startAgent } from '../support/startAgent';
import { waitUntil } from '../support/waitUntil';

for (const agentName of ['codex', 'opencode'] as const) {
  describeWithPrograms(`Chat View with ${agentName}`, [agentName, 'tmux'], () => {
    let agent: RunningAgent;
    let shell: LocalRunCommand;
    // Declared first, so that the agent stops before its home directory is removed.
    afterAll(async () => {
      shell?.dispose();
      await agent?.stop();
    });
    const fixture = setUpPairedHelper('suite');
    beforeAll(async () => {
      agent = await startAgent(agentName, fixture.helper);
      shell = createLocalRunCommand({ environment: agent.environment });
    });
    afterEach(async () => {
      if ((await readChat()).dialog) {
        await agent.sendKeys('Escape');
      }
      await waitForChat(({ state }) => state === 'idle');
    });

    const hasFile = (fileName: string) => existsSync(`${agent.projectDirectory}/${fileName}`);

    async function readChat() {
      const [pane] = await listChatPanes(shell.runCommand, 'host');
      return { pane, ...(await readConversation(shell.runCommand, pane)) };
    }

    function waitForChat(isExpected) {
      return waitUntil(async () => {
        const chat = await readChat();
        return isExpected(chat) && chat;
      });
    }

    async function openDialog(reply) {
      await agent.startTurn(reply);
      return waitForChat(({ dialog }) => dialog && dialog.type !== 'other');
    }

    it('cannot approve an open dialog with a message', async () => {
      const { pane } = await openDialog({ type: 'command', command: 'touch guarded.txt' });

      const sendPromise = sendMessage(shell.runCommand, pane, 'No, do not run that');

      await expect(sendPromise).rejects.toMatchObject({ code: 'composerNotFocused' });
      expect((await readChat()).dialog.text).toContain('touch guarded.txt');
      expect(hasFile('guarded.txt')).toBe(false);
    });

    it('gives the model several lines as one message', async () => {
      const { pane } = await readChat();

      await sendMessage(shell.runCommand, pane, '1. First line\n2. Second line');

      await expect(
        waitUntil(() => agent.hasModelReceived('1. First line\\n2. Second line')),
      ).resolves.toBe(true);
    });

    it('runs the command that a key press approves', async () => {
      const { pane, dialog } = await openDialog({ type: 'command', command: 'touch approved.txt' });

      await answerDialog(shell.runCommand, pane, dialog, { action: 'approve' });

      await expect(waitUntil(() => hasFile('approved.txt'))).resolves.toBe(true);
    });

    it('answers a question with a key press', async () => {
      const { pane, dialog } = await openDialog({ type: 'question', question: DATABASE_QUESTION });

      await answerDialog(shell.runCommand, pane, dialog, { action: 'choose', optionIndex: 1 });
      await agent.waitForText('SQLite', false);

      await expect(agent.waitForText('PostgreSQL')).resolves.toBeUndefined();
    });

    if (agentName === 'codex') {
      it('reads an edit from the transcript that the host helper reported', async () => {
        await fixture.helper.writeFile('api/limit.txt', 'window=1\n');
        await openDialog({
          type: 'edit',
          filePath: 'limit.txt',
          oldLine: 'window=1',
          newLine: 'window=60',
        });

        await agent.approveLocally();

        const { transcript } = await waitForChat(
          (chat) => chat.transcript?.entries.at(-2)?.kind === 'edit',
        );
        expect(transcript.entries.slice(-3)).toMatchObject([
          { type: 'user', text: expect.stringContaining('Prompt') },
          {
            title: 'Edit limit.txt',
            status: 'completed',
            lineChanges: { addedCount: 1, removedCount: 1 },
          },
          { type: 'assistant' },
        ]);
      });
    }
  });
}
