import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { OpenSession } from '../../types/session.types';
import { Banner } from './Banner';

const CLOCK_INTERVAL_MS = 1_000;

interface ReconnectingBannerProps {
  session: OpenSession;
}

function formatLastContact(t: TFunction<'terminal'>, seconds: number): string {
  const hours = secondsToHours(seconds);
  const minutes = secondsToMinutes(seconds);
  if (hours > 0) {
    return t('banner.lastContactHours', { hours });
  }
  return minutes > 0
    ? t('banner.lastContactMinutes', { minutes })
    : t('banner.lastContactSeconds', { seconds: Math.max(1, seconds) });
}

export function ReconnectingBanner({ session }: ReconnectingBannerProps) {
  const { t } = useTranslation('terminal');
  const { sessionService } = useAppRuntime();
  const isOnline = useIsOnline();
  const now = useNow(CLOCK_INTERVAL_MS);
  const lastContact = formatLastContact(t, differenceInSeconds(now, session.lastSeenAt));

  return (
    <Banner
      icon="wifi-off"
      tone="warning"
      title={t('banner.reconnecting')}
      message={isOnline ? lastContact : `${t('banner.noNetwork')}\n${lastContact}`}
      inlineAction={{
        label: t('banner.retryNow'),
        onPress: () => sessionService.retrySession(session.id),
      }}
    />
  );
}
