import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormProps } from '../../hooks/useHostForm';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { KeyFields } from './KeyFields';
import { PasswordFields } from './PasswordFields';

const AUTH_METHODS = ['key', 'password'] as const;

export function SignInFields({ form }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { value, onChange } = useController({ control: form.control, name: 'authMethod' }).field;

  return (
    <Section title={t('editor.signInWith')}>
      <SegmentedControl
        label={t('editor.signInWith')}
        options={AUTH_METHODS.map((method) => ({ value: method, label: t(`editor.${method}`) }))}
        value={value}
        onChange={onChange}
      />
      {value === 'key' ? <KeyFields form={form} /> : <PasswordFields form={form} />}
    </Section>
  );
}
