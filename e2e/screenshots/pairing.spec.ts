import { createHostHelper } from '../../test/support/createHostHelper';
import { startQrPairing } from '../../test/support/inbox/startQrPairing';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/hostSteps';
import { openInbox } from '../support/inboxSteps';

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
  await captureScreen('pair-choose-host');
  await page.getByRole('button', { name: /^Studio/ }).tap();
  await captureScreen('pair-start');
  await app.updateSettings({ relayUrl: '' });
  await captureScreen('pair-relay-address');
  await app.updateSettings({ relayUrl: `http://127.0.0.1:${backend.closedPort}` });
  await getButton(page, t('pairing:start')).tap();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('pair-failed');
  await app.updateSettings({ relayUrl: relay.url });
  await getButton(page, t('retry')).tap();
  await expect(page.getByText(t('pairing:agents.found'))).toBeVisible();
  await captureVariants('pair-agents');
  await getButton(page, t('pairing:agents.submit')).tap();
  await expect(page.getByText(t('pairing:done.testArrived'))).toBeVisible();
  await captureScreen('pair-done');
});

test('pairing by QR code', async ({ page, t, relay, captureScreen, captureVariants }) => {
  const helper = await createHostHelper();
  try {
    const computer = await startQrPairing(helper, relay.url);
    await getButton(page, t('pairing:scanInstead')).tap();
    await captureVariants('pair-qr');
    await getButton(page, t('pairing:qr.useCamera')).tap();
    await getButton(page, 'Refuse permission').tap();
    await captureScreen('pair-qr-camera-refused');
    await getField(page, t('pairing:qr.pasteLabel')).fill(computer.offerText);
    await getButton(page, t('continue')).tap();
    await expect(page.getByText(await computer.readConfirmationCode())).toBeVisible();
    await captureScreen('pair-qr-confirm');
    computer.answerConfirmation('y');
    await expect(page.getByText(t('pairing:qr.hostTitle'))).toBeVisible();
    await captureVariants('pair-qr-host');
  } finally {
    await helper.dispose();
  }
});
