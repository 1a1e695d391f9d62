import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAnswerItem } from '../../hooks/useAnswerItem';
import { useTapGuard } from '../../hooks/useTapGuard';
import { getChatParams } from '../../navigation/itemNavigation';
import { getAllowedActions, hasMultipleQuestions } from '../../protocols/envelope/payloads';
import { spacing } from '../../theme/tokens';
import type { OpenedItem } from '../../types/inbox.types';
import type { ButtonProps } from '../ui/Button';
import { Button } from '../ui/Button';

interface RequestActionsProps {
  item: OpenedItem;
  onReply: (itemId: string) => void;
  /** Takes the place of Approve. */
  primaryAction?: ButtonProps;
}

export function RequestActions({ item, onReply, primaryAction }: RequestActionsProps) {
  const { t } = useTranslation('inbox');
  const { runAction: sendAnswer, isPending } = useAction(useAnswerItem(item.id));
  const tapGuardStyle = useTapGuard(item.id);
  const allowedActions = getAllowedActions(item.event);
  // Without Chat View, Reply opens a sheet, whose one field cannot answer several questions.
  const canReply = getChatParams(item) !== undefined || !hasMultipleQuestions(item.event);
  const approveAction = allowedActions.includes('approve') && {
    label: t('actions.approve'),
    onPress: () => sendAnswer({ action: 'approve' }),
  };
  const mainAction = primaryAction ?? approveAction;
  const buttonProps = { isCompact: true, isDisabled: isPending, style: styles.button };

  return (
    <View style={[styles.row, tapGuardStyle]}>
      {allowedActions.includes('deny') && (
        <Button
          {...buttonProps}
          variant="danger"
          label={t('actions.deny')}
          onPress={() => sendAnswer({ action: 'deny' })}
        />
      )}
      {allowedActions.includes('reply') && canReply && (
        <Button
          {...buttonProps}
          variant="secondary"
          icon={item.kind === 'question' ? 'corner-up-left' : undefined}
          label={t('actions.reply')}
          onPress={() => onReply(item.id)}
        />
      )}
      {mainAction && <Button {...buttonProps} {...mainAction} style={styles.mainButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  mainButton: { flexGrow: 1.2 },
});
