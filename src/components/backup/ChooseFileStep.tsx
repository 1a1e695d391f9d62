import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { BackupFile } from '../../services/backup/backup.service';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';

interface ChooseFileStepProps {
  onChosen: (file: BackupFile) => void;
}

export function ChooseFileStep({ onChosen }: ChooseFileStepProps) {
  const { t } = useTranslation('backup');
  const { backupService } = useAppRuntime();
  const filePick = useMutation({
    mutationFn: backupService.pickBackupFile,
    onSuccess: (file) => file && onChosen(file),
  });

  return (
    <Screen
      footer={
        <Button
          icon="file"
          label={t('restore.choose')}
          isLoading={filePick.isPending}
          onPress={filePick.mutate}
        />
      }
    >
      {filePick.error && <ErrorNotice error={filePick.error} />}
      <EmptyState
        icon="archive"
        tone="cyan"
        title={t('restore.open')}
        message={t('restore.chooseMessage')}
      />
    </Screen>
  );
}
