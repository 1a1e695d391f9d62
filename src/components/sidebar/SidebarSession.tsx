import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useHasWaitingRequest } from '../../hooks/useInboxStore';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useSessionStore } from '../../hooks/useSessionStore';
import { isSameTarget } from '../../services/sessions/sessionTarget';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { SessionTarget } from '../../types/session.types';
import { getSessionTone } from '../sessions/sessionTone';
import { AppText } from '../ui/AppText';
import { ToneIndicator } from '../ui/ToneIndicator';
import { Touchable } from '../ui/Touchable';

interface SidebarSessionProps {
  target: SessionTarget;
}

export function SidebarSession({ target }: SidebarSessionProps) {
  const { t } = useTranslation(['sessions', 'terminal', 'inbox']);
  const { surfaceRaised } = useColors();
  const openSession = useOpenSession();
  const session = useSessionStore(({ sessions }) =>
    sessions.find((candidate) => isSameTarget(candidate, target)),
  );
  const activeSessionId = useSessionStore((sessionState) => sessionState.activeSessionId);
  const isActive = session !== undefined && session.id === activeSessionId;
  const isWaiting = useHasWaitingRequest(target);
  const name = target.multiplexerName || t('plainShell');
  const state = session?.state ?? 'detached';
  const tone = isWaiting ? 'warning' : getSessionTone({ state });
  const status = isWaiting ? t('inbox:needsYou') : t(`state.${state}`);

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t('terminal:tabLabel', { name, state: status })}
      onPress={() => openSession(target)}
      style={[styles.row, isActive && { backgroundColor: surfaceRaised }]}
    >
      <View style={tone === 'textSecondary' && styles.inactiveDot}>
        <ToneIndicator tone={tone} />
      </View>
      <AppText
        isMono
        variant="footnote"
        color={isActive ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </AppText>
      {(tone === 'warning' || tone === 'danger') && (
        <AppText variant="caption" color={tone} numberOfLines={1} style={styles.status}>
          {status}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: 10,
    borderRadius: radius.input,
  },
  inactiveDot: { opacity: 0.45 },
  name: { flex: 1 },
  status: { maxWidth: '45%' },
});
