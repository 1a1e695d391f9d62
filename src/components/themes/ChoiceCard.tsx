import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useHaptics } from '../../hooks/useHaptics';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ChoiceCardProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  onLongPress?: () => void;
  /** A control of its own, over the bottom right corner. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One theme or font of a set from which exactly one is chosen. */
export function ChoiceCard({
  label,
  isSelected,
  onSelect,
  onLongPress,
  accessory,
  style,
  children,
}: ChoiceCardProps) {
  const colors = useColors();
  const playHaptic = useHaptics();

  return (
    <View style={style}>
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => {
          playHaptic('key');
          onSelect();
        }}
        onLongPress={onLongPress}
      >
        <Card isPadded={false}>{children}</Card>
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.primary }]}>
            <View style={[styles.check, { backgroundColor: colors.primaryFill }]}>
              <Icon name="check" size={13} color="onPrimaryFill" />
            </View>
          </View>
        )}
      </Touchable>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { alignItems: 'flex-end', borderWidth: 2, borderRadius: radius.card },
  check: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.sm,
    borderRadius: radius.pill,
  },
  accessory: { position: 'absolute', right: 0, bottom: 7 },
});
