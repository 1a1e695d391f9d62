import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface MenuTileProps {
  label: string;
  icon: IconName;
  badge?: string;
  onPressIn?: () => void;
  onPress: () => void;
}

/** A cell of the terminal menu's grid, which has three columns, or two with large text. */
export function MenuTile({ label, icon, badge, onPressIn, onPress }: MenuTileProps) {
  const { surfaceRaised: backgroundColor } = useColors();
  const flexBasis = useIsLargeText() ? '45%' : '30%';

  return (
    <Touchable
      onPressIn={onPressIn}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor }]}
    >
      <Icon name={icon} size={22} color="primary" />
      <AppText variant="footnote" weight="medium" align="center">
        {label}
      </AppText>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Badge label={badge} tone="violet" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    padding: spacing.sm,
    borderRadius: radius.button,
  },
  badge: { position: 'absolute', top: 4, right: 4 },
});
