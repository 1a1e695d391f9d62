import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HostListing } from '../../hooks/useHostListing';
import type { Host } from '../../types/host.types';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/Skeleton';

interface NoSessionsProps {
  host: Host;
  hostListing: HostListing;
}

/** What the picker shows while it has no session to list. */
export function NoSessions({ host, hostListing }: NoSessionsProps) {
  const { t } = useTranslation(['sessions', 'hosts', 'help']);
  const navigation = useAppNavigation();
  const { listing, error, refresh, defaultSession } = hostListing;

  if (!listing) {
    const editHost = () => navigation.navigate('HostEditor', { hostId: host.id });
    return error ? (
      <ErrorState
        error={error}
        onRetry={refresh.runAction}
        secondaryAction={{ label: t('hosts:editor.editTitle'), onPress: editHost }}
      />
    ) : (
      <SkeletonRows />
    );
  }
  if (listing.multiplexers.length === 0) {
    return (
      <EmptyState
        icon="layers"
        title={t('noMultiplexerTitle')}
        message={t('noMultiplexerMessage', { name: host.name })}
        action={{
          label: t('help:readGuide'),
          icon: 'book-open',
          onPress: () => navigation.navigate('Guide', { guideId: 'multiplexers' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="terminal"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        label: t('startSession'),
        isLoading: defaultSession.isPending,
        onPress: defaultSession.runAction,
      }}
    />
  );
}
