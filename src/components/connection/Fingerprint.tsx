import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface FingerprintProps {
  label: string;
  fingerprint: string;
  color?: ColorName;
}

export function Fingerprint({ label, fingerprint, color }: FingerprintProps) {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textTertiary">
        {label}
      </AppText>
      <AppText isMono selectable variant="footnote" color={color}>
        {fingerprint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingVertical: 2 },
});
