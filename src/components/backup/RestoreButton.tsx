import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../ui/Button';

export function RestoreButton() {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="plain"
      label={t('restore.open')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
