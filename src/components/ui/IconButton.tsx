import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/tokens';
import { darkColors, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const isCountCapped = badgeCount > MAX_BADGE_COUNT;

  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
      {badgeCount > 0 && (
        <View style={[styles.badge, isCountCapped && styles.wideBadge]}>
          <AppText variant="caption" weight="bold" allowFontScaling={false} style={styles.count}>
            {isCountCapped ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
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
  },
  badge: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: darkColors.warning,
  },
  wideBadge: { right: -spacing.sm },
  count: { fontSize: 11, color: darkColors.background },
});
