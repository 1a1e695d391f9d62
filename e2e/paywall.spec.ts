import { FAKE_TRANSCRIPT } from '../test/fakes/fakeDictation';
import { buildExpiredEntitlement } from '../test/fakes/fakeEntitlements';
import { getButton, getField } from './support/hostSteps';
import { openInbox, pairDemoHost, raiseRequest } from './support/inboxSteps';
import { expect, grantPro, setStoreState, test } from './support/proSteps';
import { openSettings } from './support/settingsSteps';

const ENTITLEMENTS = { free: { isPro: false }, expired: buildExpiredEntitlement() };

test.beforeEach(({ app }) => app.openDemo());

for (const [kind, entitlement] of Object.entries(ENTITLEMENTS)) {
  test.describe(`${kind} user`, () => {
    test.beforeEach(({ app }) => setStoreState(app, { entitlement }));

    test('acceptance 9: Preview shows the paywall, and the terminal still works', async ({
      page,
      backend,
      terminal,
      openPreview,
    }) => {
      await openPreview(backend.hosts.studio.config.id);
      await expect(page.getByRole('heading', { name: 'Holdfast Pro' })).toBeVisible();
      await expect(getField(page, 'Another port')).toBeHidden();

      await getButton(page, 'Close').tap();
      await terminal.runCommand('echo $((6 * 7))');

      await terminal.waitForLine('42');
    });

    test('acceptance 9: the inbox still works', async ({ app, page, t, backend }) => {
      await pairDemoHost(app, backend.hosts.studio);
      await openInbox(page, t);
      const { decision } = raiseRequest(backend.hosts.studio);

      await getButton(page, 'Approve').tap();

      expect(await decision).toMatchObject({ behavior: 'allow' });
    });

    test('acceptance 9: dictation still works', async ({ page, backend, terminal }) => {
      await terminal.openSession(backend.hosts.studio.config.id);

      await getButton(page, 'Dictate').tap();
      await getButton(page, 'Finish dictating').tap();

      await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue(FAKE_TRANSCRIPT);
    });
  });
}

test('a purchase opens the Preview that the paywall covered', async ({
  page,
  backend,
  openPreview,
}) => {
  await openPreview(backend.hosts.studio.config.id);

  await getButton(page, 'Start free trial').tap();

  await expect(page.getByText('Servers on Studio')).toBeVisible();
});

test('the chosen plan is active after an offline relaunch', async ({ app, page, t }) => {
  await openSettings(page, t, 'Holdfast Pro');
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await getButton(page, 'Subscribe').tap();
  await getButton(page, 'Manage in the store').waitFor();

  await app.setOnline(false);
  await app.relaunch();
  await openSettings(page, t, 'Holdfast Pro');

  await expect(page.getByText(/^MonthlyPeriod ends/)).toBeVisible();
});

test('a pending purchase activates Pro once it is approved', async ({ app, page, t }) => {
  await setStoreState(app, { purchaseResult: 'pending' });
  await openSettings(page, t, 'Holdfast Pro');
  await getButton(page, 'Start free trial').tap();
  await page.getByText('Waiting for the store').waitFor();

  await grantPro(app);

  await expect(getButton(page, 'Manage in the store')).toBeVisible();
});
