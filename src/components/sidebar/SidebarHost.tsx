import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useListingRefresh } from '../../hooks/useListingRefresh';
import { useOpenHost } from '../../hooks/useOpenHost';
import { useSessionListingStore } from '../../hooks/useSessionListingStore';
import { useSessionStore } from '../../hooks/useSessionStore';
import { listSidebarTargets } from '../../services/sessions/listSidebarTargets';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { HostAvatar } from '../hosts/HostAvatar';
import { ProtocolBadge } from '../hosts/ProtocolBadge';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { SidebarSession } from './SidebarSession';

interface SidebarHostProps {
  host: Host;
  onLongPress: () => void;
}

export function SidebarHost({ host, onLongPress }: SidebarHostProps) {
  const { t } = useTranslation('sidebar');
  const openHost = useOpenHost();
  const listing = useSessionListingStore((state) => state.listingsByHostId.get(host.id));
  const openSessions = useSessionStore(
    useShallow(({ sessions }) => sessions.filter(({ hostId }) => hostId === host.id)),
  );
  const { targets, omittedCount } = listSidebarTargets(listing, openSessions);

  useListingRefresh(
    host.id,
    openSessions.some(({ state, multiplexerKind }) => state === 'live' && multiplexerKind),
  );

  return (
    <View style={styles.group}>
      <Touchable onPress={() => openHost(host)} onLongPress={onLongPress} style={styles.row}>
        <HostAvatar host={host} size={32} />
        <AppText weight="semibold" numberOfLines={1} style={styles.name}>
          {host.name}
        </AppText>
        <ProtocolBadge protocol={host.protocol} />
      </Touchable>
      {targets.length > 0 && (
        <View role="tablist" aria-label={host.name}>
          {targets.map((target) => (
            <SidebarSession
              key={[target.multiplexerKind, target.multiplexerName].join('/')}
              target={target}
            />
          ))}
        </View>
      )}
      {omittedCount > 0 && (
        <Touchable onPress={() => openHost(host)} style={[styles.row, styles.moreRow]}>
          <AppText variant="footnote" color="primary">
            {t('moreSessions', { count: omittedCount })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: 6 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  name: { flex: 1 },
  moreRow: { paddingLeft: 35 },
});
