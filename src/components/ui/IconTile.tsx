import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { getTintedFill } from '../../theme/tokens';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  isLoading?: boolean;
}

export function IconTile({
  icon,
  tone = 'textSecondary',
  size = 32,
  isRound = false,
  isLoading = false,
}: IconTileProps) {
  const backgroundColor = getTintedFill(useColors()[tone]);
  const borderRadius = size * (isRound ? 0.5 : 0.28);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      {isLoading ? (
        <Spinner color={tone} />
      ) : (
        <Icon name={icon} color={tone} size={Math.round(size * 0.36) + 5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
