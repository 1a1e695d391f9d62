import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useHaptics } from '../../hooks/useHaptics';
import type { ModifierState } from '../../services/terminal/modifiers';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;
const MAX_FONT_SCALE = 1.4;

interface KeyCapProps {
  legend?: string;
  icon?: IconName;
  label: string;
  /** Present for Ctrl and Alt. */
  modifierState?: ModifierState;
  canRepeat?: boolean;
  onPress: () => void;
}

export function KeyCap({ legend, icon, label, modifierState, canRepeat, onPress }: KeyCapProps) {
  const colors = useColors();
  const playHaptic = useHaptics();
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  const isActive = modifierState && modifierState !== 'off';
  const contentColor = isActive ? 'onPrimaryFill' : 'text';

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
      aria-checked={isActive}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        playHaptic('key');
        onPress();
      }}
      onLongPress={canRepeat ? () => setIsRepeating(true) : undefined}
      onPressOut={() => setIsRepeating(false)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.cap,
          { backgroundColor: colors[isActive ? 'primaryFill' : 'surfaceRaised'] },
        ]}
      >
        {icon ? (
          <Icon name={icon} color={contentColor} />
        ) : (
          <AppText
            isMono
            variant="footnote"
            color={contentColor}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {legend}
          </AppText>
        )}
        {modifierState === 'locked' && (
          <View style={[styles.lockIndicator, { backgroundColor: colors.onPrimaryFill }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cap: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 160,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.input,
  },
  lockIndicator: { position: 'absolute', bottom: 5, width: 18, height: 2, borderRadius: 1 },
});
