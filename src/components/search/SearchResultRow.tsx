import { useTranslation } from 'react-i18next';
import type { SearchEntry } from '../../services/search/searchIndex';
import { listSessionDetails } from '../../services/search/searchIndex';
import { foldText } from '../../services/search/searchText';
import type { Host } from '../../types/host.types';
import type { RemoteSession } from '../../types/session.types';
import { formatHostAddress, PROTOCOL_TONES } from '../hosts/hostAppearance';
import { describeRemoteSession, RemoteSessionRow } from '../sessions/RemoteSessionRow';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { getSessionTone } from '../sessions/sessionTone';
import { ListRow } from '../ui/ListRow';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  entry: SearchEntry;
  host: Host;
  terms: readonly string[];
  now: Date;
  onPress: () => void;
}

/** Returns `description`, unless only another detail shows why the session matches. */
function selectSubtitle(session: RemoteSession, description: string, terms: readonly string[]) {
  const detailTerms = terms.filter((term) => !foldText(session.name).includes(term));
  const matchingDetail = [description, ...listSessionDetails(session)].find((detail) =>
    detailTerms.some((term) => foldText(detail).includes(term)),
  );
  return matchingDetail ?? description;
}

export function SearchResultRow({ entry, host, terms, now, onPress }: SearchResultRowProps) {
  const { t } = useTranslation('sessions');
  const highlightText = (text: string) => <HighlightedText text={text} terms={terms} />;

  switch (entry.kind) {
    case 'listedSession':
      return (
        <RemoteSessionRow
          hostId={host.id}
          session={entry.session}
          now={now}
          title={highlightText(entry.session.name)}
          subtitle={highlightText(
            selectSubtitle(entry.session, describeRemoteSession(t, entry.session), terms),
          )}
          onPress={onPress}
        />
      );
    case 'unlistedSession':
      return (
        <ListRow
          icon="terminal"
          tone={getSessionTone(entry.session)}
          title={highlightText(entry.session.title)}
          titleProps={{ isMono: true, weight: 'bold', numberOfLines: 1 }}
          subtitle={entry.session.multiplexerKind ?? t('plainShell')}
          status={<SessionStatusPill session={entry.session} isLatencyHidden />}
          onPress={onPress}
        />
      );
    case 'host':
      return (
        <ListRow
          icon="server"
          tone={PROTOCOL_TONES[host.protocol]}
          title={highlightText(host.name)}
          titleProps={{ weight: 'semibold', numberOfLines: 1 }}
          subtitle={highlightText(formatHostAddress(host))}
          subtitleProps={{ isMono: true, variant: 'caption', numberOfLines: 1 }}
          hasChevron
          onPress={onPress}
        />
      );
  }
}
