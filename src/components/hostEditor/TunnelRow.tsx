import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormProps } from '../../hooks/useHostForm';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { OptionsRow } from './OptionsRow';

export function TunnelRow({ form }: HostFormProps) {
  const { t } = useTranslation(['hosts', 'common']);
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: isEnabled, onChange } = useController({ control, name: 'isTunnelEnabled' }).field;
  const firstError = errors.tunnelHostname ?? errors.tunnelClientId ?? errors.tunnelSecret;

  return (
    <OptionsRow
      icon="cloud"
      tone="cyan"
      title={t('tunnel.title')}
      description={t('tunnel.description')}
      value={t(isEnabled ? 'common:on' : 'common:off')}
      errorMessage={isEnabled ? firstError?.message : undefined}
    >
      <ListGroup>
        <SwitchRow
          icon="cloud"
          tone="cyan"
          title={t('tunnel.enable')}
          subtitle={t('tunnel.enableHint')}
          isOn={isEnabled}
          onChange={onChange}
        />
      </ListGroup>
      {isEnabled && (
        <>
          <FormTextField
            control={control}
            name="tunnelHostname"
            label={t('tunnel.hostname')}
            placeholder="ssh.example.com"
            isMono
            inputMode="url"
          />
          <FormTextField
            control={control}
            name="tunnelClientId"
            label={t('tunnel.clientId')}
            isMono
          />
          <FormTextField
            control={control}
            name="tunnelSecret"
            label={t('tunnel.clientSecret')}
            hint={form.getValues('tunnelSecretRef') ? t('tunnel.secretSavedHint') : undefined}
            isMono
            isSecret
          />
        </>
      )}
    </OptionsRow>
  );
}
