import type { Page } from '@playwright/test';
import { FLUSH_DELAY_MS } from '../src/services/telemetry/telemetry.service';
import { startRelay } from '../test/support/startRelay';
import type { AppDriver } from './support/createAppDriver';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/hostSteps';
import { pairDemoHost, raiseRequest } from './support/inboxSteps';
import { confirmSheet, getRow, openSettings } from './support/settingsSteps';

async function triggerTestCrash(app: AppDriver, page: Page) {
  await app.runInPage((controls) => controls.triggerTestCrash());
  await expect(page.getByText('This screen stopped working')).toBeVisible();
}

/** Captures the current tokens, and returns a function that asks the relay with each of them. */
async function createRelayProbe(app: AppDriver, relayUrl: string) {
  const { deviceId, deviceToken, helperToken } = await app.runInPage(async ({ runtime }) => {
    const { relayService, secretStorage, pairingRegistry } = runtime;
    const { relayDeviceId } = relayService.getState();
    return {
      deviceId: relayDeviceId,
      deviceToken: await secretStorage.readSecret(`relay-device-${relayDeviceId}`),
      helperToken: pairingRegistry.requireKeys(pairingRegistry.listPairings()[0].id).helperToken,
    };
  });
  async function fetchStatus(route: string, token?: string) {
    return (await fetch(relayUrl + route, { headers: { Authorization: `Bearer ${token}` } }))
      .status;
  }
  return async () => ({
    phone: await fetchStatus(`/devices/${deviceId}`, deviceToken),
    helper: await fetchStatus('/helper/pairing', helperToken),
  });
}

async function deleteMyData(page: Page) {
  await getRow(page, 'Delete my data').tap();
  await confirmSheet(page, 'Delete my data');
}

test('acceptance 10: with sharing on, a test crash reaches the relay without its message', async ({
  app,
  page,
}) => {
  await app.openFresh();

  const [response] = await Promise.all([
    page.waitForResponse('**/telemetry'),
    triggerTestCrash(app, page),
  ]);

  expect(response.status()).toBe(204);
  expect(response.request().postData()).toContain('"errorClass":"RangeError"');
  expect(response.request().postData()).not.toContain('test crash');
});

test('acceptance 10: with sharing off, no event reaches the relay after a test crash', async ({
  app,
  page,
  t,
  relay,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.install();
  await app.openFresh();
  await openSettings(page, t, 'General');
  await page.getByRole('switch', { name: 'Share usage and crashes' }).tap();

  await triggerTestCrash(app, page);
  await page.clock.fastForward(FLUSH_DELAY_MS);
  await app.relaunch();

  expect(requestUrls.filter((url) => url.startsWith(relay.url))).toEqual([]);
});

test('the recovery screen leads back to Hosts', async ({ app, page }) => {
  await app.openFresh();
  await triggerTestCrash(app, page);

  await getButton(page, 'Back to Hosts').tap();

  await expect(getButton(page, 'Add your first host')).toBeVisible();
});

test('the first run discloses sharing and links to its switch', async ({ app, page }) => {
  await app.openFresh();

  await page.getByRole('button', { name: 'usage and crash reports are shared' }).tap();

  await expect(page.getByRole('switch', { name: 'Share usage and crashes' })).toBeChecked();
});

test.describe('on a paired phone', () => {
  let probeRelay: Awaited<ReturnType<typeof createRelayProbe>>;

  test.beforeEach(async ({ app, page, t, backend, relay }) => {
    await app.openDemo();
    await pairDemoHost(app, backend.hosts.studio);
    probeRelay = await createRelayProbe(app, relay.url);
    await openSettings(page, t, 'Privacy & data');
  });

  test('Privacy & data shows the computer name that the relay stores', async ({ page }) => {
    await getRow(page, 'Computer names').tap();

    await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();
  });

  test('acceptance 11: Delete my data erases the device, and the relay refuses its computer', async ({
    page,
  }) => {
    expect(await probeRelay()).toEqual({ phone: 200, helper: 204 });

    await deleteMyData(page);

    await expect(
      page.getByRole('alert').filter({ hasText: 'Your data was deleted' }),
    ).toContainText('Subscriptions are cancelled in the store');
    expect(await probeRelay()).toEqual({ phone: 404, helper: 404 });
  });

  test('acceptance 11: notifications stop after Delete my data', async ({ app, page, backend }) => {
    const readPushState = () => app.runInPage(({ adapters }) => adapters.pushChannel.getState());
    const reportFinishedAgent = () =>
      raiseRequest(backend.hosts.studio, { hook_event_name: 'Stop' }).decision;
    await reportFinishedAgent();
    await expect.poll(readPushState).toMatchObject({ isRegistered: true, notifications: [{}] });

    await deleteMyData(page);
    await expect(page.getByText('Your data was deleted')).toBeVisible();
    await reportFinishedAgent();

    await expect.poll(readPushState).toMatchObject({ isRegistered: false, notifications: [] });
  });

  test('an offline deletion is pending until the network returns', async ({ app, page }) => {
    await app.setOnline(false);
    await deleteMyData(page);
    await expect(page.getByText('Deletion is pending')).toBeVisible();
    await expect(page.getByText('Your data was deleted')).toBeHidden();

    await app.setOnline(true);

    await expect(page.getByText('Your data was deleted')).toBeVisible();
    expect(await probeRelay()).toEqual({ phone: 404, helper: 404 });
  });

  test('changing the relay erases the phone from the old one and offers to pair again', async ({
    page,
  }) => {
    const ownRelay = await startRelay();
    try {
      await getRow(page, 'Relay').tap();
      await getField(page, 'Relay address').fill(ownRelay.url);

      await getButton(page, 'Use this relay').tap();
      await confirmSheet(page, 'Change relay');

      await expect(getButton(page, 'Pair again')).toBeVisible();
      await expect.poll(probeRelay).toEqual({ phone: 404, helper: 404 });
    } finally {
      await ownRelay.kill();
    }
  });
});
