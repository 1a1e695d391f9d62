import { existsSync } from 'node:fs';
import { DATABASE_QUESTION } from '../builders/buildHookInput';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { setUpPairedHelper } from '../support/setUpPairedHelper';
import { FINAL_MESSAGE, type RunningAgent, startAgent } from '../support/startAgent';

for (const agentName of ['codex', 'opencode'] as const) {
  describeWithPrograms(`host helper with ${agentName}`, [agentName, 'tmux'], () => {
    let agent: RunningAgent;
    // Declared first, so that the agent stops before its home directory is removed.
    afterAll(() => agent?.stop());
    const fixture = setUpPairedHelper('suite');
    beforeAll(async () => {
      agent = await startAgent(agentName, fixture.helper);
    });

    const hasFile = (fileName: string) => existsSync(`${agent.projectDirectory}/${fileName}`);
    const waitForTurnEnd = () => fixture.phone.receiveItem('done');

    async function requestCommand(command: string) {
      await agent.startTurn({ type: 'command', command });
      await agent.waitForDialog();
      return fixture.phone.receiveItem('approval');
    }

    it('sends the command with its project and pane', async () => {
      const item = await requestCommand('touch shown.txt');
      await fixture.phone.answerItem(item, { action: 'approve' });
      await waitForTurnEnd();

      expect(item.event).toMatchObject({
        agent: agentName,
        project: 'api',
        directory: '~/api',
        pane: { multiplexerKind: 'tmux', multiplexerName: agent.sessionName, paneId: '%0' },
        content: { type: 'command', text: 'touch shown.txt' },
      });
    });

    it('runs the command when the phone approves', async () => {
      const item = await requestCommand('touch approved.txt');

      await fixture.phone.answerItem(item, { action: 'approve' });
      await waitForTurnEnd();

      expect(hasFile('approved.txt')).toBe(true);
      expect(await fixture.phone.waitForOutcome(item)).toMatchObject({ status: 'approved' });
    });

    it('closes the dialog without running the command when the phone denies', async () => {
      const item = await requestCommand('touch denied.txt');

      await fixture.phone.answerItem(item, { action: 'deny' });
      await agent.waitForDialog(false);
      await waitForTurnEnd();

      expect(hasFile('denied.txt')).toBe(false);
      expect(await fixture.phone.waitForOutcome(item)).toMatchObject({ status: 'denied' });
    });

    it('gives the model the message of a denial', async () => {
      const item = await requestCommand('touch replied.txt');

      await fixture.phone.answerItem(item, { action: 'reply', text: 'Use the staging directory' });
      await waitForTurnEnd();

      expect(hasFile('replied.txt')).toBe(false);
      expect(agent.hasModelReceived('Use the staging directory')).toBe(true);
    });

    it('clears the item when the dialog is answered in the terminal', async () => {
      const item = await requestCommand('touch local.txt');

      await agent.approveLocally();
      await waitForTurnEnd();

      expect(await fixture.phone.waitForOutcome(item)).toMatchObject({
        status: 'resolvedExternally',
      });
    });

    it('applies an edit that the phone approves as a unified diff', async () => {
      await fixture.helper.writeFile('api/limit.txt', 'window=1\n');
      await agent.startTurn({
        type: 'edit',
        filePath: 'limit.txt',
        oldLine: 'window=1',
        newLine: 'window=60',
      });
      const item = await fixture.phone.receiveItem('approval');

      await fixture.phone.answerItem(item, { action: 'approve' });
      await waitForTurnEnd();

      expect(item.event.content).toEqual({
        type: 'edit',
        filePaths: ['limit.txt'],
        text: expect.stringMatching(/\+\+\+ .*limit\.txt\n@@ .* @@\n-window=1\n\+window=60\n/),
      });
      expect(await fixture.helper.readFile('api/limit.txt')).toBe('window=60\n');
    });

    it('gives the model the answer to a question', async () => {
      await agent.startTurn({ type: 'question', question: DATABASE_QUESTION });
      const item = await fixture.phone.receiveItem('question');

      await fixture.phone.answerItem(item, { action: 'reply', selections: [['DuckDB']] });
      await waitForTurnEnd();

      expect(item.event.content).toMatchObject({
        questions: [{ options: DATABASE_QUESTION.options }],
      });
      expect(agent.hasModelReceived('DuckDB')).toBe(true);
    });

    it('sends the last message when the turn ends', async () => {
      await agent.startTurn({ type: 'message', text: FINAL_MESSAGE });

      const { event } = await waitForTurnEnd();

      expect(event.content).toEqual({ type: 'finished', text: FINAL_MESSAGE });
    });
  });
}
