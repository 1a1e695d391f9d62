import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../../hooks/useHaptics';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import type { KeyFaceProps } from './KeyFace';
import { KeyFace } from './KeyFace';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;
/** The gap is inside the touch targets, so no tap lands between two keys. */
const KEY_GAP = 5;

export interface KeyCapProps extends KeyFaceProps {
  label: string;
  /** Of the touch target. */
  minWidth?: number;
  canRepeat?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function KeyCap({
  label,
  minWidth = MIN_TOUCH_SIZE + KEY_GAP,
  canRepeat,
  isDisabled,
  onPress,
  ...faceProps
}: KeyCapProps) {
  const { modifierState } = faceProps;
  const playHaptic = useHaptics();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    repeatPress();
    const timer = setInterval(repeatPress, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <Touchable
      role={modifierState ? 'switch' : 'button'}
      aria-label={label}
      aria-checked={modifierState && modifierState !== 'off'}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        playHaptic('key');
        onPress();
      }}
      onLongPress={canRepeat ? () => setIsRepeating(true) : undefined}
      onPressOut={() => setIsRepeating(false)}
      style={[styles.touchTarget, { minWidth }]}
    >
      <KeyFace {...faceProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: KEY_GAP / 2,
  },
});
