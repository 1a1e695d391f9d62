import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Chat } from '../../hooks/useChat';
import { useAppendToDraft, useChatDraft } from '../../hooks/useChatDraft';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDictation } from '../../hooks/useDictation';
import { useSendDraft } from '../../hooks/useSendDraft';
import { spacing } from '../../theme/tokens';
import type { SessionTarget } from '../../types/session.types';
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

export function Composer({ chat, target }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { border: borderColor } = useColors();
  const navigation = useAppNavigation();
  const paddingHorizontal = useContentStyle().paddingHorizontal - spacing.xs;
  const draft = useChatDraft(target);
  const appendToDraft = useAppendToDraft(target);
  const dictation = useDictation(appendToDraft);
  const draftSender = useSendDraft(chat, target);
  const hasText = draft.text.trim() !== '';
  const messagePlaceholder = chat.agentName
    ? t('composer.placeholder', { agent: chat.agentName })
    : t('composer.label');
  const notice = dictation.error ? (
    <DictationNotice
      error={dictation.error}
      onOpenSettings={() => navigation.navigate('Dictation')}
    />
  ) : (
    draftSender.error && <ErrorNotice error={draftSender.error} />
  );

  function handleChangeText(text: string): void {
    draft.setText(text);
    dictation.failure.onClose();
    draftSender.clearError();
  }

  return (
    <View style={[styles.composer, { borderColor, paddingHorizontal }]}>
      {notice && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.noticeArea}>
          {notice}
        </ScrollView>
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
            placeholder={
              draftSender.isAnswer ? t('composer.answerPlaceholder') : messagePlaceholder
            }
            onChangeText={handleChangeText}
            accessory={<DictationButton dictation={dictation} />}
          />
          <RoundButton
            icon="arrow-up"
            label={t('composer.send')}
            isPrimary={hasText}
            isDisabled={!hasText || (chat.isLoading && !draftSender.isAnswer)}
            isLoading={draftSender.isPending}
            onPress={() => {
              dictation.failure.onClose();
              draftSender.sendDraft();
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
  composer: { flexShrink: 1, gap: spacing.sm, paddingVertical: spacing.sm, borderTopWidth: 1 },
  noticeArea: { flexGrow: 0, marginHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  attach: { marginLeft: -spacing.sm },
});
