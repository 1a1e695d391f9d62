import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../i18n/getErrorText';
import type { OpenSession } from '../../types/session.types';
import { ErrorDetails } from '../ui/ErrorDetails';
import { IconButton } from '../ui/IconButton';
import { Banner } from './Banner';

const VISIBLE_DURATION_MS = 10_000;

interface RouteBannerProps {
  session: OpenSession;
  hostName: string;
}

/** Says once that a live session uses the tunnel or fell back to SSH. The header keeps saying so. */
export function RouteBanner({ session, hostName }: RouteBannerProps) {
  const { t, i18n } = useTranslation(['terminal', 'common']);
  const { id, state, isViaTunnel, fallbackReason } = session;
  const [dismissedIds, dismissNotice] = useReducer(
    (ids: string[], newId: string) => [...ids, newId],
    [],
  );
  const cause = isViaTunnel ? 'tunnel' : fallbackReason?.code;
  const noticeId = state === 'live' && cause ? `${id}/${cause}` : undefined;
  const isVisible = noticeId !== undefined && !dismissedIds.includes(noticeId);
  useAnnouncement(state === 'live' ? t('banner.connected', { hostName }) : undefined);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const timer = setTimeout(() => dismissNotice(noticeId), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, noticeId]);

  if (!isVisible) {
    return null;
  }
  const closeButton = (
    <IconButton
      icon="x"
      size={18}
      color="textSecondary"
      label={t('common:close')}
      onPress={() => dismissNotice(noticeId)}
    />
  );
  if (isViaTunnel) {
    return (
      <Banner
        icon="cloud"
        tone="cyan"
        title={t('banner.viaTunnel')}
        message={t('banner.viaTunnelMessage', { hostName })}
        trailing={closeButton}
      />
    );
  }
  const { title: reason, message: errorMessage } = getErrorText(i18n, fallbackReason);
  return (
    <Banner
      icon="shuffle"
      tone="warning"
      title={t('banner.fallback')}
      message={t('banner.fallbackMessage', { reason, advice: errorMessage })}
      trailing={closeButton}
    >
      <ErrorDetails error={fallbackReason} isCentered />
    </Banner>
  );
}
