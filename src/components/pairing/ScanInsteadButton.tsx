import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';

interface ScanInsteadButtonProps {
  isDisabled?: boolean;
}

export function ScanInsteadButton({ isDisabled }: ScanInsteadButtonProps) {
  const { t } = useTranslation('pairing');
  const navigation = useAppNavigation();

  return (
    <Button
      variant="plain"
      icon="maximize"
      label={t('scanInstead')}
      isDisabled={isDisabled}
      onPress={() => navigation.replace('ScanPairingCode')}
    />
  );
}
