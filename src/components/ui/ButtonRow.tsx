import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { ButtonProps } from './Button';
import { Button } from './Button';

interface ButtonRowProps {
  buttons: readonly ButtonProps[];
  isCompact?: boolean;
}

/** Two buttons side by side, or stacked where their labels do not fit. */
export function ButtonRow({ buttons, isCompact }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} isCompact={isCompact} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
