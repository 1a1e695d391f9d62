import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useCredentialStore } from '../../hooks/useCredentialStore';
import type { HostFormProps } from '../../hooks/useHostForm';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';

export function PasswordFields({ form }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { hostService } = useAppRuntime();
  const hostId = form.getValues('id');
  const hasSavedPassword = useCredentialStore(({ credentials }) =>
    credentials.some(
      (credential) => credential.hostId === hostId && credential.kind === 'password',
    ),
  );
  const removal = useAction(() => hostService.forgetPassword(hostId));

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
          onPress={removal.runAction}
        />
      )}
    </Card>
  );
}
