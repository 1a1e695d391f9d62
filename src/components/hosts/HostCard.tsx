import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../../hooks/useSessionStore';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { formatRelativeTime } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';
import { formatHostAddress } from './hostAppearance';
import { HostAvatar } from './HostAvatar';
import { ProtocolBadge } from './ProtocolBadge';

interface HostCardProps {
  host: Host;
  now: Date;
  onPress: () => void;
  onLongPress: () => void;
}

export function HostCard({ host, now, onPress, onLongPress }: HostCardProps) {
  const { t, i18n } = useTranslation('hosts');
  const isLargeText = useIsLargeText();
  const lineStyle = [styles.line, isLargeText && styles.wrappingLine];
  const liveCount = useSessionStore(
    ({ sessions }) =>
      sessions.filter(({ hostId, state }) => hostId === host.id && state === 'live').length,
  );

  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.touchable}>
      <Card style={styles.card}>
        {!isLargeText && <HostAvatar host={host} />}
        <View style={styles.lines}>
          <View style={lineStyle}>
            <View style={styles.nameAndBadge}>
              <AppText variant="headline" numberOfLines={3} style={styles.name}>
                {host.name}
              </AppText>
              <ProtocolBadge protocol={host.protocol} />
            </View>
            {liveCount > 0 && (
              <StatusPill tone="success" label={t('liveCount', { count: liveCount })} />
            )}
          </View>
          <View style={lineStyle}>
            <AppText
              isMono
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.address}
            >
              {formatHostAddress(host)}
            </AppText>
            <AppText variant="caption" color="textTertiary" style={styles.time}>
              {host.lastConnectedAt
                ? formatRelativeTime(i18n, host.lastConnectedAt, now)
                : t('neverConnected')}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { marginBottom: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrappingLine: { flexWrap: 'wrap' },
  nameAndBadge: {
    flexShrink: 1,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  address: { flexShrink: 1 },
});
