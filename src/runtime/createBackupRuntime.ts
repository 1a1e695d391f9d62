import { createBackupService } from '../services/backup/backup.service';
import type { BackupDependencies } from '../services/backup/backup.types';
import type { Lifecycle } from './lifecycle';

export function createBackupRuntime(dependencies: BackupDependencies & { lifecycle: Lifecycle }) {
  const backupService = createBackupService(dependencies);
  dependencies.lifecycle.onStart(backupService.removeExportedFiles);
  return { backupService };
}
