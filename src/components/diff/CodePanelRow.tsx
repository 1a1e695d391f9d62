import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';

interface CodePanelRowProps {
  isFirst?: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of the inset panel behind code, for use in a virtualized list. */
export function CodePanelRow({ isFirst = false, isLast, children }: CodePanelRowProps) {
  const { inputBackground: backgroundColor, border: borderColor } = useColors();

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor, borderColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
