import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConnectionStore } from '../../hooks/useConnectionStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { formatHostAddress } from '../hosts/hostAppearance';
import { HostAvatar } from '../hosts/HostAvatar';
import { ProtocolBadge } from '../hosts/ProtocolBadge';
import { AppText } from '../ui/AppText';
import { StatusPill } from '../ui/StatusPill';

interface HostHeadingProps {
  host: Host;
}

export function HostHeading({ host }: HostHeadingProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.heading}>
      {!isLargeText && <HostAvatar host={host} size={56} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.name}>
              {host.name}
            </AppText>
            <ProtocolBadge protocol={host.protocol} />
          </View>
          <AppText isMono variant="caption" color="textSecondary" numberOfLines={1}>
            {formatHostAddress(host)}
          </AppText>
        </View>
        <HostStatusPill host={host} />
      </View>
    </View>
  );
}

function HostStatusPill({ host }: HostHeadingProps) {
  const { t } = useTranslation('sessions');
  const isOnline = useIsOnline();
  const status = useConnectionStore((state) => state.statusByHostId.get(host.id));

  if (!isOnline) {
    return <StatusPill tone="warning" label={t('offline')} />;
  }
  if (status?.state !== 'connected') {
    return status && <StatusPill tone="primary" label={t('state.connecting')} />;
  }
  const { roundTripMs, route } = status;
  const label =
    roundTripMs === undefined
      ? t('connected')
      : t('latency', { milliseconds: Math.ceil(roundTripMs) });
  return (
    <StatusPill tone="success" label={label} icon={route === 'tunnel' ? 'cloud' : undefined} />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
