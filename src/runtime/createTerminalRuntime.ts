import type { SessionService } from '../services/sessions/sessionService.types';
import { createShortcutService } from '../services/shortcuts/shortcut.service';
import { createTerminalService } from '../services/terminal/terminal.service';
import { createTerminalInputService } from '../services/terminal/terminalInput.service';
import { createShortcutStore } from '../store/shortcutStore';
import { createTerminalPreviewStore } from '../store/terminalPreviewStore';
import type { CoreRuntime } from './createCoreRuntime';

export function createTerminalRuntime(core: CoreRuntime, sessionService: SessionService) {
  const terminalService = createTerminalService(sessionService);
  const shortcutService = createShortcutService(core.database);

  core.lifecycle.onDispose(terminalService.dispose);

  return {
    terminalService,
    terminalInputService: createTerminalInputService(sessionService, terminalService),
    terminalPreviewStore: createTerminalPreviewStore(terminalService),
    shortcutService,
    shortcutStore: createShortcutStore(shortcutService),
  };
}
