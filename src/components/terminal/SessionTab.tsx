import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { useHasWaitingRequest } from '../../hooks/useInboxStore';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { getSessionTone } from '../sessions/sessionTone';
import { AppText } from '../ui/AppText';
import { ToneIndicator } from '../ui/ToneIndicator';
import { Touchable } from '../ui/Touchable';

interface SessionTabProps {
  session: OpenSession;
  isActive: boolean;
}

export const SessionTab = memo(function SessionTab({ session, isActive }: SessionTabProps) {
  const { t } = useTranslation(['terminal', 'sessions', 'inbox']);
  const colors = useColors();
  const { sessionService } = useAppRuntime();
  const hasWaitingRequest = useHasWaitingRequest(session);

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={t('tabLabel', {
        name: session.title,
        state: t(hasWaitingRequest ? 'inbox:needsYou' : `sessions:state.${session.state}`),
      })}
      onPress={() => sessionService.setActiveSession(session.id)}
      style={styles.touchTarget}
    >
      <View style={[styles.tab, isActive && { backgroundColor: colors.surfaceRaised }]}>
        <ToneIndicator tone={hasWaitingRequest ? 'warning' : getSessionTone(session)} />
        <AppText
          isMono
          variant="footnote"
          color={isActive ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {session.title}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  tab: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  title: { maxWidth: 140 },
});
