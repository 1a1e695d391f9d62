import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../hooks/useSessionStore';
import type { OpenSession } from '../../types/session.types';
import { StatusPill } from '../ui/StatusPill';
import { getSessionTone } from './sessionTone';

interface SessionStatusPillProps {
  session: OpenSession;
  isLatencyHidden?: boolean;
}

export function SessionStatusPill({ session, isLatencyHidden = false }: SessionStatusPillProps) {
  const { t } = useTranslation('sessions');
  const { id, state, detachReason } = session;
  const roundTripMs = useSessionStore(({ roundTripMsBySessionId }) =>
    isLatencyHidden ? undefined : roundTripMsBySessionId.get(id),
  );
  const label =
    state === 'live' && roundTripMs !== undefined
      ? t('liveWithLatency', { milliseconds: Math.ceil(roundTripMs) })
      : t(`state.${detachReason === 'ended' ? 'ended' : state}`);

  return <StatusPill label={label} tone={getSessionTone(session)} />;
}
