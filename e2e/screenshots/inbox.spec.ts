import { expect, test } from '../support/fixtures';
import { getButton, getField, getHostCard } from '../support/hostSteps';
import {
  openInbox,
  pairDemoHost,
  raiseRequest,
  requestScriptApproval,
  startDemoAgent,
  waitForItems,
} from '../support/inboxSteps';

const EDIT_INPUT = {
  file_path: 'src/limit.ts',
  old_string: '    if (hits.length >= limit.max) {\n      res.sendStatus(429);',
  new_string:
    "    if (hits.length > limit.max) {\n      res.set('Retry-After', '60');\n      res.sendStatus(429);",
};
const LONG_COMMAND = [
  'git fetch origin &&',
  'git checkout -B release origin/main &&',
  'npm ci && npm run build &&',
  'echo "\u202etxt.gol\u001b[2K" &&',
  'rsync -az --delete dist/ deploy@staging.internal.example:/srv/api/releases/current',
].join('\n');

test.describe('with open sessions', () => {
  test.use({ shouldOpenSessions: true });

  test('waiting requests', async ({ app, page, t, backend, captureScreen, captureVariants }) => {
    const { studio, buildBox } = backend.hosts;
    await app.openDemo();
    await pairDemoHost(app, studio);
    await pairDemoHost(app, buildBox);
    const localRequest = raiseRequest(studio, { tool_input: { command: 'npm install zod' } });
    await waitForItems(app, 1);
    localRequest.withdraw();
    raiseRequest(studio, { tool_input: { command: 'git push --force' } });
    await app.runInPage(
      ({ runtime }, id) => runtime.inboxService.answerItem(id, { action: 'deny' }),
      await waitForItems(app, 2),
    );
    await startDemoAgent(buildBox, 'release');
    await waitForItems(app, 3);
    await startDemoAgent(studio);
    await waitForItems(app, 4);
    await expect(page.getByRole('button', { name: /^api,/ })).toContainText('1. Yes');
    await captureVariants('hosts-waiting');

    await openInbox(page, t);
    await captureVariants('inbox');
    await getButton(page, t('inbox:actions.choose')).tap();
    await page.getByRole('radio', { name: 'Apply them' }).tap();
    await captureScreen('request-question');
    await getButton(page, t('inbox:actions.sendAnswer')).tap();
    await getButton(page, t('back')).tap();
    await page.getByRole('radio', { name: t('inbox:tabs.history') }).tap();
    await captureScreen('inbox-history');
    await getButton(page, t('pairing:computers.title')).tap();
    await captureVariants('paired-computers');
  });
});

test('a session that needs an answer', async ({ app, page, t, backend, captureScreen }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
  await startDemoAgent(backend.hosts.studio);
  await waitForItems(app, 1);
  await getHostCard(page, 'Studio').tap();
  await expect(page.getByText(t('inbox:needsYou'))).toBeVisible();
  await captureScreen('session-picker-needs-you');
  await page.getByText(t('inbox:needsYou')).tap();
  await expect.poll(() => backend.hosts.studio.runCommand('tmux list-clients')).toContain('api');
  await captureScreen('terminal-agent');
});

test('an edit', async ({ app, page, t, backend, captureScreen, captureVariants }) => {
  await app.openDemo();
  await openInbox(page, t);
  await captureScreen('inbox-unpaired');
  await pairDemoHost(app, backend.hosts.studio);
  await expect(page.getByText(t('inbox:empty.waitingTitle'))).toBeVisible();
  await captureScreen('inbox-empty');
  raiseRequest(backend.hosts.studio, { tool_name: 'Edit', tool_input: EDIT_INPUT });
  await getButton(page, t('inbox:actions.review')).tap();
  await captureVariants('request-edit');
  await app.setOnline(false);
  await getButton(page, t('inbox:actions.approve')).tap();
  await captureScreen('request-offline');
  await getButton(page, t('back')).tap();
  await captureScreen('inbox-offline');
});

test('long and truncated requests', async ({ app, page, t, backend, relay, captureScreen }) => {
  const { studio } = backend.hosts;
  await app.openDemo();
  await pairDemoHost(app, studio);
  const content = 'INSERT INTO users VALUES (1);\n'.repeat(20_000);
  raiseRequest(studio, { tool_name: 'Write', tool_input: { file_path: 'seed.sql', content } });
  await waitForItems(app, 1);
  const approval = requestScriptApproval(studio, LONG_COMMAND);
  await waitForItems(app, 2);
  await openInbox(page, t);
  await captureScreen('inbox-long');
  await getButton(page, t('inbox:actions.review')).first().tap();
  await captureScreen('request-command');
  await getButton(page, t('inbox:actions.reply')).tap();
  await getField(page, t('inbox:reply.fieldLabel')).fill('Leave out --delete');
  await captureScreen('request-reply');
  await getButton(page, t('inbox:reply.denyAndSend')).tap();
  await approval;
  await captureScreen('request-confirmed');
  await getButton(page, t('back')).tap();
  await relay.kill();
  await expect(page.getByText(t('errors:relayUnreachable.title'))).toBeVisible();
  await captureScreen('inbox-relay-unreachable');
  await getButton(page, t('inbox:actions.review')).tap();
  await captureScreen('request-truncated');
});
