import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormProps } from '../../hooks/useHostForm';
import { FormTextField } from '../ui/FormTextField';
import { OptionsRow } from './OptionsRow';

export function MoshOptionsRow({ form: { control } }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { errors } = useFormState({ control });
  const isCustom = useWatch({ control, name: ['moshPortRange', 'moshServerPath'] }).some(Boolean);

  return (
    <OptionsRow
      icon="radio"
      tone="primary"
      title={t('mosh.title')}
      description={t('mosh.description')}
      value={t(isCustom ? 'mosh.custom' : 'mosh.default')}
      errorMessage={(errors.moshPortRange ?? errors.moshServerPath)?.message}
    >
      <FormTextField
        control={control}
        name="moshPortRange"
        label={t('mosh.portRange')}
        placeholder="60001-60999"
        isMono
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        control={control}
        name="moshServerPath"
        label={t('mosh.serverPath')}
        placeholder="mosh-server"
        isMono
        inputMode="url"
      />
    </OptionsRow>
  );
}
