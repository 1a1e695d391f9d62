import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListRow } from '../ui/ListRow';

const HEALTH_CHECK_INTERVAL_MS = 10_000;
const STATUS_TONES = { pending: 'textSecondary', success: 'success', error: 'danger' } as const;

interface CurrentRelayRowProps {
  relayUrl: string;
}

export function CurrentRelayRow({ relayUrl }: CurrentRelayRowProps) {
  const { t } = useTranslation(['privacy', 'errors']);
  const { relayService } = useAppRuntime();
  const isOnline = useIsOnline();
  const { status } = useQuery({
    queryKey: ['relayHealth', relayUrl, isOnline],
    queryFn: relayService.fetchHealth,
    refetchInterval: HEALTH_CHECK_INTERVAL_MS,
  });
  const tone = isOnline ? STATUS_TONES[status] : 'warning';

  return (
    <ListRow
      icon="cloud"
      tone={tone}
      isLoading={status === 'pending'}
      title={relayUrl}
      titleProps={{ isMono: true }}
      subtitle={isOnline ? t(`relay.health.${status}`) : t('errors:noNetwork.title')}
      subtitleProps={{ color: tone }}
    />
  );
}
