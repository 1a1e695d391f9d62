import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { useInboxStore } from '../../hooks/useInboxStore';
import { useSessionStore } from '../../hooks/useSessionStore';
import { isSameTarget } from '../../services/sessions/sessionTarget';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { getSessionTone } from '../sessions/sessionTone';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ToneIndicator } from '../ui/ToneIndicator';
import { Touchable } from '../ui/Touchable';

/** Keeps part of the previous tab in view beside the active one. */
const SCROLL_MARGIN = 96;

interface SessionTabsProps {
  activeSession: OpenSession;
}

export function SessionTabs({ activeSession }: SessionTabsProps) {
  const { t } = useTranslation(['terminal', 'sessions', 'inbox']);
  const colors = useColors();
  const navigation = useAppNavigation();
  const { sessionService } = useAppRuntime();
  const sessions = useSessionStore((state) => state.sessions);
  const waitingTargets = useInboxStore((state) => state.waitingTargets);
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsBySessionId, setOffsetsBySessionId] = useState<Record<string, number>>({});
  const activeOffset = offsetsBySessionId[activeSession.id] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset]);

  function renderTab(session: OpenSession) {
    const isActive = session.id === activeSession.id;
    const hasWaitingRequest = waitingTargets.some((target) => isSameTarget(target, session));
    return (
      <Touchable
        key={session.id}
        role="tab"
        aria-selected={isActive}
        aria-label={t('tabLabel', {
          name: session.title,
          state: t(hasWaitingRequest ? 'inbox:needsYou' : `sessions:state.${session.state}`),
        })}
        onPress={() => sessionService.setActiveSession(session.id)}
        onLayout={({ nativeEvent: { layout } }) =>
          setOffsetsBySessionId((offsets) => ({ ...offsets, [session.id]: layout.x }))
        }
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
  }

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {sessions.map(renderTab)}
      </ScrollView>
      <IconButton
        icon="plus"
        size={18}
        color="textSecondary"
        label={t('openAnotherSession')}
        onPress={() => navigation.navigate('SessionPicker', { hostId: activeSession.hostId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  list: { flexGrow: 0 },
  listContent: { gap: 2, paddingLeft: 10 },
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
