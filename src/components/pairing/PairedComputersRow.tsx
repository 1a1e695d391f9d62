import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePairingStore } from '../../hooks/usePairingStore';
import { ListRow } from '../ui/ListRow';

export function PairedComputersRow() {
  const { t, i18n } = useTranslation('pairing');
  const navigation = useAppNavigation();
  const pairedCount = usePairingStore(
    ({ pairings }) => pairings.filter(({ state }) => state === 'active').length,
  );

  return (
    <ListRow
      icon="monitor"
      tone="cyan"
      title={t('computers.title')}
      value={pairedCount > 0 ? pairedCount.toLocaleString(i18n.language) : undefined}
      hasChevron
      onPress={() => navigation.navigate('PairedComputers')}
    />
  );
}
