import { createHostHelper } from '../../test/support/createHostHelper';
import { startQrPairing } from '../../test/support/inbox/startQrPairing';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/hostSteps';
import { LONG_HOST_NAME, openInbox, pairDemoHost, renameHost } from '../support/inboxSteps';
import { LARGE_TEXT } from '../support/presentation';

test.beforeEach(async ({ app, page, t }) => {
  await app.openDemo();
  await openInbox(page, t);
  await getButton(page, t('pairing:title')).tap();
});

test('pairing over SSH', async ({
  app,
  page,
  t,
  backend,
  relay,
  captureScreen,
  captureVariants,
}) => {
  await backend.hosts.studio.runCommand('mkdir -p ~/.claude ~/.codex');
  await captureVariants('pair-choose-host');
  await page.getByRole('button', { name: /^Studio/ }).tap();
  await captureScreen('pair-start', LARGE_TEXT);
  await app.updateSettings({ relayUrl: '' });
  await captureVariants('pair-relay-address');
  await app.updateSettings({ relayUrl: `http://127.0.0.1:${backend.closedPort}` });
  await getButton(page, t('pairing:start')).tap();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('pair-failed');
  await app.updateSettings({ relayUrl: relay.url });
  await app.setOnline(false);
  await captureScreen('pair-offline');
  await app.setOnline(true);
  await page.route(`${relay.url}/devices`, async (route) => {
    await captureScreen('pair-loading');
    await route.continue();
  });
  await getButton(page, t('retry')).tap();
  await expect(page.getByText(t('pairing:agents.found'))).toBeVisible();
  await captureVariants('pair-agents');
  await getButton(page, t('pairing:agents.submit')).tap();
  await expect(page.getByText(t('pairing:done.testArrived'))).toBeVisible();
  await captureVariants('pair-done');
});

test('pairing by QR code', async ({ page, t, relay, captureScreen, captureVariants }) => {
  const helper = await createHostHelper();
  try {
    const computer = await startQrPairing(helper, relay.url);
    await getButton(page, t('pairing:scanInstead')).tap();
    await captureVariants('pair-qr');
    await getButton(page, t('pairing:qr.useCamera')).tap();
    await captureScreen('pair-qr-camera');
    await getButton(page, 'Refuse permission').tap();
    await captureScreen('pair-qr-camera-refused');
    await getField(page, t('pairing:qr.pasteLabel')).fill('https://example.com');
    await getButton(page, t('continue')).tap();
    await captureScreen('pair-qr-invalid');
    await getField(page, t('pairing:qr.pasteLabel')).fill(computer.offerText);
    await getButton(page, t('continue')).tap();
    await expect(page.getByText(await computer.readConfirmationCode())).toBeVisible();
    await captureVariants('pair-qr-confirm');
    computer.answerConfirmation('y');
    await expect(page.getByText(t('pairing:qr.hostTitle'))).toBeVisible();
    await captureVariants('pair-qr-host');
    await getButton(page, t('pairing:qr.skip')).tap();
    await getButton(page, t('pairing:computers.title')).tap();
    await captureScreen('paired-computers-no-host');
  } finally {
    await helper.dispose();
  }
});

test('a revoked pairing', async ({ app, page, t, backend, captureScreen }) => {
  const { studio, buildBox } = backend.hosts;
  await getButton(page, t('close')).tap();
  await getButton(page, t('pairing:computers.title')).tap();
  await captureScreen('paired-computers-empty');
  await getButton(page, t('back')).tap();
  await renameHost(app, buildBox, LONG_HOST_NAME);
  await pairDemoHost(app, buildBox);
  await studio.runCommand(
    `~/.holdfast/helper revoke-device ${await pairDemoHost(app, studio)} </dev/null`,
  );

  await getButton(page, t('pairing:computers.title')).tap();
  await page.getByText(t('pairing:computers.revoked')).waitFor();
  await captureScreen('paired-computers-revoked', { language: 'de' }, LARGE_TEXT);
  await getButton(page, t('pairing:computers.unpair')).first().tap();
  await captureScreen('paired-computers-unpair', LARGE_TEXT);
  await getButton(page, t('cancel')).tap();
  await getButton(page, t('pairing:computers.pairAnother')).tap();
  await captureScreen('pair-long-name');
  await getButton(page, t('close')).tap();
  await getButton(page, t('back')).tap();
  await captureScreen('inbox-pair-again');
  await getButton(page, t('pairing:computers.pairAgain')).tap();
  await expect(getButton(page, t('pairing:start'))).toBeVisible();
});
