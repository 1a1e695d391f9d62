import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAppRuntime } from './useAppRuntime';

export interface Action<Arguments extends unknown[]> {
  runAction: (...args: Arguments) => void;
  isPending: boolean;
}

/** Runs `task` for a control, and shows a failure as a toast. To show it inline, use useMutation. */
export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { errorReporter } = useAppRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: (args: Arguments) => task(...args),
    onError: (error) => errorReporter.reportError(error),
  });
  const runAction = useCallback((...args: Arguments) => mutate(args), [mutate]);
  return { runAction, isPending };
}
