import { Image } from 'expo-image';
import iconImage from '../../../assets/icon.png';

interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps) {
  return (
    <Image
      source={iconImage}
      accessibilityLabel="Holdfast"
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
