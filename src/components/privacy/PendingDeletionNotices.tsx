import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useRelayStore } from '../../hooks/useRelayStore';
import { Notice } from '../ui/Notice';

export function PendingDeletionNotices() {
  const { t } = useTranslation('privacy');
  const relayUrls = useRelayStore((state) => state.pendingDeletionUrls);

  return uniq(relayUrls).map((relayUrl) => (
    <Notice
      key={relayUrl}
      icon="clock"
      title={t('deletion.pendingTitle')}
      message={t('deletion.pendingMessage', { relayUrl })}
    />
  ));
}
