import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { getTintedFill, radius } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { AppText } from '../ui/AppText';
import { PROTOCOL_TONES } from './hostAppearance';

interface HostAvatarProps {
  host: Host;
  size?: number;
}

function getMonogram(name: string): string {
  const [, firstLetter = '', secondLetter = ''] =
    /^(\S)\S*\s+(\S)/u.exec(name) ?? /^(\S)(\S)?/u.exec(name) ?? [];
  return (firstLetter + secondLetter).toUpperCase();
}

export function HostAvatar({ host, size = 44 }: HostAvatarProps) {
  const tone = PROTOCOL_TONES[host.protocol];
  const backgroundColor = getTintedFill(useColors()[tone]);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        weight="bold"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34 }}
      >
        {getMonogram(host.name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
