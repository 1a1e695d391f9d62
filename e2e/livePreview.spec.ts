import { buildExpiredEntitlement } from '../test/fakes/fakeEntitlements';
import { getButton, getField } from './support/hostSteps';
import {
  expect,
  getPreviewedPage,
  grantPro,
  openTypedPort,
  setStoreState,
  test,
} from './support/proSteps';
import { getRow } from './support/settingsSteps';

test.beforeEach(async ({ app, backend, openPreview }) => {
  await app.openDemo();
  await grantPro(app);
  await openPreview(backend.hosts.studio.config.id);
});

test("mirrors a device's changing screen", async ({ page }) => {
  await getRow(page, 'Demo phone').tap();
  const screen = page.getByAltText('Screen of Demo phone').last();

  const firstFrame = await screen.getAttribute('src');

  await expect(screen).not.toHaveAttribute('src', firstFrame!);
});

test.describe('a dev server', () => {
  test.beforeEach(async ({ page, t, devServer }) => {
    await openTypedPort(page, t, devServer.port);
    await expect.poll(devServer.getClientCount).toBe(1);
  });

  test('updates its page over WebSocket through the forward', async ({ page, t, devServer }) => {
    devServer.editSource('Second version');

    await expect(getPreviewedPage(page, t).getByRole('heading')).toHaveText('Second version');
  });

  test('goes back from a typed path', async ({ page, t, devServer }) => {
    await getField(page, 'Address').fill('/cart');
    await page.keyboard.press('Enter');
    await getPreviewedPage(page, t).getByText('/cart').waitFor();

    await getButton(page, 'Previous page').tap();

    await expect(getField(page, 'Address')).toHaveValue(`localhost:${devServer.port}`);
  });

  test('shows an edit that was made while the connection was down', async ({
    app,
    page,
    t,
    backend,
    devServer,
  }) => {
    await app.setOnline(false);
    backend.hosts.studio.dropConnections();
    devServer.editSource('Second version');

    await app.setOnline(true);

    await expect(getPreviewedPage(page, t).getByRole('heading')).toHaveText('Second version');
  });

  test('is no longer served once the screen closes', async ({ page }) => {
    const localUrl = await page.getByTitle('Previewed page').getAttribute('src');

    await getButton(page, 'Close').tap();

    await expect
      .poll(() => fetch(localUrl!).catch((error) => error.cause.code))
      .toBe('ECONNREFUSED');
  });

  test('is replaced by the paywall when Pro expires', async ({ app, page, devServer }) => {
    await setStoreState(app, { entitlement: buildExpiredEntitlement() });

    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await expect.poll(devServer.getClientCount).toBe(0);
  });
});
