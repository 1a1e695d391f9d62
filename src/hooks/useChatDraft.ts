import { useCallback, useEffect, useSyncExternalStore } from 'react';
import type { SessionTarget } from '../types/session.types';
import { appendText } from '../utils/appendText';
import { useAppRuntime } from './useAppRuntime';

/** Returns a function that appends to the draft of `target`, once the saved one has been read. */
export function useAppendToDraft(
  target: SessionTarget,
): (addition: string, separator?: string) => void {
  const { draftService, errorReporter } = useAppRuntime();
  return useCallback(
    (addition, separator) => {
      draftService
        .loadDraft(target)
        .then(() =>
          draftService.setDraft(
            target,
            appendText(draftService.getDraft(target), addition, separator),
          ),
        )
        .catch(errorReporter.reportError);
    },
    [draftService, errorReporter, target],
  );
}

export function useChatDraft(target: SessionTarget) {
  const { draftService, errorReporter } = useAppRuntime();
  const text = useSyncExternalStore(draftService.onChange, () => draftService.getDraft(target));

  useEffect(() => {
    draftService.loadDraft(target).catch(errorReporter.reportError);
    return draftService.flushDrafts;
  }, [draftService, errorReporter, target]);

  return {
    text,
    setText: (newText: string) => draftService.setDraft(target, newText),
  };
}
