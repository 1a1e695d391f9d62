import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxStore } from '../../hooks/useInboxStore';
import { usePairingStore } from '../../hooks/usePairingStore';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';

export type InboxTab = 'waiting' | 'history';

interface EmptyInboxProps {
  tab: InboxTab;
}

export function EmptyInbox({ tab }: EmptyInboxProps) {
  const { t } = useTranslation(['inbox', 'pairing']);
  const navigation = useAppNavigation();
  const hasPairings = usePairingStore(({ pairings }) => pairings.length > 0);
  const syncStatus = useInboxStore(({ syncState }) => syncState.status);

  if (!hasPairings) {
    return (
      <EmptyState
        icon="inbox"
        title={t('empty.unpairedTitle')}
        message={t('empty.unpairedMessage')}
        action={{
          label: t('pairing:title'),
          icon: 'link',
          onPress: () => navigation.navigate('PairComputer'),
        }}
      />
    );
  }
  if (syncStatus === 'loading') {
    return <SkeletonRows rowCount={2} />;
  }
  const isUpToDate = tab === 'waiting' && syncStatus === 'synced';
  return (
    <EmptyState
      icon={isUpToDate ? 'check' : 'inbox'}
      tone={isUpToDate ? 'success' : 'textSecondary'}
      title={t(`empty.${tab}Title`)}
      message={t(`empty.${tab}Message`)}
    />
  );
}
