import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Button } from '../ui/Button';

interface UndoButtonProps {
  itemId: string;
}

export function UndoButton({ itemId }: UndoButtonProps) {
  const { t } = useTranslation('inbox');
  const { inboxService } = useAppRuntime();
  const undoAction = useAction(() => inboxService.undoAnswer(itemId));

  return (
    <Button
      isCompact
      variant="plain"
      label={t('actions.undo')}
      isDisabled={undoAction.isPending}
      onPress={undoAction.runAction}
    />
  );
}
