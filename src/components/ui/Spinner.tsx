import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/tokens';

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = 'primary' }: SpinnerProps) {
  const { t } = useTranslation();
  return <ActivityIndicator color={useColors()[color]} aria-label={t('loading')} />;
}
