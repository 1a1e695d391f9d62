import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../hooks/useChat';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonBlock } from '../ui/Skeleton';

interface ChatPlaceholderProps {
  chat: Chat;
  onOpenTerminal: () => void;
}

/** Replaces a conversation that has no rows. */
export function ChatPlaceholder({ chat, onOpenTerminal }: ChatPlaceholderProps) {
  const { t } = useTranslation(['chat', 'common', 'inbox']);
  const { error, refresh, agentName } = chat;

  if (error) {
    return <ErrorState error={error} onRetry={refresh.runAction} isRetrying={refresh.isPending} />;
  }
  if (chat.isLoading) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
        <View style={styles.bubble}>
          <SkeletonBlock width="65%" height={40} />
        </View>
        <SkeletonBlock width="95%" height={14} />
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="100%" height={132} />
      </View>
    );
  }
  if (agentName) {
    return (
      <EmptyState
        icon="message-square"
        title={t('empty.noMessagesTitle')}
        message={t('empty.noMessagesMessage', { agent: agentName })}
      />
    );
  }
  const reason = chat.hasPaneClosed ? 'paneClosed' : 'noAgents';
  return (
    <EmptyState
      icon="cpu"
      tone="textSecondary"
      title={t(`empty.${reason}Title`)}
      message={t(`empty.${reason}Message`)}
      action={{ icon: 'terminal', label: t('inbox:actions.openTerminal'), onPress: onOpenTerminal }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  bubble: { alignItems: 'flex-end' },
});
