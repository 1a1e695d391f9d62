import { expect, test } from './support/fixtures';
import { getButton, getField, getHostCard } from './support/hostSteps';
import {
  MULTIPLE_QUESTIONS_HOOK_FIELDS,
  openInbox,
  pairDemoHost,
  raiseRequest,
  requestScriptApproval,
  startDemoAgent,
} from './support/inboxSteps';

test.beforeEach(async ({ app, page, t, backend }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
  await openInbox(page, t);
});

test('an approval reaches the agent, and the computer confirms it', async ({ page, backend }) => {
  const agent = await startDemoAgent(backend.hosts.studio);

  await getButton(page, 'Approve').tap();

  await expect(page.getByText('Approved · Studio received it')).toBeVisible();
  await expect.poll(agent.readPane).toContain('Applied 1 migration');
});

test('stopping the agent on the computer clears "Needs you"', async ({ page, backend }) => {
  const agent = await startDemoAgent(backend.hosts.studio);
  await getButton(page, 'Back').tap();
  await getHostCard(page, 'Studio').tap();
  await expect(page.getByRole('button', { name: /^api .*Needs you/ })).toBeVisible();

  await agent.sendKeys('C-c');

  await expect(page.getByText('Needs you')).toBeHidden();
});

test('a request opens the terminal of its session', async ({ page, backend }) => {
  await startDemoAgent(backend.hosts.studio);
  await page.getByText('npm run db:migrate').tap();

  await getButton(page, 'Open terminal').tap();

  await expect(page.getByRole('tab', { name: /^api.*Needs you/, selected: true })).toBeVisible();
});

test('a reply denies the request with its message', async ({ page, backend }) => {
  const output = requestScriptApproval(backend.hosts.studio, 'make deploy');

  await getButton(page, 'Reply').tap();
  await getField(page, 'Your reply').fill('Wait for the review');
  await getButton(page, 'Deny and send').tap();

  expect(await output).toMatch(/Wait for the review[^]*exit 1/);
});

test('the chosen options answer a question', async ({ page, backend }) => {
  const options = [{ label: 'Linux' }, { label: 'macOS' }, { label: 'Windows' }];
  const { decision } = raiseRequest(backend.hosts.studio, {
    tool_name: 'AskUserQuestion',
    tool_input: { questions: [{ question: 'Which targets?', options, multiSelect: true }] },
  });

  await getButton(page, 'See options').tap();
  await page.getByRole('checkbox', { name: 'Linux' }).tap();
  await page.getByRole('checkbox', { name: 'Windows' }).tap();
  await getButton(page, 'Send answer').tap();

  expect(await decision).toMatchObject({
    updatedInput: { answers: { 'Which targets?': 'Linux, Windows' } },
  });
});

test('each of several questions gets its own typed answer', async ({ page, backend }) => {
  const { decision } = raiseRequest(backend.hosts.studio, MULTIPLE_QUESTIONS_HOOK_FIELDS);

  await getButton(page, 'Reply').tap();
  await getField(page, 'Your reply').first().fill('MariaDB');
  await getField(page, 'Your reply').last().fill('FreeBSD');
  await getButton(page, 'Send answer').tap();

  expect(await decision).toHaveProperty('updatedInput.answers', {
    'Which database should the API use?': 'MariaDB',
    'Which systems should CI test?': 'FreeBSD',
  });
});

test('a command that does not fit offers Approve only once it is opened', async ({
  page,
  backend,
}) => {
  raiseRequest(backend.hosts.studio, { tool_input: { command: 'ls\n\n\n\n\necho \u202etail' } });
  await expect(getButton(page, 'Review')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();

  await getButton(page, 'Review').tap();

  await expect(page.getByText('echo ‹U+202E›tail')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeVisible();
});

test('a truncated request has no Approve', async ({ page, backend }) => {
  raiseRequest(backend.hosts.studio, { tool_input: { command: 'echo line\n'.repeat(40_000) } });

  await getButton(page, 'Review').tap();

  await expect(page.getByRole('alert')).toContainText('too large');
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('a card ignores a tap just after it has moved', async ({ page, backend }) => {
  raiseRequest(backend.hosts.studio, { tool_input: { command: 'npm test' } });
  raiseRequest(backend.hosts.studio, { tool_input: { command: 'npm publish' } });
  await expect(getButton(page, 'Approve')).toHaveCount(2);
  const firstButton = getButton(page, 'Approve').first();
  await firstButton.tap({ trial: true });
  const { x, y } = (await firstButton.boundingBox())!;
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.runFor(200);
  await expect(getButton(page, 'Approve')).toHaveCount(1);
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.runFor(200);

  expect(await firstButton.boundingBox()).toMatchObject({ x, y });
});

test('an answer given offline is sent after a relaunch', async ({ app, page, backend }) => {
  const { decision } = raiseRequest(backend.hosts.studio);
  await expect(getButton(page, 'Deny')).toBeVisible();
  await app.setOnline(false);
  await getButton(page, 'Deny').tap();
  await expect(page.getByText('Denied · Not sent yet')).toBeVisible();

  await app.relaunch();
  await app.setOnline(true);

  expect(await decision).toEqual({ behavior: 'deny' });
});

test('an answer given offline can be undone', async ({ app, page, backend }) => {
  raiseRequest(backend.hosts.studio);
  await expect(getButton(page, 'Approve')).toBeVisible();
  await app.setOnline(false);
  await getButton(page, 'Approve').tap();

  await getButton(page, 'Undo').tap();

  await expect(page.getByRole('radio', { name: 'Waiting · 1' })).toBeVisible();
});
