import type { TerminalService } from '../services/terminal/terminal.service';
import { createDerivedStore } from './createDerivedStore';

interface TerminalPreviewState {
  /** The last four meaningful lines of each open session. */
  linesBySessionId: ReadonlyMap<string, readonly string[]>;
}

export function createTerminalPreviewStore(terminalService: TerminalService) {
  return createDerivedStore<TerminalPreviewState>([terminalService], () => ({
    linesBySessionId: terminalService.getPreviewLines(),
  }));
}
