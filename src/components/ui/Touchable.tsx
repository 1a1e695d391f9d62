import { useTranslation } from 'react-i18next';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Has the pressed and disabled styles. A long-press gets a haptic and an accessibility action. */
export function Touchable({ style, onPress, onLongPress, ...pressableProps }: TouchableProps) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();

  function handleLongPress(): void {
    playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('moreActions') }]}
      onAccessibilityAction={onLongPress && handleLongPress}
      {...pressableProps}
      onPress={() => onPress?.()}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
