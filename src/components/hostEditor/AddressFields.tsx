import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HostFormProps } from '../../hooks/useHostForm';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { parseSshDestination } from '../../services/hosts/parseSshDestination';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { FormTextField } from '../ui/FormTextField';

const DESTINATION_FIELDS = ['hostname', 'port', 'username'] as const;

type DestinationField = (typeof DESTINATION_FIELDS)[number];

export function AddressFields({ form }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const isStacked = useIsLargeText();

  function setField(field: DestinationField, value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function fillFromDestination(text: string): void {
    const destination = parseSshDestination(text) ?? { hostname: text };
    for (const field of DESTINATION_FIELDS) {
      setField(field, destination[field] ?? form.getValues(field));
    }
  }

  /** Typed text is split only when the field loses focus, so that it does not move mid-word. */
  function changeHostname(text: string): void {
    const isPaste = Math.abs(text.length - form.getValues('hostname').length) > 1;
    if (isPaste) {
      fillFromDestination(text);
    } else {
      setField('hostname', text);
    }
  }

  function getNextFieldProps(nextField: DestinationField) {
    const onSubmitEditing = () => form.setFocus(nextField);
    return { control, returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing } as const;
  }

  return (
    <Card>
      <FormTextField
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        autoCapitalize="sentences"
        {...getNextFieldProps('hostname')}
      />
      <View style={styles.address}>
        <View style={[styles.fields, !isStacked && styles.row]}>
          <FormTextField
            name="hostname"
            label={t('editor.hostname')}
            placeholder="studio.local"
            isMono
            inputMode="url"
            errorMessage={undefined}
            containerStyle={!isStacked && styles.hostname}
            onChangeText={changeHostname}
            onBlur={() => fillFromDestination(form.getValues('hostname'))}
            {...getNextFieldProps('port')}
          />
          <FormTextField
            name="port"
            label={t('editor.port')}
            isMono
            inputMode="numeric"
            selectTextOnFocus
            errorMessage={undefined}
            containerStyle={!isStacked && styles.port}
            {...getNextFieldProps('username')}
          />
        </View>
        {errors.hostname?.message && <FieldError message={errors.hostname.message} />}
        {errors.port?.message && (
          <View style={!isStacked && styles.portError}>
            <FieldError message={errors.port.message} />
          </View>
        )}
        {!errors.hostname && !errors.port && (
          <AppText variant="caption" color="textTertiary">
            {t('editor.hostnameHint')}
          </AppText>
        )}
      </View>
      <FormTextField
        control={control}
        name="username"
        label={t('editor.username')}
        isMono
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { gap: 6 },
  fields: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  hostname: { flex: 7 },
  port: { flex: 3 },
  portError: { alignItems: 'flex-end' },
});
