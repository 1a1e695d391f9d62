import { useIsFocused } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useQuery } from '@tanstack/react-query';
import { isRetryableSessionError } from '../services/sessions/sessionErrors';
import type { AppError } from '../utils/appError';
import { toAppError } from '../utils/appError';
import { useAction } from './useAction';
import { useIsAppLocked } from './useAppLock';
import { useAppState } from './useAppState';

interface PollingOptions<Value> {
  queryKey: QueryKey;
  intervalMs: number;
  isEnabled?: boolean;
  readValue: (previous: Value | undefined, signal: AbortSignal) => Promise<Value>;
}

/** A failure is part of the data, because a query without data forgets its error while it retries. */
interface PollResult<Value> {
  value?: Value;
  error?: AppError;
}

function useIsScreenVisible(): boolean {
  const isInBackground = useAppState() === 'background';
  const isLocked = useIsAppLocked();
  return useIsFocused() && !isInBackground && !isLocked;
}

/**
 * Reads from a host repeatedly while the screen is visible. A failure keeps the last value, and one
 * that needs the user, such as a refused login, pauses the polling until `refresh`.
 */
export function usePolling<Value>({
  queryKey,
  intervalMs,
  isEnabled = true,
  readValue,
}: PollingOptions<Value>) {
  const { data, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    enabled: useIsScreenVisible() && isEnabled,
    async queryFn({ client, signal }): Promise<PollResult<Value>> {
      const previous = client.getQueryData<PollResult<Value>>(queryKey)?.value;
      try {
        return { value: await readValue(previous, signal) };
      } catch (error) {
        return { value: previous, error: toAppError(error) };
      }
    },
    refetchInterval: ({ state }) =>
      (!state.data?.error || isRetryableSessionError(state.data.error)) && intervalMs,
  });
  const refresh = useAction(() => refetch());
  return { ...data, updatedAtMs: dataUpdatedAt, refresh };
}
