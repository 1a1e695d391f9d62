import { StyleSheet } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({ label, onPress, isPrimary = false, isDisabled }: HeaderButtonProps) {
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText
        color={isPrimary ? 'primary' : 'textSecondary'}
        weight={isPrimary ? 'semibold' : 'regular'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
});
