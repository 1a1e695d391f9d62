import { noop } from 'es-toolkit';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getHostCard } from '../support/hostSteps';
import {
  LONG_HOST_NAME,
  MULTIPLE_QUESTIONS_HOOK_FIELDS,
  openInbox,
  pairDemoHost,
  raiseRequest,
  renameHost,
  requestScriptApproval,
  startDemoAgent,
  waitForItems,
} from '../support/inboxSteps';
import { LARGE_TEXT } from '../support/presentation';

const EDIT_INPUT = {
  file_path: 'src/limit.ts',
  old_string: '    if (hits.length >= limit.max) {\n      res.sendStatus(429);',
  new_string:
    "    if (hits.length > limit.max) {\n      res.set('Retry-After', '60');\n      res.sendStatus(429);",
};
const FINAL_MESSAGE =
  'The limiter is in place.\n\n- `POST /login` allows **5 attempts** a minute\n- All 14 tests pass';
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
    test.slow();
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
    await captureVariants('request-question');
    await getButton(page, t('inbox:actions.sendAnswer')).tap();
    await getButton(page, t('back')).tap();
    await page.getByRole('radio', { name: t('inbox:tabs.history') }).tap();
    await captureVariants('inbox-history');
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
  await captureScreen('inbox-unpaired', LARGE_TEXT);
  await pairDemoHost(app, backend.hosts.studio);
  await expect(page.getByText(t('inbox:empty.waitingTitle'))).toBeVisible();
  await captureScreen('inbox-empty');
  await page.getByRole('radio', { name: t('inbox:tabs.history') }).tap();
  await captureScreen('inbox-history-empty');
  await page.getByRole('radio', { name: t('inbox:tabs.waiting') }).tap();
  raiseRequest(backend.hosts.studio, { tool_name: 'Edit', tool_input: EDIT_INPUT });
  await getButton(page, t('inbox:actions.review')).tap();
  await captureVariants('request-edit');
  await app.setOnline(false);
  await getButton(page, t('inbox:actions.approve')).tap();
  await captureScreen('request-offline', LARGE_TEXT);
  await getButton(page, t('back')).tap();
  await captureScreen('inbox-offline');
});

test('long and truncated requests', async ({
  app,
  page,
  t,
  backend,
  relay,
  captureScreen,
  captureVariants,
}) => {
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
  await captureVariants('request-reply');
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

test('several questions', async ({ app, page, t, backend, captureScreen }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
  const { decision } = raiseRequest(backend.hosts.studio, MULTIPLE_QUESTIONS_HOOK_FIELDS);
  await openInbox(page, t);
  await getButton(page, t('inbox:actions.choose')).tap();
  await getField(page, t('inbox:reply.fieldLabel')).first().fill('MariaDB, as in production');
  await page.getByRole('checkbox', { name: 'Linux' }).tap();
  await captureScreen('request-questions');
  await getButton(page, t('back')).tap();
  await captureScreen('request-discard');
  await getButton(page, t('discard.cancel')).tap();
  await getButton(page, t('inbox:actions.sendAnswer')).tap();
  await decision;
  await captureScreen('request-answered', LARGE_TEXT);
});

test('long names', async ({ app, page, t, backend, captureScreen }) => {
  const { studio } = backend.hosts;
  const cwd = '/srv/customer-billing-and-subscription-management-service';
  await app.openDemo();
  await renameHost(app, studio, LONG_HOST_NAME);
  await pairDemoHost(app, studio);
  raiseRequest(studio, { cwd, hook_event_name: 'Stop', last_assistant_message: FINAL_MESSAGE });
  await waitForItems(app, 1);
  await studio.runCommand('~/.holdfast/helper request-approval --timeout 5 "make deploy" || true');
  raiseRequest(studio, {
    cwd,
    tool_name: 'mcp__issue_tracker__create_pull_request_review_comment',
    tool_input: { pullRequest: 418, body: 'The limiter needs a test.' },
  });
  await waitForItems(app, 3);
  await openInbox(page, t);
  await captureScreen('inbox-long-names', LARGE_TEXT);
  await page.getByText('mcp__issue_tracker').tap();
  await captureScreen('request-tool');
  await getButton(page, t('back')).tap();
  await page.getByText('make deploy').tap();
  await captureScreen('request-expired');
  await getButton(page, t('back')).tap();
  await page.getByText('The limiter is in place').tap();
  await captureScreen('request-finished');
});

test('a request that is not cached', async ({ app, page, t, backend, relay, captureScreen }) => {
  const openMissingRequest = (itemId: string) =>
    app.runInPage(
      ({ runtime }, id) =>
        runtime.notificationService.handleAction(id, { id, type: 'open', shownText: '' }),
      itemId,
    );
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
  await openMissingRequest('item-1');
  await page.getByText(t('inbox:empty.missingTitle')).waitFor();
  await captureScreen('request-missing', LARGE_TEXT);
  await getButton(page, t('inbox:empty.openInbox')).tap();
  await relay.kill();
  await openMissingRequest('item-2');
  await page.getByRole('heading', { name: t('errors:relayUnreachable.title') }).waitFor();
  await captureScreen('request-error');

  await page.route(`${relay.url}/**`, noop);
  await getButton(page, t('retry')).tap();
  await captureScreen('request-loading');
  await app.relaunch();
  await openInbox(page, t);
  await captureScreen('inbox-loading');
});
