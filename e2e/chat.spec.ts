import { range } from 'es-toolkit';
import { appendReplies, openChat, showAgentScreen, startAskingAgent } from './support/chatSteps';
import { getButton, getField } from './support/hostSteps';
import { openInbox, pairDemoHost, startDemoAgent } from './support/inboxSteps';
import { expect, test } from './support/terminalFixtures';

const QUESTION = 'Where should attempts be counted?';
const LONG_CONVERSATION = range(60).map((index) => `Reply number ${index}.`);

const tapReply = (page) =>
  page.getByRole('group', { name: 'Question' }).getByRole('button', { name: 'Reply' }).tap();

test.beforeEach(({ app }) => app.openDemo());

test.describe('with the host helper', () => {
  test.beforeEach(({ app, backend }) => pairDemoHost(app, backend.hosts.studio));

  test('acceptance 8: Reply on an inbox question opens Chat View scrolled to that question', async ({
    page,
    t,
    backend,
  }) => {
    await startAskingAgent(backend.hosts.studio);
    await appendReplies(backend.hosts.studio, LONG_CONVERSATION);
    await openInbox(page, t);

    await tapReply(page);

    await expect(page.getByText('Reply number 59.')).toBeInViewport();
    await expect(page.getByRole('heading', { name: QUESTION })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Reply number 0.')).not.toBeInViewport();
  });

  test('a typed answer reaches the agent through the relay when the host is unreachable', async ({
    app,
    page,
    t,
    backend,
  }) => {
    const agent = await startAskingAgent(backend.hosts.studio);
    await app.runInPage(
      async ({ runtime }, { hostId, port }) => {
        await runtime.hostRepository.updateRecord(hostId, { port });
        await runtime.connectionService.removeHostState(hostId);
      },
      { hostId: backend.hosts.studio.config.id, port: backend.closedPort },
    );
    await openInbox(page, t);
    await tapReply(page);
    await expect(page.getByText('You can still answer.')).toBeVisible();

    await getField(page, 'Message').fill('Use SQLite');
    await getButton(page, 'Send').tap();

    await expect.poll(agent.readPane).toContain('attempt counts: Use SQLite');
  });

  test('a new reply does not move a conversation that is scrolled back', async ({
    page,
    t,
    terminal,
    backend,
  }) => {
    const agent = await startAskingAgent(backend.hosts.studio);
    await appendReplies(backend.hosts.studio, LONG_CONVERSATION);
    await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
    await expect(page.getByText('Reply number 59.')).toBeInViewport();
    await page.getByRole('radio', { name: 'Redis' }).hover();
    // The list's own initial scroll overrides a wheel event that arrives just after it appears.
    await expect(async () => {
      await page.mouse.wheel(0, -400);
      await getButton(page, 'Scroll to the latest message').hover({ trial: true, timeout: 10_000 });
    }).toPass();
    await page.getByText('Reply number 50.').hover();
    const expectedBox = await page.getByText('Reply number 50.').boundingBox();

    await agent.sendKeys('1');

    await expect(
      page.getByText('Noted for the attempt counts').filter({ visible: true }),
    ).toBeAttached();
    const actualBox = await page.getByText('Reply number 50.').boundingBox();
    // Row offsets are fractional, and the scroll offset that compensates for them is rounded.
    expect(Math.abs(actualBox.y - expectedBox.y)).toBeLessThan(1);
  });
});

test.describe('without the host helper', () => {
  test('a message is typed into the agent', async ({ page, t, terminal, backend }) => {
    const agent = await startAskingAgent(backend.hosts.studio);
    await agent.sendKeys('1');
    await agent.waitForText('Edit file');
    await agent.sendKeys('2');
    await openChat({ page, t, terminal }, backend.hosts.studio, 'api');

    await getField(page, 'Message').fill('Add a test');
    await getButton(page, 'Send').tap();

    await expect(page.getByText('Got it: “Add a test”').filter({ visible: true })).toBeVisible();
    await expect(getField(page, 'Message')).toHaveValue('');
  });

  test.describe('a message that is sent while an approval is open', () => {
    test.beforeEach(async ({ page, t, terminal, backend }) => {
      await startDemoAgent(backend.hosts.studio);
      await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
      await expect(page.getByText('Waiting for your approval')).toBeVisible();
      await getField(page, 'Message').fill('No, do not run that');
      await getButton(page, 'Send').tap();
    });

    test('is refused', async ({ page }) => {
      await expect(page.getByText('The agent isn’t ready for a message')).toBeVisible();
    });

    test('stays in the draft across a relaunch', async ({ app, page }) => {
      await page.getByText('The agent isn’t ready for a message').waitFor();

      await app.relaunch();
      await getButton(page, 'Chat View').tap();

      await expect(getField(page, 'Message')).toHaveValue('No, do not run that');
    });
  });

  test('an approval stays in view when the composer grows', async ({
    app,
    page,
    t,
    terminal,
    backend,
  }) => {
    await app.setViewport('small');
    await startDemoAgent(backend.hosts.studio);
    await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
    await getButton(page, 'Approve').tap({ trial: true });

    await getField(page, 'Message').fill('Line\n'.repeat(6));

    await expect(getButton(page, 'Approve')).toBeInViewport();
  });

  test('Approve answers the dialog in the pane', async ({ page, t, terminal, backend }) => {
    const agent = await startDemoAgent(backend.hosts.studio);
    await openChat({ page, t, terminal }, backend.hosts.studio, 'api');

    await getButton(page, 'Approve').tap();

    await expect.poll(agent.readPane).toContain('Applied 1 migration');
  });

  test('a tab switches to an agent in another session', async ({ page, t, terminal, backend }) => {
    await showAgentScreen(backend.hosts.studio, 'web', 'codex', 'tool-call');
    await openChat({ page, t, terminal }, backend.hosts.studio, 'work');

    await page.getByRole('tab', { name: 'Codex, Working' }).tap();

    await expect(page.getByText('I will run the tests.')).toBeVisible();
  });
});
