import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';

/** The inset panel behind commands, fingerprints and hashes. */
export function CodeBox({ style, ...viewProps }: ViewProps) {
  const { inputBackground: backgroundColor, border: borderColor } = useColors();
  return <View style={[styles.box, { backgroundColor, borderColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, padding: spacing.md, borderWidth: 1, borderRadius: radius.input },
});
