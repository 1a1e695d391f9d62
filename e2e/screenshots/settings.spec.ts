import { noop } from 'es-toolkit';
import { buildHost } from '../../test/builders/buildHost';
import { BACKUP_FIXTURE } from '../../test/support/backupFixture';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/hostSteps';
import { pairDemoHost, raiseRequest, waitForItems } from '../support/inboxSteps';
import { LARGE_TEXT } from '../support/presentation';
import {
  chooseBackupFile,
  confirmSheet,
  exportBackup,
  getRow,
  openSettings,
  removeAllSecrets,
  saveHostWithKey,
  unlockBackup,
} from '../support/settingsSteps';

test('settings', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openDemo({ storageEntries: { 'record/hosts/damaged': '{' } });
  await captureScreen('hosts-quarantine');
  await openSettings(page, t);
  await captureVariants('settings');
  await getRow(page, t('help:about.title')).scrollIntoViewIfNeeded();
  await captureScreen('settings-end', { language: 'de' });
  await getRow(page, t('settings:general.title')).tap();
  await captureVariants('settings-general');
  await getRow(page, t('settings:general.language')).tap();
  await captureVariants('language');
});

test('keys', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openFresh();
  await openSettings(page, t, t('keys:title'));
  await captureScreen('keys-empty');
  await getRow(page, t('keys:import')).tap();
  await getField(page, t('keys:pasteLabel')).fill('not a key');
  await confirmSheet(page, t('keys:importAction'));
  await captureScreen('key-import-invalid', LARGE_TEXT);
  await getButton(page, t('close')).tap({ position: { x: 10, y: 10 } });
  await saveHostWithKey(app, 'Deploy key for the production database replica in Frankfurt');
  await removeAllSecrets(app);
  await saveHostWithKey(app, t('keys:defaultName'));
  await captureVariants('keys');
  await page.getByText('Deploy key').tap();
  await captureScreen('key-missing-secret');
  await getButton(page, t('back')).tap();
  await getRow(page, t('keys:defaultName')).tap();
  await captureVariants('key-detail');
  await getRow(page, t('keys:rename')).tap();
  await captureScreen('key-rename');
  await confirmSheet(page, t('save'));
  await getRow(page, t('keys:delete')).tap();
  await captureScreen('key-delete', LARGE_TEXT);
});

test('app lock and recovery', async ({ app, captureVariants }) => {
  await app.openFresh({ settings: { appLockEnabled: true } });
  await captureVariants('app-lock');
  await app.updateSettings({ appLockEnabled: false });
  await app.runInPage((controls) => controls.triggerTestCrash());
  await captureVariants('recovery');
});

test('privacy before pairing', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openFresh();
  await app.runInPage(({ adapters }) => (adapters.trackingPermission.state.isGranted = false));
  await openSettings(page, t, t('privacy:title'));
  await page.getByRole('switch', { name: t('privacy:attribution.title') }).tap();
  await captureScreen('privacy-unpaired');
  await getRow(page, t('privacy:relay.title')).tap();
  await captureVariants('relay');
  await getField(page, t('privacy:relay.address')).fill('http://relay.invalid');
  await getButton(page, t('privacy:relay.use')).tap();
  await captureScreen('relay-invalid');
  await app.setOnline(false);
  await getField(page, t('privacy:relay.address')).clear();
  await captureScreen('relay-offline');
});

test.describe('paired', () => {
  test.beforeEach(async ({ app, page, t, backend }) => {
    await app.openDemo();
    await pairDemoHost(app, backend.hosts.studio);
    await raiseRequest(backend.hosts.studio, { hook_event_name: 'Stop' }).decision;
    await waitForItems(app, 1);
    await openSettings(page, t, t('privacy:title'));
    await expect(getRow(page, t('privacy:stored.device'))).toBeVisible();
  });

  test('stored data', async ({ page, t, captureScreen, captureVariants }) => {
    await captureVariants('privacy');
    for (const group of ['device', 'pairings', 'items'] as const) {
      await getRow(page, t(`privacy:stored.${group}`)).tap();
      await (group === 'device' ? captureVariants : captureScreen)(`privacy-${group}`);
      await getButton(page, t('back')).tap();
    }
    await getRow(page, t('privacy:relay.title')).tap();
    await getField(page, t('privacy:relay.address')).fill('relay.invalid');
    await getButton(page, t('privacy:relay.use')).tap();
    await captureScreen('relay-confirm');
  });

  test('relay failure', async ({ app, page, t, relay, captureScreen }) => {
    await page.route(`${relay.url}/**`, noop);
    await app.relaunch();
    await openSettings(page, t, t('privacy:title'));
    await captureScreen('privacy-loading');
    await getButton(page, t('retry')).waitFor();
    await captureScreen('privacy-error');
    await getRow(page, t('privacy:relay.title')).tap();
    await captureScreen('relay-loading');
    await page.getByText(t('privacy:relay.health.error')).waitFor();
    await captureScreen('relay-unreachable');
  });

  test('deletion', async ({ app, page, t, captureScreen }) => {
    await app.setOnline(false);
    await expect(getButton(page, t('retry'))).toBeVisible();
    await captureScreen('privacy-offline');
    await getRow(page, t('privacy:stored.pairings')).tap();
    await captureScreen('privacy-pairings-offline');
    await getButton(page, t('back')).tap();
    await getRow(page, t('privacy:deletion.title')).tap();
    await captureScreen('privacy-delete', LARGE_TEXT);
    await confirmSheet(page, t('privacy:deletion.title'));
    await captureScreen('privacy-delete-pending');
    await app.setOnline(true);
    await expect(page.getByText(t('privacy:deletion.doneTitle'))).toBeVisible();
    await captureScreen('privacy-deleted');
  });
});

test('no stored requests', async ({ app, page, t, backend, captureScreen }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
  await openSettings(page, t, t('privacy:title'), t('privacy:stored.items'));
  await captureScreen('privacy-items-empty');
});

test('backup', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openDemo();
  await openSettings(page, t, t('privacy:title'), t('backup:title'));
  await captureVariants('backup');
  await getField(page, t('backup:passphrase')).fill('short');
  await getButton(page, t('backup:export.action')).tap();
  await captureScreen('backup-invalid');
  await exportBackup(page, t);
  await captureScreen('backup-exported');
});

test('restore', async ({ app, page, t, captureScreen, captureVariants }) => {
  const movedHost = buildHost({ id: BACKUP_FIXTURE.studioHostId, hostname: 'moved.invalid' });
  await app.openFresh({ records: { hosts: [movedHost] } });
  await openSettings(page, t, t('privacy:title'), t('backup:title'), t('backup:restore.open'));
  await captureScreen('restore');
  const buffer = Buffer.from(BACKUP_FIXTURE.text.slice(0, 500));
  await chooseBackupFile(page, t, { name: 'backup.holdfast', mimeType: 'text/plain', buffer });
  await captureScreen('restore-truncated', LARGE_TEXT);
  await chooseBackupFile(page, t);
  await unlockBackup(page, t, 'wrong passphrase');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('restore-wrong-passphrase');
  await unlockBackup(page, t);
  await expect(getButton(page, t('backup:restore.action'))).toBeVisible();
  await captureVariants('restore-preview');
  await getButton(page, t('backup:restore.action')).tap();
  await captureScreen('restore-done');
});
