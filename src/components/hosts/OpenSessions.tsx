import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSessionStore } from '../../hooks/useSessionStore';
import { spacing } from '../../theme/tokens';
import { Section } from '../ui/Section';
import { OpenSessionCard } from './OpenSessionCard';

/** A network change updates every session in turn. */
const MemoizedSessionCard = memo(OpenSessionCard);

export function OpenSessions() {
  const { t } = useTranslation('hosts');
  const sessions = useSessionStore((state) => state.sessions);
  const progress = useSessionStore((state) => state.restoreProgress);

  if (sessions.length === 0) {
    return null;
  }
  const title = progress
    ? t('restoring', { current: progress.restoredCount + 1, total: progress.totalCount })
    : t('openSessions');

  return (
    <Section title={title}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={sessions}
        renderItem={({ item }) => <MemoizedSessionCard session={item} />}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen },
  content: { gap: 10, paddingHorizontal: spacing.screen },
});
