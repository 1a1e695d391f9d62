import { quoteShellWord } from '../../src/services/remoteCommand/commandLine';
import { readAgentScreen } from '../../test/support/readAgentScreen';
import { appendReplies, openChat, showAgentScreen, startAskingAgent } from '../support/chatSteps';
import { chooseFile } from '../support/fileSteps';
import { getButton, getField } from '../support/hostSteps';
import {
  LONG_HOST_NAME,
  MULTIPLE_QUESTIONS_HOOK_FIELDS,
  openInbox,
  pairDemoHost,
  raiseRequest,
  renameHost,
  startDemoAgent,
} from '../support/inboxSteps';
import { LARGE_TEXT } from '../support/presentation';
import { test } from '../support/terminalFixtures';

const MARKDOWN_REPLY = `## What changed
- The limiter allows **5 attempts** a minute
- A blocked login gets \`429\`, as in [RFC 6585](https://example.com/rfc6585)

\`\`\`ts
router.post('/login', limitRate({ max: 5, windowMs: 60_000 }), logIn);
\`\`\`

| Store | Shared | Survives a restart |
|---|---|---|
| Redis | Yes | Yes |
| Memory | No | No |

> Counts are *per address*, not per account.`;

/** Prints what zellij 0.43 does for one session that runs Gemini CLI. It blocks while ~/lock exists. */
const LEGACY_ZELLIJ_SCRIPT = `#!/bin/sh
while [ -e ~/lock ]; do sleep 0.1; done
case "$*" in
  --version) echo zellij 0.43.1 ;;
  ls*) echo 'docs [Created 1m ago]' ;;
  *list-clients) echo 1 terminal_0 gemini ;;
  *dump-screen*) printf %s ${quoteShellWord(readAgentScreen('gemini', 'finished'))} >"$4" ;;
esac`;

test.beforeEach(({ app }) => app.openDemo());

test('requests from the inbox', async ({
  app,
  page,
  t,
  terminal,
  backend,
  captureScreen,
  captureVariants,
}) => {
  const { studio } = backend.hosts;
  await pairDemoHost(app, studio);
  await startDemoAgent(studio);
  await showAgentScreen(studio, 'web', 'codex', 'tool-call');
  await showAgentScreen(studio, 'work', 'opencode', 'finished');
  await openChat({ page, t, terminal }, studio, 'api');
  await page.getByText('Read login.ts').waitFor();
  await captureVariants('chat-approval');

  await getButton(page, t('inbox:actions.approve')).tap();
  await page.getByRole('radio', { name: /Shared by every instance/ }).tap();
  await getField(page, t('chat:composer.label')).focus();
  await captureVariants('chat-question');

  await page.getByRole('tab', { name: /Codex/ }).tap();
  await page.getByText('I will run the tests.').waitFor();
  await captureScreen('chat-working', LARGE_TEXT);
});

test('Markdown and tool calls', async ({ app, page, t, terminal, backend, captureScreen }) => {
  await pairDemoHost(app, backend.hosts.studio);
  const agent = await startAskingAgent(backend.hosts.studio);
  await agent.sendKeys('1');
  await agent.waitForText('Edit file');
  await agent.sendKeys('1');
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText('Edit limit.ts').tap();
  await captureScreen('chat-tool-call', LARGE_TEXT);

  await appendReplies(backend.hosts.studio, [MARKDOWN_REPLY]);
  await page.getByText('What changed').waitFor();
  await getField(page, t('chat:composer.label')).focus();
  await captureScreen('chat-markdown', { appearance: 'light' }, LARGE_TEXT);
  await page.getByText('RFC 6585').tap();
  await captureScreen('chat-link');
  await page.touchscreen.tap(200, 200);

  await app.setOnline(false);
  await page.getByRole('alert').waitFor();
  await captureScreen('chat-offline');
});

test('a request read from the pane', async ({ page, t, terminal, backend, captureScreen }) => {
  await startDemoAgent(backend.hosts.studio);
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText(t('chat:dialog.approval')).waitFor();
  await captureScreen('chat-pane-approval', { viewportName: 'landscape' });

  await getField(page, t('chat:composer.label')).fill(
    'Wait, back up the database before you run the migration',
  );
  await getButton(page, t('chat:composer.send')).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen('chat-message-refused', { viewportName: 'small' }, LARGE_TEXT);
});

test('a question with the host unreachable', async ({ app, page, t, backend, captureScreen }) => {
  await pairDemoHost(app, backend.hosts.buildBox);
  await startDemoAgent(backend.hosts.buildBox, 'release');
  await openInbox(page, t);
  await getButton(page, t('inbox:actions.reply')).waitFor();
  await app.setOnline(false);
  await getButton(page, t('inbox:actions.reply')).tap();
  await page.getByText(t('chat:answerThroughRelay', { computerName: 'Build box' })).waitFor();
  await page.getByRole('radio', { name: /Apply them/ }).tap();
  await captureScreen('chat-unreachable');

  await getButton(page, t('inbox:actions.sendAnswer')).tap();
  await captureScreen('chat-answer-queued', LARGE_TEXT);
});

test('a pane without an agent', async ({ page, t, terminal, backend, captureScreen }) => {
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText(t('chat:plainText')).waitFor();
  await captureScreen('chat-plain-text');
});

test('no agents', async ({ page, t, terminal, backend, captureScreen }) => {
  await openChat({ page, t, terminal }, backend.hosts.studio);
  await page.getByText(t('chat:empty.noAgentsTitle')).waitFor();
  await captureScreen('chat-empty', LARGE_TEXT);
});

test('several questions', async ({ app, page, t, backend, captureScreen }) => {
  await renameHost(app, backend.hosts.studio, LONG_HOST_NAME);
  await pairDemoHost(app, backend.hosts.studio);
  raiseRequest(backend.hosts.studio, MULTIPLE_QUESTIONS_HOOK_FIELDS);
  await openInbox(page, t);
  await getButton(page, t('inbox:actions.reply')).tap();
  await captureScreen('chat-questions');

  await getField(page, t('chat:composer.label')).fill('Whichever is simpler');
  await getButton(page, t('chat:composer.send')).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen('chat-questions-refused');
});

test('an old multiplexer', async ({ page, t, terminal, backend, captureScreen }) => {
  await backend.hosts.studio.runCommand(`mkdir -p bin && touch lock &&
    printf %s ${quoteShellWord(LEGACY_ZELLIJ_SCRIPT)} >bin/zellij && chmod +x bin/zellij`);
  await openChat({ page, t, terminal }, backend.hosts.studio);
  await captureScreen('chat-loading');

  await backend.hosts.studio.runCommand('rm lock');
  await page.getByText('Message received.').waitFor();
  await captureScreen('chat-pane-not-addressable', LARGE_TEXT);
});

test('a pane that closes', async ({ app, page, t, terminal, backend, captureScreen }) => {
  const { studio } = backend.hosts;
  await studio.runCommand(`tmux new-window -d -t =api:1 bash -c 'exec -a gemini cat'`);
  await showAgentScreen(studio, 'web', 'codex', 'tool-call');
  await openChat({ page, t, terminal }, studio, 'api');
  await page.getByText(t('chat:empty.noMessagesTitle')).waitFor();
  await captureScreen('chat-no-messages');

  await studio.runCommand('tmux kill-window -t =api:1');
  await page.getByText(t('chat:empty.paneClosedTitle')).waitFor();
  await captureScreen('chat-pane-closed');

  await app.runInPage(
    ({ runtime }, { id, port }) => runtime.hostRepository.updateRecord(id, { port }),
    { id: studio.config.id, port: backend.closedPort },
  );
  studio.dropConnections();
  await page.getByRole('heading', { name: t('errors:connectionRefused.title') }).waitFor();
  await captureScreen('chat-error');
});

test('an attachment that fails', async ({ page, t, terminal, backend, captureScreen }) => {
  await backend.hosts.studio.runCommand('mkdir -p .cache && touch .cache/holdfast');
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await getButton(page, t('files:attachment.title')).tap();
  await chooseFile(
    page,
    () => page.getByText(t('files:attachment.filesHint')).tap(),
    'login-rate-limit-incident-report-with-timeline-and-owners.pdf',
    Buffer.alloc(48_000),
  );
  await getButton(page, t('files:attachment.send')).tap();
  await getButton(page, t('retry')).waitFor();
  await captureScreen('chat-attachment-failed', LARGE_TEXT);
});
