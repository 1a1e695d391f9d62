import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { parsePort } from '../../services/hosts/parsePort';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';

interface PortFieldProps {
  onOpen: (port: number) => void;
}

export function PortField({ onOpen }: PortFieldProps) {
  const { t } = useTranslation(['preview', 'hosts']);
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitPort(): void {
    const port = parsePort(text.trim());
    setIsInvalid(port === undefined);
    if (port !== undefined) {
      onOpen(port);
    }
  }

  return (
    <View style={styles.container}>
      <View style={isLargeText ? styles.container : styles.row}>
        <TextField
          label={t('ports.field')}
          placeholder={t('ports.field')}
          isInvalid={isInvalid}
          isLabelHidden
          isMono
          icon="hash"
          inputMode="numeric"
          returnKeyType="go"
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setIsInvalid(false);
          }}
          onSubmitEditing={submitPort}
          containerStyle={styles.field}
        />
        <Button isCompact label={t('ports.open')} onPress={submitPort} />
      </View>
      {isInvalid && <FieldError message={t('hosts:validation.port')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
