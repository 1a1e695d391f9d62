import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHasSavedPassword } from '../../hooks/useCredentials';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { HostFormProps } from '../../hooks/useHostForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FormTextField } from '../ui/FormTextField';

export function PasswordFields({ form }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { hostService } = useAppRuntime();
  const hostId = form.getValues('id');
  const hasSavedPassword = useHasSavedPassword(hostId);
  const confirmation = useDisclosure();
  const removal = useAction(() => hostService.removePassword(hostId));

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="password"
        label={t('editor.password')}
        hint={t(hasSavedPassword ? 'editor.passwordSavedHint' : 'editor.passwordEmptyHint')}
        placeholder={hasSavedPassword ? '••••••••' : undefined}
        isSecret
        autoComplete="current-password"
        returnKeyType="done"
      />
      {hasSavedPassword && (
        <Button
          variant="danger"
          isCompact
          label={t('editor.forgetPassword')}
          onPress={confirmation.onOpen}
        />
      )}
      <ConfirmSheet
        {...confirmation}
        title={t('editor.forgetPasswordTitle')}
        message={t('editor.forgetPasswordMessage')}
        confirmLabel={t('editor.forgetPassword')}
        onConfirm={removal.runAction}
      />
    </Card>
  );
}
