import type { DemoHost } from '../dev/demo/startDemoHost';
import { test as baseTest, expect } from './support/fixtures';
import { getButton } from './support/hostSteps';
import {
  openInbox,
  pairDemoHost,
  raiseRequest,
  startDemoAgent,
  waitForItems,
} from './support/inboxSteps';
import {
  enableBanners,
  getNotification,
  getNotificationButton,
  lockPhone,
  openNotificationSettings,
  QUESTION_HOOK_FIELDS,
  setNotificationPermission,
} from './support/notificationSteps';

const test = baseTest.extend<{ pairedHost: DemoHost }>({
  async pairedHost({ app, backend }, provide) {
    await app.openDemo();
    await pairDemoHost(app, backend.hosts.studio);
    await provide(backend.hosts.studio);
  },
});

for (const userAgent of ['iPhone', 'Android']) {
  test.describe(userAgent, () => {
    test.use({ userAgent });

    test('acceptance 7: Deny on the lock screen reaches the host helper, and the item is denied', async ({
      app,
      page,
      pairedHost,
    }) => {
      await lockPhone(app);
      const { decision } = raiseRequest(pairedHost);
      await expect(getNotification(page)).toContainText('npm run db:migrate');
      await expect(getNotificationButton(page, 'Approve')).toBeVisible();

      await getNotificationButton(page, 'Deny').tap();

      expect(await decision).toMatchObject({ behavior: 'deny' });
      await expect
        .poll(() => app.runInPage(({ runtime }) => runtime.inboxService.listItems()))
        .toMatchObject([{ status: 'denied', decision: { delivery: 'confirmed' } }]);
      await expect(page.getByRole('region', { name: 'Lock screen' })).toBeVisible();
    });

    test('Approve reaches the agent after the unlock', async ({ app, page, pairedHost }) => {
      await lockPhone(app);
      const { decision } = raiseRequest(pairedHost);

      await getNotificationButton(page, 'Approve').tap();
      await getButton(page, 'Unlock').tap();

      expect(await decision).toMatchObject({ behavior: 'allow' });
    });
  });
}

test('a reply typed on the lock screen reaches the agent', async ({ app, page, pairedHost }) => {
  await lockPhone(app);
  const { decision } = raiseRequest(pairedHost, QUESTION_HOOK_FIELDS);

  await getNotificationButton(page, 'Reply').tap();
  await getButton(page, 'Unlock').tap();
  await getNotification(page).getByRole('textbox').fill('MariaDB');
  await getNotificationButton(page, 'Send').tap();

  expect(JSON.stringify(await decision)).toContain('MariaDB');
});

test('a tap that launches the app opens the request', async ({ app, page, pairedHost }) => {
  await lockPhone(app);
  raiseRequest(pairedHost);
  await getNotification(page).waitFor();
  await app.runInPage(({ runtime }) => runtime.lifecycle.disposeRuntime());

  await getNotification(page).getByText('npm run db:migrate').tap();
  await app.relaunch();

  await expect(page.getByRole('heading', { name: 'Request', exact: true })).toBeVisible();
});

test('a tap on a question opens it in Chat View', async ({ app, page, backend }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.buildBox);
  await lockPhone(app);
  await startDemoAgent(backend.hosts.buildBox, 'release');

  await getNotification(page).getByText('has a question').tap();

  await expect(page.getByPlaceholder('Type your own answer')).toBeVisible();
});

test('a banner is dismissed after its timeout', async ({ app, page, pairedHost }) => {
  await enableBanners(app);

  raiseRequest(pairedHost);
  await getNotification(page).waitFor();

  await expect(getNotification(page)).toBeHidden();
});

test('a muted kind raises no notification', async ({ app, page, t, pairedHost }) => {
  await openNotificationSettings(page, t);
  await page.getByRole('switch', { name: 'Approvals' }).tap();
  await lockPhone(app);

  raiseRequest(pairedHost);
  raiseRequest(pairedHost, QUESTION_HOOK_FIELDS);
  await waitForItems(app, 2);

  await expect(getNotification(page)).toHaveText([/has a question/]);
});

test('with the permission refused, the inbox says so and still answers', async ({
  app,
  page,
  t,
  pairedHost,
}) => {
  await setNotificationPermission(app, 'undetermined');
  const { decision } = raiseRequest(pairedHost);
  await openInbox(page, t);

  await getButton(page, 'Turn on').tap();
  await getButton(page, 'Don’t allow').tap();
  await getButton(page, 'Deny').tap();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  expect(await decision).toMatchObject({ behavior: 'deny' });
});
