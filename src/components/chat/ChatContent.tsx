import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Chat } from '../../hooks/useChat';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { InputsByIndex } from '../../hooks/useQuestionInputs';
import { QuestionDraftsContext } from '../../hooks/useQuestionInputs';
import { isRetryableSessionError } from '../../services/sessions/sessionErrors';
import { spacing } from '../../theme/tokens';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { buildChatRows } from './buildChatRows';
import { ChatList } from './ChatList';
import { ChatPlaceholder } from './ChatPlaceholder';

interface ChatNoticeProps {
  chat: Chat;
}

interface ChatContentProps extends ChatNoticeProps {
  onOpenTerminal: () => void;
}

export function ChatContent({ chat, onOpenTerminal }: ChatContentProps) {
  const { paddingHorizontal } = useContentStyle();
  const { conversation, items, dialog, pane, state, agentName, error } = chat;
  const rows = useMemo(
    () => buildChatRows({ conversation, items, dialog, pane, state, agentName }),
    [conversation, items, dialog, pane, state, agentName],
  );
  const [questionDrafts] = useState(() => new Map<string, InputsByIndex>());
  const hasNotice = error ? rows.length > 0 : pane?.isAddressable === false;

  return (
    <QuestionDraftsContext value={questionDrafts}>
      {hasNotice && (
        <ScrollView style={styles.noticeArea} contentContainerStyle={{ paddingHorizontal }}>
          <ChatNotice chat={chat} />
        </ScrollView>
      )}
      {rows.length > 0 ? (
        <ChatList rows={rows} onAnswered={chat.refresh.runAction} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.placeholder, { paddingHorizontal }]}
        >
          <ChatPlaceholder chat={chat} onOpenTerminal={onOpenTerminal} />
        </ScrollView>
      )}
    </QuestionDraftsContext>
  );
}

function ChatNotice({ chat: { error, items, refresh } }: ChatNoticeProps) {
  const { t } = useTranslation(['chat', 'common', 'errors']);
  const pendingItem = items.find(({ status, event }) => status === 'pending' && event.isAnswerable);

  if (!error) {
    return (
      <Notice
        icon="eye"
        title={t('errors:paneNotAddressable.title')}
        message={t('errors:paneNotAddressable.message')}
      />
    );
  }
  if (pendingItem) {
    return (
      <Notice
        icon="cloud-off"
        message={t('answerThroughRelay', { computerName: pendingItem.computerName })}
      />
    );
  }
  if (isRetryableSessionError(error)) {
    return <Notice icon="wifi-off" message={t('reconnecting')} />;
  }
  const retryAction = {
    label: t('common:retry'),
    isLoading: refresh.isPending,
    onPress: refresh.runAction,
  };
  return <ErrorNotice error={error} action={retryAction} />;
}

const styles = StyleSheet.create({
  noticeArea: { flexGrow: 0, maxHeight: '45%', marginVertical: spacing.sm },
  placeholder: { flexGrow: 1 },
});
