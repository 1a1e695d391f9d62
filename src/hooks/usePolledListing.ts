import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { RunCommand, RunCommandOptions } from '../protocols/remoteCommand.types';
import { useAppRuntime } from './useAppRuntime';
import { useAppState } from './useAppState';

const POLL_INTERVAL_MS = 5_000;

/** Runs `listItems` on `hostId`, and again periodically while it succeeds and is visible. */
export function usePolledListing<Item>(
  name: string,
  hostId: string,
  listItems: (runCommand: RunCommand, options: RunCommandOptions) => Promise<Item[]>,
) {
  const { connectionService } = useAppRuntime();
  const appState = useAppState();
  const isVisible = useIsFocused() && appState === 'active';

  return useQuery({
    queryKey: [name, hostId],
    queryFn: ({ signal }) =>
      listItems(connectionService.getRemoteHost(hostId).runCommand, { signal }),
    refetchInterval: ({ state }) => isVisible && state.status === 'success' && POLL_INTERVAL_MS,
  });
}
