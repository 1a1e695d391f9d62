import { buildHost } from '../../../test/builders/buildHost';
import { buildLocalFile } from '../../../test/fakes/fakeFiles';
import { BACKUP_FIXTURE } from '../../../test/support/backupFixture';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import type { LocalFile } from '../../platform/files.types';
import { MAX_BACKUP_BYTES } from './backup.service';

const { passphrase } = BACKUP_FIXTURE;

async function startWithFile(file: LocalFile = buildLocalFile('a.holdfast', BACKUP_FIXTURE.text)) {
  const { runtime, adapters } = await startTestRuntime();
  adapters.filePicker.queuedFiles.push(file);
  const { backupService } = runtime;
  const previewFile = async () =>
    backupService.previewRestore((await backupService.pickBackupFile())!, passphrase);
  return { ...runtime, adapters, previewFile };
}

it('moves a host and its password through an exported file', async () => {
  const host = buildHost();
  const { runtime, adapters } = await startTestRuntime();
  await runtime.hostService.saveHost({ host, password: 'hunter2' });
  await runtime.backupService.exportBackup({ passphrase, shouldIncludeCredentials: true });
  const { findFile, sharedPaths } = adapters.fileStore;
  const newPhone = await startWithFile(await findFile(sharedPaths[0]!));

  const { contents } = await newPhone.previewFile();

  expect(contents.hosts).toMatchObject([{ host, password: 'hunter2' }]);
});

it('exports no credentials unless the user passes the unlock prompt', async () => {
  const { runtime, adapters } = await startTestRuntime();
  adapters.deviceLock.state.answerPrompt = () => false;

  const exportPromise = runtime.backupService.exportBackup({
    passphrase,
    shouldIncludeCredentials: true,
  });

  await expect(exportPromise).rejects.toMatchObject({ code: 'cancelled' });
  expect(adapters.fileStore.sharedPaths).toEqual([]);
});

it('restores the version 1 fixture', async () => {
  const phone = await startWithFile();
  const { contents } = await phone.previewFile();

  await phone.backupService.restoreBackup(contents, { shouldRestoreSettings: true });

  expect({
    hosts: phone.hostStore.getState().hosts,
    secrets: await phone.hostService.readSecrets(BACKUP_FIXTURE.studioHostId),
    knownHosts: phone.knownHostRepository.getAll(),
    keys: phone.keyService.listKeys(),
    themes: phone.themeRepository.getAll(),
    shortcut: phone.shortcutService.getShortcuts().at(-1),
    settings: phone.settingsService.getSettings(),
  }).toMatchObject({
    hosts: [{ name: 'Studio' }, { name: 'Build box' }],
    secrets: { password: 'fixture password' },
    knownHosts: [{ id: BACKUP_FIXTURE.studioHostId }],
    keys: [{ name: 'Old phone' }],
    themes: [{ name: 'Dusk' }],
    shortcut: { label: 'gs' },
    settings: { mutedNotificationKinds: ['done'] },
  });
});

it('stores nothing for a preview', async () => {
  const { adapters, previewFile } = await startWithFile();

  await previewFile();

  expect([...adapters.storage.entries, ...adapters.secureStore.entries]).toEqual([]);
});

it('accepts a file with a byte order mark and a final CRLF', async () => {
  const { backupService } = await startWithFile(
    buildLocalFile('a.txt', `\ufeff${BACKUP_FIXTURE.text}\r\n`),
  );

  expect(await backupService.pickBackupFile()).toMatchObject({ fileName: 'a.txt' });
});

it('rejects a file over MAX_BACKUP_BYTES by its size alone', async () => {
  const { backupService } = await startWithFile({
    ...buildLocalFile('video.mov', ''),
    sizeBytes: MAX_BACKUP_BYTES + 1,
  });

  await expect(backupService.pickBackupFile()).rejects.toMatchObject({ code: 'backupTooLarge' });
});
