import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHaptics } from '../../hooks/useHaptics';
import { useOpenSession } from '../../hooks/useOpenSession';
import type { DialogAnswer } from '../../services/chat/chatInput';
import { answerDialog } from '../../services/chat/chatInput';
import type { ChatPane } from '../../services/chat/chatPanes';
import { spacing } from '../../theme/tokens';
import type { PaneDialog } from '../../types/chat.types';
import { QuestionForm } from '../inbox/QuestionForm';
import { WaitingLabel } from '../inbox/WaitingLabel';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CodeBox } from '../ui/CodeBox';
import { RevealedText } from '../ui/RevealedText';

interface DialogCardProps {
  pane: ChatPane;
  dialog: PaneDialog;
  onAnswered: () => void;
}

/** A request that was read from the agent's screen. Its answer is a key press over SSH. */
export function DialogCard({ pane, dialog, onAnswered }: DialogCardProps) {
  const { t } = useTranslation(['chat', 'inbox']);
  const { runCommand } = useAppRuntime().connectionService.getRemoteHost(pane.hostId);
  const playHaptic = useHaptics();
  const openSession = useOpenSession();
  const { runAction: sendAnswer, isPending } = useAction((answer: DialogAnswer) => {
    playHaptic(answer.action === 'deny' ? 'warning' : 'success');
    return answerDialog(runCommand, pane, dialog, answer).finally(onAnswered);
  });

  if (dialog.type === 'question') {
    const labels = dialog.question.options.map(({ label }) => label);
    return (
      <QuestionForm
        questions={[dialog.question]}
        isSubmitting={isPending}
        onSubmit={([selection]) =>
          sendAnswer({ action: 'choose', optionIndex: labels.indexOf(selection?.[0] ?? '') })
        }
      />
    );
  }
  const isApproval = dialog.type === 'approval';
  const canApprove = isApproval && !dialog.isTruncated;
  const buttonProps = { isCompact: true, isDisabled: isPending, style: styles.button };

  return (
    <Card borderTone="warning">
      <WaitingLabel text={t(isApproval ? 'dialog.approval' : 'inbox:waitingForAnswer')} />
      <CodeBox>
        <AppText isMono selectable variant="footnote">
          <RevealedText text={dialog.text} />
        </AppText>
      </CodeBox>
      {!canApprove && (
        <AppText variant="footnote" color="textSecondary">
          {t(isApproval ? 'dialog.truncated' : 'inbox:terminalOnly')}
        </AppText>
      )}
      <View style={styles.row}>
        {isApproval && (
          <Button
            {...buttonProps}
            variant="danger"
            label={t('inbox:actions.deny')}
            onPress={() => sendAnswer({ action: 'deny' })}
          />
        )}
        {canApprove ? (
          <Button
            {...buttonProps}
            label={t('inbox:actions.approve')}
            onPress={() => sendAnswer({ action: 'approve' })}
          />
        ) : (
          <Button
            {...buttonProps}
            icon="terminal"
            label={t('inbox:actions.openTerminal')}
            onPress={() => openSession(pane)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1 },
});
