import { formatISO } from 'date-fns/formatISO';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { jsonTextSchema } from '../../utils/jsonSchema';
import { writeStoredFile } from '../files/localFiles';
import type { BackupDependencies } from './backup.types';
import type { BackupContents } from './backupContents';
import { backupContentsSchema } from './backupContents';
import type { SealedBackup } from './backupFile';
import { openBackup, parseBackupFile, sealBackup } from './backupFile';
import type { RestoreOptions, RestorePlan } from './planRestore';
import { planRestore, restoreContents } from './planRestore';
import { readContents } from './readContents';

export const MIN_PASSPHRASE_LENGTH = 10;
export const MAX_BACKUP_BYTES = 16_000_000;
const BYTES_PER_MEGABYTE = 1_000_000;
const EXPORT_DIRECTORY = 'backups';

interface ExportOptions {
  passphrase: string;
  shouldIncludeCredentials: boolean;
}

export interface BackupFile {
  fileName: string;
  sealedBackup: SealedBackup;
}

interface BackupService {
  /** Opens the share sheet with the file, and resolves with its name. */
  exportBackup: (options: ExportOptions) => Promise<string>;
  /** The receiving app may read a file after the share sheet closes, so it stays until a relaunch. */
  removeExportedFiles: () => Promise<void>;
  /** Resolves with `undefined` if the user cancels. */
  pickBackupFile: () => Promise<BackupFile | undefined>;
  /** Decrypts `file` and compares it with this phone's data, without changing that. */
  previewRestore: (file: BackupFile, passphrase: string) => Promise<RestorePlan>;
  restoreBackup: (contents: BackupContents, options: RestoreOptions) => Promise<RestorePlan>;
}

function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new AppError(
      'backupTooLarge',
      `sizeBytes ${sizeBytes} exceeds MAX_BACKUP_BYTES ${MAX_BACKUP_BYTES}`,
      {
        parameters: { maxMegabytes: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE },
      },
    );
  }
}

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { crypto, filePicker, fileStore } = dependencies.adapters;

  return {
    async exportBackup({ passphrase, shouldIncludeCredentials }) {
      if (shouldIncludeCredentials) {
        await dependencies.appLockService.requireOwner('exportSecrets');
      }
      const contents = await readContents(dependencies, shouldIncludeCredentials);
      const bytes = encodeUtf8(await sealBackup(crypto, JSON.stringify(contents), passphrase));
      checkSize(bytes.length);

      const fileName = `backup-${formatISO(new Date(), { representation: 'date' })}.holdfast`;
      await writeStoredFile(fileStore, [EXPORT_DIRECTORY, fileName], bytes);
      await fileStore.shareFile([EXPORT_DIRECTORY, fileName]);
      return fileName;
    },

    removeExportedFiles: () => fileStore.removePath([EXPORT_DIRECTORY]),

    async pickBackupFile() {
      const file = await filePicker.pickFile();
      if (!file) {
        return undefined;
      }
      checkSize(file.sizeBytes);
      const text = decodeUtf8(await file.readBytes(0, file.sizeBytes));
      return { fileName: file.name, sealedBackup: parseBackupFile(crypto, text) };
    },

    async previewRestore({ sealedBackup }, passphrase) {
      const plaintext = await openBackup(crypto, sealedBackup, passphrase);
      const contents = jsonTextSchema.pipe(backupContentsSchema).safeParse(plaintext).data;
      if (!contents) {
        throw new AppError('backupDamaged', 'the decrypted contents do not match the schema');
      }
      return planRestore(dependencies, contents);
    },

    restoreBackup: (contents, options) => restoreContents(dependencies, contents, options),
  };
}
