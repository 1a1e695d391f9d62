import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { useHaptics } from '../../hooks/useHaptics';
import { applyOpacity, MOTION_DURATION_MS, radius } from '../../theme/tokens';
import type { ListRowProps } from './ListRow';
import { ListRow } from './ListRow';

const MAX_THUMB_OFFSET = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch: its whole area toggles, and a screen reader stops on it once. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const playHaptic = useHaptics();
  const trackColor = isOn ? colors.primaryFill : applyOpacity(colors.textTertiary, 0.4);
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? MAX_THUMB_OFFSET : 0, { duration: MOTION_DURATION_MS });
    return { transform: [{ translateX }] };
  });

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playHaptic('key');
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onPrimaryFill }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 2, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
