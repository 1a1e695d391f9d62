import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HostFormProps } from '../../hooks/useHostForm';
import { multiplexerKindSchema } from '../../types/host.types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const PROTOCOL_OPTIONS = [
  { value: 'mosh', label: 'Mosh' },
  { value: 'et', label: 'Eternal' },
  { value: 'ssh', label: 'SSH' },
] as const;

export function ConnectionFields({ form: { control } }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { value: protocol, onChange: setProtocol } = useController({
    control,
    name: 'protocol',
  }).field;
  const { value: multiplexer, onChange: setMultiplexer } = useController({
    control,
    name: 'multiplexer',
  }).field;
  const multiplexerOptions = [
    { value: 'auto', label: t('editor.multiplexerAuto') },
    ...multiplexerKindSchema.options.map((kind) => ({ value: kind, label: kind })),
    { value: 'none', label: t('editor.multiplexerNone') },
  ];

  return (
    <Section title={t('editor.connection')}>
      <Card>
        <SegmentedControl
          label={t('editor.protocol')}
          options={PROTOCOL_OPTIONS}
          value={protocol}
          onChange={setProtocol}
        />
        <AppText variant="footnote" color="textSecondary">
          {t(`editor.protocolHint.${protocol}`)}
        </AppText>
        {protocol === 'et' && (
          <FormTextField
            control={control}
            name="etPort"
            label={t('editor.etPort')}
            isMono
            inputMode="numeric"
          />
        )}
        <SegmentedControl
          label={t('editor.multiplexer')}
          options={multiplexerOptions}
          value={multiplexer}
          onChange={setMultiplexer}
        />
      </Card>
    </Section>
  );
}
