import { buildExpiredEntitlement, buildProEntitlement } from '../../test/fakes/fakeEntitlements';
import { getButton } from '../support/hostSteps';
import { pairDemoHost } from '../support/inboxSteps';
import {
  enableSmartNotices,
  getPreviewedPage,
  grantPro,
  openTypedPort,
  setStoreState,
  test,
} from '../support/proSteps';
import { getRow, openSettings } from '../support/settingsSteps';

test.beforeEach(({ app }) => app.openDemo());

test('paywall purchases', async ({ app, page, t, captureScreen, captureVariants }) => {
  await openSettings(page, t);
  await captureScreen('pro-settings');
  await getRow(page, t('pro:title')).tap();
  await getButton(page, t('pro:startTrial')).waitFor();
  await captureVariants('paywall');
  for (const purchaseResult of ['cancelled', 'failed', 'pending'] as const) {
    await setStoreState(app, { purchaseResult });
    await getButton(page, t('pro:startTrial')).tap();
    await captureScreen(`paywall-${purchaseResult}`);
  }
  await setStoreState(app, { entitlement: { ...buildProEntitlement(), isFamilyShared: true } });
  await captureScreen('paywall-active');
  await setStoreState(app, { entitlement: buildExpiredEntitlement() });
  await captureScreen('paywall-expired');
});

test('paywall without a store', async ({ app, page, t, captureScreen }) => {
  await openSettings(page, t);
  for (const availability of ['unavailable', 'unresponsive'] as const) {
    await setStoreState(app, { availability });
    await getRow(page, t('smartNotices:title')).tap();
    await captureScreen(`paywall-store-${availability}`);
    await getButton(page, t('close')).tap();
  }
});

test('preview of a dev server', async ({
  app,
  page,
  t,
  backend,
  openPreview,
  captureScreen,
  captureVariants,
}) => {
  const { studio } = backend.hosts;
  await grantPro(app);
  await openPreview(studio.config.id);
  await getRow(page, 'node · ~/code/web').waitFor();
  await captureVariants('preview');
  await getRow(page, 'node · ~/code/web').tap();
  await getPreviewedPage(page, t).getByRole('heading').waitFor();
  await captureVariants('preview-browser');
  await app.setOnline(false);
  await captureScreen('preview-browser-offline');
  await app.setOnline(true);
  await getButton(page, t('close')).tap();
  await openTypedPort(page, t, backend.closedPort);
  await page.getByText(t('errors:forwardFailed.title')).waitFor();
  await captureScreen('preview-browser-error');
});

test('mirroring', async ({
  app,
  page,
  t,
  backend,
  openPreview,
  captureScreen,
  captureVariants,
}) => {
  const { studio } = backend.hosts;
  await grantPro(app);
  await openPreview(studio.config.id);
  await getRow(page, 'Demo phone').tap();
  await page.getByText(t('preview:mirror.viewOnly', { system: 'Android' })).waitFor();
  await captureVariants('mirror');
  await studio.runCommand('echo "exit 1" > Android/Sdk/platform-tools/adb');
  await page.getByText(t('errors:captureFailed.title')).waitFor();
  await captureScreen('mirror-interrupted');
  await getButton(page, t('back')).tap();
  await getButton(page, t('preview:refresh')).tap();
  await openTypedPort(page, t, 70_000);
  await page.getByText(t('preview:devices.emptyTitle')).waitFor();
  await captureScreen('preview-no-devices');
});

test('smart notices', async ({ app, page, t, backend, captureScreen, captureVariants }) => {
  await grantPro(app);
  await openSettings(page, t, t('smartNotices:title'));
  await captureScreen('smart-notices-off');
  await pairDemoHost(app, backend.hosts.studio);
  await enableSmartNotices(page, t, `http://127.0.0.1:${backend.closedPort}/v1`);
  await page.getByText(`Studio${t('smartNotices:computers.on')}`).waitFor();
  await captureVariants('smart-notices-on');
  await app.setOnline(false);
  await app.relaunch();
  await openSettings(page, t, t('smartNotices:title'));
  await page.getByRole('switch').tap();
  await page.getByText(t('smartNotices:computers.failed')).waitFor();
  await getButton(page, t('provider:remove')).scrollIntoViewIfNeeded();
  await captureScreen('smart-notices-unreachable');
});
