import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionStore } from '../../hooks/useSessionStore';
import { spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { IconButton } from '../ui/IconButton';
import { SessionTab } from './SessionTab';

/** Keeps part of the previous tab in view beside the active one. */
const SCROLL_MARGIN = 96;

interface SessionTabsProps {
  activeSession: OpenSession;
}

export function SessionTabs({ activeSession }: SessionTabsProps) {
  const { t } = useTranslation('terminal');
  const navigation = useAppNavigation();
  const sessions = useSessionStore((state) => state.sessions);
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsBySessionId, setOffsetsBySessionId] = useState<Record<string, number>>({});
  const activeOffset = offsetsBySessionId[activeSession.id] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset]);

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
        {sessions.map((session) => (
          <View
            key={session.id}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsBySessionId((offsets) => ({ ...offsets, [session.id]: layout.x }))
            }
          >
            <SessionTab session={session} isActive={session.id === activeSession.id} />
          </View>
        ))}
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
});
