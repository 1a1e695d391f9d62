import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { Chat } from '../../hooks/useChat';
import { useAppendToDraft, useChatDraft } from '../../hooks/useChatDraft';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDictation } from '../../hooks/useDictation';
import { useHaptics } from '../../hooks/useHaptics';
import { sendMessage } from '../../services/chat/chatInput';
import { spacing } from '../../theme/tokens';
import type { SessionTarget } from '../../types/session.types';
import { AppError } from '../../utils/appError';
import { AttachButton } from '../attachments/AttachButton';
import { DictationBar } from '../dictation/DictationBar';
import { DictationButton } from '../dictation/DictationButton';
import { DictationNotice } from '../dictation/DictationNotice';
import { ErrorNotice } from '../ui/ErrorNotice';
import { RoundButton } from '../ui/RoundButton';
import { MessageField } from './MessageField';

interface ComposerProps {
  chat: Chat;
  /** The session whose draft is edited. */
  target: SessionTarget;
}

/** While the inbox has a question from the agent, the text answers it. Otherwise it goes to the pane. */
export function Composer({ chat, target }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { border: borderColor } = useColors();
  const { inboxService } = useAppRuntime();
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const paddingHorizontal = useContentStyle().paddingHorizontal - spacing.xs;
  const draft = useChatDraft(target);
  const appendToDraft = useAppendToDraft(target);
  const dictation = useDictation(appendToDraft);
  const question = chat.items.find(
    ({ kind, status, event }) => kind === 'question' && status === 'pending' && event.isAnswerable,
  );
  const hasText = draft.text.trim() !== '';
  const messagePlaceholder = chat.agentName
    ? t('composer.placeholder', { agent: chat.agentName })
    : t('composer.label');

  async function sendText(text: string): Promise<void> {
    if (question) {
      await inboxService.answerItem(question.id, { action: 'reply', text: text.trim() });
    } else if (chat.pane) {
      await sendMessage(chat.runCommand, chat.pane, text);
    } else {
      throw chat.error ?? new AppError('agentNotRunning', 'no pane is selected');
    }
    draft.removeSentText(text);
    playHaptic('success');
    chat.refresh.runAction();
  }
  const send = useMutation({ mutationFn: sendText });

  function handleChangeText(text: string): void {
    draft.setText(text);
    dictation.failure.onClose();
    if (send.isError) {
      send.reset();
    }
  }

  return (
    <View style={[styles.composer, { borderColor, paddingHorizontal }]}>
      {dictation.error ? (
        <DictationNotice
          error={dictation.error}
          onOpenSettings={() => navigation.navigate('Dictation')}
        />
      ) : (
        send.error && <ErrorNotice error={send.error} />
      )}
      {dictation.status === 'idle' ? (
        <View style={styles.row}>
          <View style={styles.attach}>
            <AttachButton
              hostId={target.hostId}
              onInsertPath={(path) => appendToDraft(`${path} `)}
            />
          </View>
          <MessageField
            text={draft.text}
            placeholder={question ? t('composer.answerPlaceholder') : messagePlaceholder}
            onChangeText={handleChangeText}
            accessory={<DictationButton dictation={dictation} />}
          />
          <RoundButton
            icon="arrow-up"
            label={t('composer.send')}
            isPrimary={hasText}
            isDisabled={!hasText || (chat.isLoading && !question)}
            isLoading={send.isPending}
            onPress={() => {
              dictation.failure.onClose();
              send.mutate(draft.text);
            }}
          />
        </View>
      ) : (
        <DictationBar dictation={dictation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingVertical: spacing.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  attach: { marginLeft: -spacing.sm },
});
