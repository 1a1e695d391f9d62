import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { RestoreButton } from '../../components/backup/RestoreButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormTextField } from '../../components/ui/FormTextField';
import { Hero } from '../../components/ui/Hero';
import { ListGroup } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { MIN_PASSPHRASE_LENGTH } from '../../services/backup/backup.service';
import { spacing } from '../../theme/tokens';
import { hasErrorCode } from '../../utils/appError';

function createExportFormSchema(t: TFunction<'backup'>) {
  const tooShortMessage = t('export.passphraseTooShort', { length: MIN_PASSPHRASE_LENGTH });
  return z
    .object({
      passphrase: z.string().trim().min(MIN_PASSPHRASE_LENGTH, tooShortMessage),
      confirmation: z.string().trim(),
      shouldIncludeCredentials: z.boolean(),
    })
    .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
      path: ['confirmation'],
      error: t('export.confirmationDiffers'),
    });
}

export function BackupScreen() {
  const { t } = useTranslation('backup');
  const { backupService } = useAppRuntime();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { passphrase: '', confirmation: '', shouldIncludeCredentials: false },
    resolver: zodResolver(createExportFormSchema(t)),
  });
  const {
    field: { value: shouldIncludeCredentials, onChange: setShouldIncludeCredentials },
  } = useController({ control, name: 'shouldIncludeCredentials' });
  const {
    mutate: exportBackup,
    data: fileName,
    error,
    isPending,
  } = useMutation({ mutationFn: backupService.exportBackup });
  const submission = useAction(handleSubmit((values) => exportBackup(values)));

  return (
    <Screen>
      <Hero icon="archive" tone="cyan" title={t('export.title')} message={t('export.message')} />
      <Card style={styles.fields}>
        <FormTextField
          control={control}
          name="passphrase"
          label={t('passphrase')}
          hint={t('export.passphraseHint', { length: MIN_PASSPHRASE_LENGTH })}
          isSecret
          autoComplete="new-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <FormTextField
          control={control}
          name="confirmation"
          label={t('export.confirmation')}
          isSecret
          autoComplete="new-password"
          returnKeyType="done"
        />
      </Card>
      <ListGroup>
        <SwitchRow
          icon="key"
          tone="success"
          title={t('export.credentials')}
          subtitle={t('export.credentialsHint')}
          isOn={shouldIncludeCredentials}
          onChange={setShouldIncludeCredentials}
        />
      </ListGroup>
      {error && !hasErrorCode(error, 'cancelled') && <ErrorNotice error={error} />}
      {fileName !== undefined && (
        <Notice
          icon="check-circle"
          tone="success"
          title={t('export.doneTitle')}
          message={t('export.doneMessage', { fileName })}
        />
      )}
      <Button
        icon="share"
        label={t('export.action')}
        isLoading={isPending}
        onPress={submission.runAction}
      />
      <RestoreButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
