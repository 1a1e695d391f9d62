import { sealDecision } from '../../src/protocols/envelope/envelope';
import { paneTranscriptListSchema } from '../../src/protocols/envelope/helperApi';
import { buildHookInput, DATABASE_QUESTION } from '../../test/builders/buildHookInput';
import { setUpPairedHelper } from '../../test/support/setUpPairedHelper';
import { waitUntil } from '../../test/support/waitUntil';

const fixture = setUpPairedHelper('suite');

function startHook(fields = {}, { agent = 'claude', environment = {} } = {}) {
  const launcherPath = fixture.helper.resolvePath('.holdfast/helper');
  return fixture.helper.startProcess(launcherPath, ['handle-hook', agent], {
    stdin: buildHookInput(fields),
    environment,
  });
}

async function startRequest(fields = {}, options = {}) {
  const hook = startHook(fields, options);
  return { hook, item: await fixture.phone.receiveItem('approval') };
}

describe('handle-hook', () => {
  it('sends the request to the phone', async () => {
    const { item } = await startRequest();

    expect(item.event).toMatchObject({
      agent: 'claude',
      project: 'api',
      directory: '/srv/api',
      transcriptPath: '/srv/transcripts/session-1.jsonl',
      content: { type: 'command', text: 'npm run db:migrate', description: 'Create the table' },
      isAnswerable: true,
    });
  });

  it.each([
    ['approve', 'allow', 'approved'],
    ['deny', 'deny', 'denied'],
  ])('prints and confirms the decision to %s', async (action, behavior, status) => {
    const { hook, item } = await startRequest();

    await fixture.phone.answerItem(item, { action });

    expect(JSON.parse((await hook.result).stdout).hookSpecificOutput.decision).toEqual({
      behavior,
    });
    expect(await fixture.phone.waitForOutcome(item)).toMatchObject({
      status,
      decidedBy: { pairingId: fixture.phone.pairingId },
    });
  });

  it.each(['PostToolUse', 'Interrupt', 'SessionEnd'])(
    'withdraws the request on %s',
    async (eventName) => {
      const { hook, item } = await startRequest();

      startHook({ hook_event_name: eventName });

      expect(await hook.result).toMatchObject({ stdout: '', exitCode: 0 });
      expect((await fixture.phone.waitForOutcome(item)).status).toBe('resolvedExternally');
    },
  );

  it('keeps the request when another tool call ends', async () => {
    const { hook, item } = await startRequest();

    await startHook({ hook_event_name: 'PostToolUse', tool_input: { command: 'ls' } }).result;
    await fixture.phone.answerItem(item, { action: 'approve' });

    expect((await hook.result).stdout).toContain('allow');
  });

  it('withdraws the request when the hook is killed', async () => {
    const { hook, item } = await startRequest();

    hook.child.kill('SIGKILL');

    expect((await fixture.phone.waitForOutcome(item)).status).toBe('resolvedExternally');
  });

  it('withdraws the request when only the shell around the hook is killed', async () => {
    const script = '~/.holdfast/helper handle-hook claude || true';
    const shell = fixture.helper.startProcess('sh', ['-c', script], { stdin: buildHookInput() });
    const item = await fixture.phone.receiveItem('approval');

    shell.child.kill('SIGKILL');

    expect((await fixture.phone.waitForOutcome(item)).status).toBe('resolvedExternally');
  });

  it('does not confirm a decision that the agent no longer reads', async () => {
    const { hook, item } = await startRequest();

    hook.child.stdout.destroy();
    await fixture.phone.answerItem(item, { action: 'approve' });

    expect((await fixture.phone.waitForOutcome(item)).status).toBe('resolvedExternally');
  });

  it('sends the last message when a turn ends', async () => {
    startHook({ hook_event_name: 'Stop', last_assistant_message: 'The tests pass.' });

    const { event } = await fixture.phone.receiveItem('done');

    expect(event.content).toEqual({ type: 'finished', text: 'The tests pass.' });
  });

  it('only notifies for Codex without its daemon', async () => {
    const { hook, item } = await startRequest({}, { agent: 'codex' });

    expect(await hook.result).toMatchObject({ stdout: '', exitCode: 0 });
    expect(item.event.isAnswerable).toBe(false);
  });

  it('makes no decision on malformed input', async () => {
    const result = await fixture.helper.runCommand(['handle-hook', 'claude'], '{"cwd":');

    expect(result).toMatchObject({ stdout: '', exitCode: 0 });
  });

  it.each([
    ['whole', 'x'.repeat(175_000), false],
    ['truncated', '\u0001'.repeat(500_000), true],
  ])('sends a large command %s', async (_description, command, isTruncated) => {
    const { item } = await startRequest({ tool_input: { command } });

    expect(item.event.isTruncated).toBe(isTruncated);
    expect(item.event.content.text === command).toBe(!isTruncated);
  });
});

describe('invalid decisions', () => {
  const APPROVE = { action: 'approve' } as const;

  async function expectNoDecision({ hook, item }) {
    await waitUntil(async () =>
      (await fixture.helper.readFile('.holdfast/daemon.log')).includes(item.itemId),
    );
    startHook({ hook_event_name: 'SessionEnd' });
    expect((await hook.result).stdout).toBe('');
  }

  it.each([
    [
      'sealed with another key',
      (item) =>
        sealDecision(
          { ...item, keys: { ...item.keys, decisionKey: item.keys.eventKey } },
          item.requestHash,
          APPROVE,
        ),
    ],
    [
      'for another item',
      (item) => sealDecision({ ...item, itemId: 'other' }, item.requestHash, APPROVE),
    ],
    ['for other content', (item) => sealDecision(item, 'other hash', APPROVE)],
  ])('ignores an approval %s', async (_description, sealApproval) => {
    const request = await startRequest();

    await fixture.phone.postDecision(request.item.itemId, sealApproval(request.item));

    await expectNoDecision(request);
  });

  it('ignores an approval of a truncated request', async () => {
    const request = await startRequest({ tool_input: { command: 'x'.repeat(200_000) } });

    await fixture.phone.answerItem(request.item, APPROVE);

    await expectNoDecision(request);
  });

  it('ignores one text reply to several questions', async () => {
    const questions = [DATABASE_QUESTION, { question: 'Which port?' }];
    const hook = startHook({ tool_name: 'AskUserQuestion', tool_input: { questions } });
    const item = await fixture.phone.receiveItem('question');

    await fixture.phone.answerItem(item, { action: 'reply', text: 'SQLite' });

    await expectNoDecision({ hook, item });
  });
});

describe('panes', () => {
  it.each([
    [
      { ZELLIJ_SESSION_NAME: 'work', ZELLIJ_PANE_ID: '3' },
      { multiplexerKind: 'zellij', multiplexerName: 'work', paneId: '3' },
    ],
    [
      { HERDR_ENV: '1', HERDR_PANE_ID: 'w1:p1' },
      { multiplexerKind: 'herdr', multiplexerName: 'default', paneId: 'w1:p1' },
    ],
  ])('reads the pane from %j', async (environment, expectedPane) => {
    const { item } = await startRequest({}, { environment });

    expect(item.event.pane).toEqual(expectedPane);
  });

  it('sends the request without a pane if tmux fails', async () => {
    const environment = {
      TMUX: `${fixture.helper.resolvePath('missing.sock')},1,0`,
      TMUX_PANE: '%1',
    };

    const { item } = await startRequest({}, { environment });

    expect(item.event.pane).toBeUndefined();
  });

  it('lists the latest transcript of a pane', async () => {
    const environment = { ZELLIJ_SESSION_NAME: 'chat', ZELLIJ_PANE_ID: '0' };
    await startRequest({ transcript_path: '/old.jsonl' }, { environment });
    await startRequest({ transcript_path: '/new.jsonl' }, { environment });

    const transcripts = await fixture.helper.callApi(
      { method: 'listTranscripts' },
      paneTranscriptListSchema,
    );

    expect(transcripts.filter(({ multiplexerName }) => multiplexerName === 'chat')).toMatchObject([
      { agent: 'claude', paneId: '0', transcriptPath: '/new.jsonl' },
    ]);
  });
});

describe('request-approval', () => {
  it.each([
    [0, { action: 'approve' }],
    [1, { action: 'deny' }],
    [1, { action: 'reply', text: 'approve' }],
  ])('exits with %d and prints the answer %j', async (exitCode, answer) => {
    const result = fixture.helper.runCommand(['request-approval', './deploy.sh']);

    await fixture.phone.answerItem(await fixture.phone.receiveItem('approval'), answer);

    expect(await result).toMatchObject({ exitCode, stdout: `${JSON.stringify(answer)}\n` });
  });

  it.each(['--help', '--version'])(
    'does not exit with 0 for the command text %s',
    async (command) => {
      expect((await fixture.helper.runCommand(['request-approval', command])).exitCode).toBe(1);
    },
  );
});
