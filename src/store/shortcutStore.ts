import type { ShortcutService } from '../services/shortcuts/shortcut.service';
import type { Shortcut } from '../types/shortcut.types';
import { createDerivedStore } from './createDerivedStore';

interface ShortcutState {
  shortcuts: readonly Shortcut[];
}

export function createShortcutStore(shortcutService: ShortcutService) {
  return createDerivedStore<ShortcutState>([shortcutService], () => ({
    shortcuts: shortcutService.getShortcuts(),
  }));
}
