import { createHostHelper } from '../test/support/createHostHelper';
import { startQrPairing } from '../test/support/inbox/startQrPairing';
import { expect, test } from './support/fixtures';
import { chooseHostMenuItem, getButton } from './support/hostSteps';
import { openInbox, pairDemoHost } from './support/inboxSteps';

test('pairs a host over SSH from its menu', async ({ app, page, backend }) => {
  await backend.hosts.studio.runCommand('mkdir ~/.claude');
  await app.openDemo();

  await chooseHostMenuItem(page, 'Studio', 'Get agent requests');
  await getButton(page, 'Pair this computer').tap();
  await getButton(page, 'Add hooks and send a test').tap();

  await expect(page.getByText('The test arrived')).toBeVisible();
  expect(await backend.hosts.studio.runCommand('cat ~/.claude/settings.json')).toContain(
    'handle-hook',
  );
});

test('pairs by QR code, and then asks for the host', async ({ app, page, t, relay }) => {
  const helper = await createHostHelper();
  try {
    const computer = await startQrPairing(helper, relay.url);
    await app.openDemo();
    await openInbox(page, t);
    await getButton(page, 'Pair a computer').tap();
    await getButton(page, 'Scan a QR code instead').tap();
    await getButton(page, 'Use the camera').tap();

    await page.getByPlaceholder('Stand-in camera').fill(computer.offerText);
    await expect(page.getByText(await computer.readConfirmationCode())).toBeVisible();
    computer.answerConfirmation('y');
    await page.getByRole('button', { name: /^Home lab/ }).tap();

    await expect(page.getByText('Home lab is paired')).toBeVisible();
  } finally {
    await helper.dispose();
  }
});

test('unpairing removes the phone from the computer', async ({ app, page, t, backend }) => {
  await app.openDemo();
  const pairingId = await pairDemoHost(app, backend.hosts.studio);
  await openInbox(page, t);
  await getButton(page, 'Paired computers').tap();

  await getButton(page, 'Unpair').tap();
  await getButton(page, 'Unpair computer').tap();

  await expect(page.getByText('No paired computers')).toBeVisible();
  await expect
    .poll(() => backend.hosts.studio.runCommand('cat ~/.holdfast/config.json'))
    .not.toContain(pairingId);
});

test.describe('the demo', () => {
  test.use({ shouldStartAgents: true });

  test('opens on Hosts with two requests waiting', async ({ app, page }) => {
    await app.openDemo();

    await expect(page.getByText('2 requests are waiting')).toBeVisible();
  });
});
