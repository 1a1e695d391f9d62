import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The navigation bar has a fixed height. */
const MAX_FONT_SCALE = 1.3;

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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
