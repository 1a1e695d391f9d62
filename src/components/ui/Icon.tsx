import Feather from '@expo/vector-icons/Feather';
import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 18, color = 'text' }: IconProps) {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}
