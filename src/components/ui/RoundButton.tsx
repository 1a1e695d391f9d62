import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  isPrimary = false,
  isLoading = false,
  isDisabled = false,
}: RoundButtonProps) {
  const colors = useColors();
  const contentColor = isPrimary ? 'onPrimaryFill' : 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isPrimary ? colors.primaryFill : colors.border }]}
    >
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        <Icon name={icon} size={20} color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
