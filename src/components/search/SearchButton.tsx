import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHostStore } from '../../hooks/useHostStore';
import { IconButton } from '../ui/IconButton';

export function SearchButton() {
  const { t } = useTranslation('search');
  const { searchService } = useAppRuntime();
  const hasHosts = useHostStore((state) => state.hosts.length > 0);

  return (
    hasHosts && <IconButton icon="search" label={t('title')} onPress={searchService.openSearch} />
  );
}
