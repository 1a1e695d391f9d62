import { useTranslation } from 'react-i18next';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useHost } from '../../hooks/useHostStore';
import type { Host } from '../../types/host.types';
import type { OpenSession } from '../../types/session.types';
import { formatHostAddress } from '../hosts/hostAppearance';
import { Banner } from './Banner';
import { DetachedBanner } from './DetachedBanner';
import { FailedBanner } from './FailedBanner';
import { ReconnectingBanner } from './ReconnectingBanner';
import { RouteBanner } from './RouteBanner';

/** A connection that is ready sooner shows no banner. */
const CONNECTING_DELAY_MS = 250;

interface SessionBannerProps {
  session: OpenSession;
}

export function SessionBanner({ session }: SessionBannerProps) {
  const host = useHost(session.hostId);
  const { state } = session;

  return (
    host && (
      <>
        {state === 'connecting' && <ConnectingBanner host={host} />}
        {state === 'reconnecting' && <ReconnectingBanner session={session} />}
        {state === 'failed' && <FailedBanner session={session} />}
        {state === 'detached' && <DetachedBanner session={session} hostName={host.name} />}
        <RouteBanner session={session} hostName={host.name} />
      </>
    )
  );
}

function ConnectingBanner({ host }: { host: Host }) {
  const { t } = useTranslation('terminal');
  const isVisible = useHasElapsed(CONNECTING_DELAY_MS);

  return (
    isVisible && (
      <Banner
        icon="loader"
        tone="primary"
        isLoading
        title={t('banner.connecting', { hostName: host.name })}
        message={formatHostAddress(host)}
      />
    )
  );
}
