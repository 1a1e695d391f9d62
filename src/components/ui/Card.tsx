import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { applyOpacity, radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  borderTone?: Tone;
}

export function Card({ isPadded = true, borderTone, style, ...viewProps }: CardProps) {
  const colors = useColors();
  const borderColor = borderTone ? applyOpacity(colors[borderTone], 0.5) : colors.border;

  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.card, gap: spacing.md },
});
