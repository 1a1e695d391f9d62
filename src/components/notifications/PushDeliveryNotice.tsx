import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNotificationStore } from '../../hooks/useNotificationStore';
import { useRelayStore } from '../../hooks/useRelayStore';
import { Notice } from '../ui/Notice';

/** Says why a push cannot wake this iPhone. Android long-polls, and needs no push. */
export function PushDeliveryNotice() {
  const { t } = useTranslation('notifications');
  const { relayService, adapters } = useAppRuntime();
  const relayDeviceId = useRelayStore((state) => state.relayDeviceId);
  const hasTokenError = useNotificationStore((state) => state.hasTokenError);
  const { data: health } = useQuery({
    queryKey: ['relayHealth', relayDeviceId],
    queryFn: relayService.fetchHealth,
    enabled: adapters.device.operatingSystem === 'ios' && relayDeviceId !== undefined,
  });

  if (health?.hasPushGateway === false) {
    return (
      <Notice icon="cloud-off" title={t('noGateway.title')} message={t('noGateway.message')} />
    );
  }
  return (
    hasTokenError && (
      <Notice icon="cloud-off" title={t('noToken.title')} message={t('noToken.message')} />
    )
  );
}
