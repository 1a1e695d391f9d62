import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        { backgroundColor: colors.inputBackground, borderColor: colors.border },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText && styles.third,
              options.length === 2 && styles.half,
            ]}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.button },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  third: { minWidth: '30%' },
  half: { minWidth: '50%' },
  fill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button - 3,
  },
  label: { fontSize: 14 },
});
