import { appendReplies, openChat, showAgentScreen, startAskingAgent } from '../support/chatSteps';
import { getButton, getField } from '../support/hostSteps';
import { openInbox, pairDemoHost, startDemoAgent } from '../support/inboxSteps';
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
  await captureScreen('chat-approval');

  await getButton(page, t('inbox:actions.approve')).tap();
  await page.getByRole('radio', { name: /Shared by every instance/ }).tap();
  await captureVariants('chat-question');

  await page.getByRole('tab', { name: /Codex/ }).tap();
  await page.getByText('I will run the tests.').waitFor();
  await captureScreen('chat-working');
});

test('Markdown and tool calls', async ({ app, page, t, terminal, backend, captureScreen }) => {
  await pairDemoHost(app, backend.hosts.studio);
  const agent = await startAskingAgent(backend.hosts.studio);
  await agent.sendKeys('1');
  await agent.waitForText('Edit file');
  await agent.sendKeys('1');
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText('Edit limit.ts').tap();
  await captureScreen('chat-tool-call');

  await appendReplies(backend.hosts.studio, [MARKDOWN_REPLY]);
  await page.getByText('What changed').waitFor();
  await captureScreen('chat-markdown');

  await app.setOnline(false);
  await page.getByRole('alert').waitFor();
  await captureScreen('chat-offline');
});

test('a request read from the pane', async ({ page, t, terminal, backend, captureScreen }) => {
  await startDemoAgent(backend.hosts.studio);
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText(t('chat:dialog.approval')).waitFor();
  await captureScreen('chat-pane-approval');

  await getField(page, t('chat:composer.label')).fill(
    'Wait, back up the database before you run the migration',
  );
  await getButton(page, t('chat:composer.send')).tap();
  await page.getByRole('alert').waitFor();
  await captureScreen('chat-message-refused');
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
  await captureScreen('chat-answer-queued');
});

test('a pane without an agent', async ({ page, t, terminal, backend, captureScreen }) => {
  await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
  await page.getByText(t('chat:plainText')).waitFor();
  await captureScreen('chat-plain-text');
});

test('no agents', async ({ page, t, terminal, backend, captureScreen }) => {
  await openChat({ page, t, terminal }, backend.hosts.studio);
  await page.getByText(t('chat:empty.noAgentsTitle')).waitFor();
  await captureScreen('chat-empty');
});
