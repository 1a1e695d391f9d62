import type { FileChooser, Page } from '@playwright/test';
import { buildHost } from '../../test/builders/buildHost';
import { BACKUP_FIXTURE } from '../../test/support/backupFixture';
import type { AppDriver } from './createAppDriver';
import type { Translate } from './fixtures';
import { getButton, getField } from './hostSteps';

/** Unlike `getButton`, also matches a row whose name includes a subtitle or a value. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

/** From Hosts, opens Settings and then each of `rowTitles` in turn. */
export async function openSettings(page: Page, t: Translate, ...rowTitles: string[]) {
  await getButton(page, t('settings:title')).tap();
  for (const rowTitle of rowTitles) {
    await getRow(page, rowTitle).tap();
  }
}

export async function confirmSheet(page: Page, label: string) {
  await page.getByRole('dialog').getByRole('button', { name: label }).tap();
}

export function saveHostWithKey(app: AppDriver, keyName: string) {
  return app.runInPage(
    async ({ runtime }, { host, name }) => {
      const keyId = await runtime.keyService.generateKey(name);
      await runtime.hostService.saveHost({ host: { ...host, keyId } });
    },
    { host: buildHost({ authMethod: 'key' }), name: keyName },
  );
}

/** What an OS restore does: the records arrive without the secure store. */
export function removeAllSecrets(app: AppDriver) {
  return app.runInPage(async ({ runtime: { secretStorage } }) => {
    await Promise.all((await secretStorage.listSecretIds()).map(secretStorage.removeSecret));
  });
}

export async function chooseBackupFile(
  page: Page,
  t: Translate,
  file: Parameters<FileChooser['setFiles']>[0] = BACKUP_FIXTURE.filePath,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('backup:restore.choose')).tap();
  await (await fileChooser).setFiles(file);
}

export async function unlockBackup(
  page: Page,
  t: Translate,
  passphrase = BACKUP_FIXTURE.passphrase,
) {
  await getField(page, t('backup:passphrase')).fill(passphrase);
  await getButton(page, t('backup:restore.unlock')).tap();
}

/** On the Backup screen. Resolves with the path of the exported file. */
export async function exportBackup(page: Page, t: Translate) {
  await getField(page, t('backup:passphrase')).fill(BACKUP_FIXTURE.passphrase);
  await getField(page, t('backup:export.confirmation')).fill(BACKUP_FIXTURE.passphrase);
  const download = page.waitForEvent('download');
  await getButton(page, t('backup:export.action')).tap();
  return (await download).path();
}
