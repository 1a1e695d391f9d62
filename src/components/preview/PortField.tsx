import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parsePort } from '../../services/hosts/hostForm';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface PortFieldProps {
  onOpen: (port: number) => void;
}

export function PortField({ onOpen }: PortFieldProps) {
  const { t } = useTranslation(['preview', 'hosts']);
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
    <View style={styles.row}>
      <TextField
        label={t('ports.field')}
        placeholder={t('ports.field')}
        errorMessage={isInvalid ? t('hosts:validation.port') : undefined}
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
