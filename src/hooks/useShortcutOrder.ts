import { useState } from 'react';
import type { Shortcut } from '../types/shortcut.types';
import { useAppRuntime } from './useAppRuntime';
import { useHaptics } from './useHaptics';
import { useShortcuts } from './useShortcuts';

/** Shows a new order at once. Storage reaches it one record at a time. */
export function useShortcutOrder() {
  const { shortcutService, errorReporter } = useAppRuntime();
  const playHaptic = useHaptics();
  const savedShortcuts = useShortcuts();
  const [pendingShortcuts, setPendingShortcuts] = useState<readonly Shortcut[]>();
  const shortcuts = pendingShortcuts ?? savedShortcuts;

  function moveShortcut(shortcut: Shortcut, targetIndex: number): void {
    const reorderedShortcuts = shortcuts.filter(({ id }) => id !== shortcut.id);
    reorderedShortcuts.splice(targetIndex, 0, shortcut);
    playHaptic('key');
    setPendingShortcuts(reorderedShortcuts);
    shortcutService
      .moveShortcut(shortcut.id, targetIndex)
      .finally(() =>
        setPendingShortcuts((previousShortcuts) =>
          previousShortcuts === reorderedShortcuts ? undefined : previousShortcuts,
        ),
      )
      .catch(errorReporter.reportError);
  }

  return { shortcuts, moveShortcut };
}
