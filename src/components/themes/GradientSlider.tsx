import { clamp } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const THUMB_SIZE = 26;
/** Lets a vertical drag that starts on the slider scroll the screen. */
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** After 0 and 1/6. Sixths are the corners of the hue circle, between which RGB is linear. */
const LATER_GRADIENT_STOPS = [2 / 6, 3 / 6, 4 / 6, 5 / 6, 1];

interface GradientSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  getColor: (value: number) => string;
  onChange: (value: number) => void;
}

export function GradientSlider({ label, value, getColor, onChange }: GradientSliderProps) {
  const colors = useColors();
  const [maxThumbOffset, setMaxThumbOffset] = useState(1);
  const changeValue = (newValue: number) => onChange(clamp(newValue, 0, 1));
  const moveThumb = ({ x }: { x: number }) => changeValue((x - THUMB_SIZE / 2) / maxThumbOffset);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(moveThumb),
    Gesture.Tap().runOnJS(true).onEnd(moveThumb),
  );
  const thumbStyle = {
    left: value * maxThumbOffset,
    backgroundColor: getColor(value),
    borderColor: colors.onPrimaryFill,
    boxShadow: `0 1px 4px ${applyOpacity(colors.scrim, 0.5)}`,
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          changeValue(value + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
        }
        onLayout={({ nativeEvent }) => setMaxThumbOffset(nativeEvent.layout.width - THUMB_SIZE)}
        style={styles.slider}
      >
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <View style={styles.trackArea}>
          <LinearGradient
            colors={[getColor(0), getColor(1 / 6), ...LATER_GRADIENT_STOPS.map(getColor)]}
            start={[0, 0]}
            end={[1, 0]}
            style={styles.track}
          />
          <View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: MIN_TOUCH_SIZE, gap: 2 },
  trackArea: { height: THUMB_SIZE, justifyContent: 'center' },
  track: { height: 14, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
