import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useHasWaitingRequest } from '../../hooks/useInboxStore';
import { useSessionStore } from '../../hooks/useSessionStore';
import { formatRelativeTime } from '../../i18n/formatters';
import { isSameTarget, toSessionTarget } from '../../services/sessions/sessionTarget';
import type { RemoteSession } from '../../types/session.types';
import { WaitingRequestPill } from '../inbox/WaitingRequestPill';
import type { ListRowProps } from '../ui/ListRow';
import { ListRow } from '../ui/ListRow';
import { SessionStatusPill } from './SessionStatusPill';
import { getSessionTone } from './sessionTone';

const WAITING_ROW_PROPS: Partial<ListRowProps> = {
  tone: 'warning',
  value: undefined,
  status: <WaitingRequestPill />,
};

interface RemoteSessionRowProps extends Partial<ListRowProps> {
  hostId: string;
  session: RemoteSession;
  now: Date;
}

export function describeRemoteSession(t: TFunction<'sessions'>, session: RemoteSession): string {
  const { multiplexerKind, currentCommand, directory, windowCount: count } = session;
  const countKey = multiplexerKind === 'tmux' ? 'windowCount' : 'tabCount';
  const countText = count === undefined ? undefined : t(countKey, { count });
  const detail = count === 1 ? (directory ?? countText) : (countText ?? directory);
  return [currentCommand ?? multiplexerKind, detail].filter(Boolean).join(' · ');
}

export function RemoteSessionRow({ hostId, session, now, ...rowProps }: RemoteSessionRowProps) {
  const { t, i18n } = useTranslation('sessions');
  const { name, lastActivityAt } = session;
  const target = toSessionTarget(hostId, session);
  const openSession = useSessionStore(({ sessions }) =>
    sessions.find((candidate) => isSameTarget(candidate, target) && candidate.state !== 'detached'),
  );
  const hasWaitingRequest = useHasWaitingRequest(target);

  return (
    <ListRow
      icon="terminal"
      tone={openSession && getSessionTone(openSession)}
      title={name}
      titleProps={{ isMono: true, weight: 'bold', numberOfLines: 1 }}
      subtitle={describeRemoteSession(t, session)}
      subtitleProps={{ numberOfLines: 1 }}
      value={
        !openSession && lastActivityAt ? formatRelativeTime(i18n, lastActivityAt, now) : undefined
      }
      status={openSession && <SessionStatusPill session={openSession} isLatencyHidden />}
      hasChevron={!openSession && !lastActivityAt && !hasWaitingRequest}
      {...(hasWaitingRequest && WAITING_ROW_PROPS)}
      {...rowProps}
    />
  );
}
