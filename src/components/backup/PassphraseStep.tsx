import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { BackupFile } from '../../services/backup/backup.service';
import type { RestorePlan } from '../../services/backup/planRestore';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

interface PassphraseStepProps {
  file: BackupFile;
  onUnlocked: (plan: RestorePlan) => void;
  onRemoveFile: () => void;
}

export function PassphraseStep({ file, onUnlocked, onRemoveFile }: PassphraseStepProps) {
  const { t } = useTranslation('backup');
  const { backupService } = useAppRuntime();
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(
      z.object({ passphrase: z.string().min(1, t('restore.passphraseRequired')) }),
    ),
  });
  const {
    mutate: unlockBackup,
    error,
    isPending,
  } = useMutation({
    mutationFn: (passphrase: string) => backupService.previewRestore(file, passphrase),
  });
  const submission = useAction(
    handleSubmit(({ passphrase }) => unlockBackup(passphrase, { onSuccess: onUnlocked })),
  );

  return (
    <Screen>
      <ListGroup>
        <ListRow
          icon="archive"
          tone="cyan"
          title={file.fileName}
          titleProps={{ isMono: true, numberOfLines: 2 }}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="passphrase"
        label={t('passphrase')}
        isSecret
        autoFocus
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submission.runAction()}
      />
      {error && <ErrorNotice error={error} />}
      <Button
        icon="unlock"
        label={t('restore.unlock')}
        isLoading={isPending}
        onPress={submission.runAction}
      />
      <Button variant="plain" label={t('restore.chooseAnother')} onPress={onRemoveFile} />
    </Screen>
  );
}
