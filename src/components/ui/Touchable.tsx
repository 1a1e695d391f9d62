import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A Pressable with the app's pressed and disabled looks, and a haptic on long-press. */
export function Touchable({ style, onPress, onLongPress, ...pressableProps }: TouchableProps) {
  const playHaptic = useHaptics();

  function handleLongPress(): void {
    playHaptic('longPress');
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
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
