import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDictation } from '../../hooks/useDictation';
import { appendText } from '../../utils/appendText';

/** Adds dictated text to the session's composer draft, and has the composer opened to edit it. */
export function useTerminalDictation(sessionId: string, openComposer: () => void) {
  const { sessionService, terminalInputService } = useAppRuntime();

  return useDictation((text) => {
    terminalInputService.setDraft(
      sessionId,
      appendText(terminalInputService.getDraft(sessionId), text),
    );
    sessionService.setActiveSession(sessionId);
    openComposer();
  });
}
