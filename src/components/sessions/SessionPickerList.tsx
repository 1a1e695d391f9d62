import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHostListing } from '../../hooks/useHostListing';
import { useNow } from '../../hooks/useNow';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import type { RemoteSession, SessionTarget } from '../../types/session.types';
import { hasErrorCode } from '../../utils/appError';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListGroup, ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { RefreshableList } from '../ui/RefreshableList';
import { SectionTitle } from '../ui/Section';
import { HostHeading } from './HostHeading';
import { NewSessionField } from './NewSessionField';
import { NoSessions } from './NoSessions';
import { RemoteSessionMenu } from './RemoteSessionMenu';
import { RemoteSessionRow } from './RemoteSessionRow';

interface SessionPickerListProps {
  host: Host;
}

function buildRows(hostId: string, sessions: readonly RemoteSession[]) {
  return Object.values(groupBy(sessions, (session) => session.multiplexerKind)).flatMap((group) =>
    group.map((session, index) => ({
      session,
      target: { hostId, multiplexerKind: session.multiplexerKind, multiplexerName: session.name },
      groupSize: group.length,
      isFirst: index === 0,
      isLast: index === group.length - 1,
    })),
  );
}

export function SessionPickerList({ host }: SessionPickerListProps) {
  const { t } = useTranslation(['sessions', 'common']);
  const now = useNow();
  const openSession = useOpenSession();
  const menu = useSheetSubject<SessionTarget>();
  const hostListing = useHostListing(host);
  const { listing, error, refresh } = hostListing;
  const retryAction = {
    label: t('common:retry'),
    isLoading: refresh.isPending,
    onPress: refresh.runAction,
  };
  const multiplexer =
    listing?.multiplexers.find(({ kind }) => kind === host.multiplexer) ?? listing?.multiplexers[0];

  return (
    <>
      <RefreshableList
        data={buildRows(host.id, listing?.sessions ?? [])}
        keyExtractor={({ session }) => `${session.multiplexerKind}/${session.name}`}
        keyboardShouldPersistTaps="handled"
        refresh={refresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <HostHeading host={host} />
            {listing && error && (
              <ErrorNotice
                error={error}
                action={hasErrorCode(error, 'noNetwork') ? undefined : retryAction}
              />
            )}
            {listing && multiplexer && (
              <NewSessionField listing={listing} multiplexerKind={multiplexer.kind} />
            )}
          </View>
        }
        ListEmptyComponent={
          <View style={styles.groupEnd}>
            <NoSessions host={host} hostListing={hostListing} />
          </View>
        }
        ListFooterComponent={
          listing && (
            <ListGroup>
              <ListRow
                icon="chevrons-right"
                title={t('plainShell')}
                subtitle={t('plainShellHint')}
                hasChevron
                onPress={() => openSession({ hostId: host.id, multiplexerName: '' })}
              />
            </ListGroup>
          )
        }
        renderItem={({ item: { session, target, groupSize, isFirst, isLast } }) => (
          <View style={isLast && styles.groupEnd}>
            {isFirst && (
              <SectionTitle
                title={t('groupTitle', { multiplexer: session.multiplexerKind, count: groupSize })}
              />
            )}
            <ListGroupItem isFirst={isFirst} isLast={isLast}>
              <RemoteSessionRow
                hostId={host.id}
                session={session}
                now={now}
                onPress={() => openSession(target)}
                onLongPress={() => menu.onOpen(target)}
              />
            </ListGroupItem>
          </View>
        )}
      />
      {menu.subject && <RemoteSessionMenu {...menu} target={menu.subject} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  groupEnd: { paddingBottom: spacing.md },
});
