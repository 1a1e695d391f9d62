import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from './IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
}

export function BackButton({ kind = 'back' }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-left' : 'x'}
      size={24}
      label={t(kind)}
      onPress={() => navigation.goBack()}
    />
  );
}
