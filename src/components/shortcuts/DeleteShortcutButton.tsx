import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Shortcut } from '../../types/shortcut.types';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteShortcutButtonProps {
  shortcut: Shortcut;
  onDeleted: () => void;
}

export function DeleteShortcutButton({ shortcut, onDeleted }: DeleteShortcutButtonProps) {
  const { t } = useTranslation(['shortcuts', 'common']);
  const { shortcutService } = useAppRuntime();
  const confirmation = useDisclosure();
  const deletion = useAction(async () => {
    await shortcutService.deleteShortcut(shortcut.id);
    onDeleted();
  });

  return (
    <>
      <Button variant="plainDanger" label={t('editor.delete')} onPress={confirmation.onOpen} />
      <ConfirmSheet
        {...confirmation}
        title={t('editor.deleteTitle', { name: shortcut.label })}
        message={t('editor.deleteMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={deletion.runAction}
      />
    </>
  );
}
