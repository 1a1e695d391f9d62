import { buildExpiredEntitlement, buildProEntitlement } from '../../test/fakes/fakeEntitlements';
import { getButton } from '../support/hostSteps';
import { pairDemoHost } from '../support/inboxSteps';
import { FONT_SCALES, LARGE_TEXT } from '../support/presentation';
import {
  enableSmartNotices,
  getPreviewedPage,
  grantPro,
  openTypedPort,
  setStoreState,
  test,
} from '../support/proSteps';
import { replaceProgram } from '../support/replaceProgram';
import { setFontScale } from '../support/setFontScale';
import { getRow, openSettings } from '../support/settingsSteps';
import { withStalledSockets } from '../support/withStalledSockets';

test.beforeEach(({ app }) => app.openDemo());

test('paywall purchases', async ({ app, page, t, captureScreen, captureVariants }) => {
  await openSettings(page, t, t('pro:title'));
  await getButton(page, t('pro:startTrial')).waitFor();
  await captureVariants('paywall');
  for (const purchaseResult of ['cancelled', 'failed', 'pending'] as const) {
    await setStoreState(app, { purchaseResult });
    await getButton(page, t('pro:startTrial')).tap();
    await captureScreen(`paywall-${purchaseResult}`);
  }
  await setStoreState(app, { entitlement: { ...buildProEntitlement(), isFamilyShared: true } });
  await captureScreen('paywall-active', { language: 'de' });
  await setStoreState(app, { entitlement: buildExpiredEntitlement() });
  await captureScreen('paywall-expired', LARGE_TEXT);
});

test.describe('large text', () => {
  test.use({ textSize: 'large-text' });

  test('paywall plans', async ({ page, t, captureScreen }) => {
    await openSettings(page, t, t('pro:title'));
    await getButton(page, t('pro:startTrial')).waitFor();
    await setFontScale(page, FONT_SCALES['large-text']);
    await page.getByRole('radio').last().tap();
    await captureScreen('paywall-plans');
  });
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
  await withStalledSockets(page, async () => {
    await getRow(page, 'node · ~/code/web').tap();
    await captureScreen('preview-browser-loading');
  });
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

test('preview without a server', async ({ app, page, t, backend, terminal, captureScreen }) => {
  const { studio } = backend.hosts;
  await grantPro(app);
  await replaceProgram(studio, 'ss', 'echo State');
  await terminal.openSession(studio.config.id);
  await withStalledSockets(page, async () => {
    await getButton(page, t('terminal:menu.label')).tap();
    await getRow(page, t('preview:title')).tap();
    await captureScreen('preview-loading');
  });
  await page.getByText(t('preview:ports.emptyTitle')).waitFor();
  await getRow(page, 'Demo phone').waitFor();
  await captureScreen('preview-no-ports');
  await replaceProgram(studio, 'ss', 'exit 127');
  await replaceProgram(studio, 'lsof', 'exit 127');
  await page.getByText(t('errors:portToolMissing.title')).waitFor();
  await captureScreen('preview-error');
  await app.setOnline(false);
  await captureScreen('preview-offline');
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
  await getRow(page, 'Demo phone').waitFor();
  await withStalledSockets(page, async () => {
    await getRow(page, 'Demo phone').tap();
    await captureScreen('mirror-loading');
  });
  await page
    .getByRole('img', { name: t('preview:mirror.screen', { name: 'Demo phone' }) })
    .first()
    .waitFor();
  await captureVariants('mirror');
  await getButton(page, t('preview:mirror.pause')).tap();
  await captureScreen('mirror-paused');
  await getButton(page, t('preview:mirror.resume')).tap();
  await app.setOnline(false);
  await captureScreen('mirror-offline');
  await app.setOnline(true);
  await studio.runCommand('echo "exit 1" > Android/Sdk/platform-tools/adb');
  await page.getByText(t('errors:captureFailed.title')).waitFor();
  await captureScreen('mirror-interrupted', LARGE_TEXT);
  await getButton(page, t('back')).tap();
  await getRow(page, 'Demo phone').tap();
  await page.getByText(t('errors:captureFailed.title')).waitFor();
  await captureScreen('mirror-error');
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
  await page.getByRole('switch').tap();
  await captureScreen('smart-notices-no-provider');
  await page.getByRole('switch').tap();
  await pairDemoHost(app, backend.hosts.studio);
  await enableSmartNotices(page, t, `http://127.0.0.1:${backend.closedPort}/v1`);
  await page.getByText(`Studio${t('smartNotices:computers.on')}`).waitFor();
  await page.getByRole('switch').evaluate((element) => element.scrollIntoView(false));
  await page.locator('[aria-hidden=true]').getByText(t('provider:saved')).waitFor();
  await captureVariants('smart-notices-on');
  await app.setOnline(false);
  await app.relaunch();
  await openSettings(page, t, t('smartNotices:title'));
  await page.getByRole('switch').tap();
  await page.getByText(t('smartNotices:computers.failed')).waitFor();
  await getButton(page, t('provider:remove')).scrollIntoViewIfNeeded();
  await captureScreen('smart-notices-unreachable', { language: 'de' });
  await getButton(page, t('provider:remove')).tap();
  await captureScreen('smart-notices-remove');
});
