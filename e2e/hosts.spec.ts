import { expect, test } from './support/fixtures';
import {
  chooseHostMenuItem,
  generateKeyText,
  getButton,
  getField,
  getHostCard,
  openKeyPicker,
} from './support/hostSteps';

test('acceptance 1: a fresh install shows the empty state', async ({ app, page }) => {
  await app.openFresh();

  await expect(getButton(page, 'Add your first host')).toBeVisible();
});

test.describe('the editor of a new host', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openFresh();
    await getButton(page, 'Add your first host').tap();
    await getField(page, 'Hostname').fill('ssh -p 2222 dev@box');
  });

  test('acceptance 1: port 70000 blocks saving', async ({ page }) => {
    await getField(page, 'Port').fill('70000');

    await getButton(page, 'Save').tap();

    await expect(page.getByText('Port must be 1–65535')).toBeVisible();
  });

  test('saves a pasted ssh command across a relaunch', async ({ app, page }) => {
    await getButton(page, 'Save').tap();
    await getHostCard(page, 'box').waitFor();

    await app.relaunch();

    await expect(getHostCard(page, 'box')).toContainText('dev@box:2222');
  });

  test('keeps typed text when the user declines to discard it', async ({ page }) => {
    await getButton(page, 'Cancel').tap();
    await getButton(page, 'Keep editing').tap();

    await expect(getField(page, 'Hostname')).toHaveValue('box');
  });

  test('imports a pasted key with its passphrase', async ({ page, t }) => {
    await openKeyPicker(page, t);
    await page.getByRole('button', { name: 'Import a key' }).tap();
    await getField(page, 'Or paste a private key').fill(generateKeyText('correct'));
    await getButton(page, 'Import key').tap();

    await getField(page, 'Passphrase').fill('correct');
    await getButton(page, 'Import key').tap();

    await expect(page.getByRole('radio', { name: 'dev@laptop' })).toBeChecked();
  });
});

test('duplicates a host', async ({ app, page }) => {
  await app.openDemo();

  await chooseHostMenuItem(page, 'Studio', 'Duplicate');

  await expect(getHostCard(page, 'Studio copy')).toBeVisible();
});

test('deletes a host after a confirmation', async ({ app, page }) => {
  await app.openDemo();

  await chooseHostMenuItem(page, 'Studio', 'Delete');
  await getButton(page, 'Delete host').tap();

  await expect(getHostCard(page, 'Studio')).toBeHidden();
});

test('names the step at which a connection test failed', async ({ app, page, backend }) => {
  await app.openDemo();
  await chooseHostMenuItem(page, 'Studio', 'Edit');
  await getField(page, 'Port').fill(String(backend.closedPort));

  await getButton(page, 'Test connection').tap();

  await expect(page.getByRole('dialog')).toContainText(/PortFailed.*The port is closed/);
});

test('installs a generated key on the host', async ({ app, page, t, backend }) => {
  await app.openDemo();
  await chooseHostMenuItem(page, 'Studio', 'Edit');
  await openKeyPicker(page, t);
  await page.getByRole('button', { name: 'Generate a new key' }).tap();
  await getButton(page, 'Done').tap();

  await page.getByRole('button', { name: 'Install key on this host' }).tap();
  await page.getByText('Key installed').waitFor();

  expect(await backend.hosts.studio.runCommand('cat ~/.ssh/authorized_keys')).toMatch(
    /^ssh-ed25519 /m,
  );
});
