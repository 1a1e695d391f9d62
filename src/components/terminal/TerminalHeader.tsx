import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHost } from '../../hooks/useHostStore';
import { useIsLargeText, useIsTabletWindow } from '../../hooks/useWindowLayout';
import { pickSessionTarget } from '../../services/sessions/sessionTarget';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { SessionStatusPill } from '../sessions/SessionStatusPill';
import { SidebarToggle } from '../sidebar/SidebarToggle';
import { AppText } from '../ui/AppText';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';

/** Larger text would leave the terminal too few rows. */
const TEXT_LIMITS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

interface TerminalHeaderProps {
  session: OpenSession;
  onOpenMenu: () => void;
  /** Fills the space between the title and the status. */
  children?: ReactNode;
}

export function TerminalHeader({ session, onOpenMenu, children }: TerminalHeaderProps) {
  const { t } = useTranslation(['terminal', 'chat']);
  const navigation = useAppNavigation();
  const host = useHost(session.hostId);
  const isTablet = useIsTabletWindow();
  const isLargeText = useIsLargeText();
  const route = session.isViaTunnel ? t('viaTunnel') : (session.activeProtocol ?? host?.protocol);

  return (
    <View style={styles.header}>
      {isTablet ? <SidebarToggle /> : <BackButton />}
      <View style={children ? styles.narrowTitles : styles.fill}>
        <AppText role="heading" isMono weight="semibold" {...TEXT_LIMITS}>
          {session.title}
        </AppText>
        <AppText variant="caption" color="textTertiary" {...TEXT_LIMITS}>
          {compact([host?.name, route]).join(' · ')}
        </AppText>
      </View>
      {Boolean(children) && <View style={styles.fill}>{children}</View>}
      <View style={styles.status}>
        <SessionStatusPill session={session} isLatencyHidden={isLargeText} />
      </View>
      <IconButton
        icon="message-square"
        label={t('chat:title')}
        onPress={() => navigation.navigate('Chat', { target: pickSessionTarget(session) })}
      />
      <IconButton icon="more-horizontal" label={t('menu.label')} onPress={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  fill: { flex: 1 },
  narrowTitles: { maxWidth: '25%' },
  status: { maxWidth: '40%', marginLeft: spacing.sm },
});
