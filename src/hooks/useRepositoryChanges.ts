import type { QueryFunctionContext } from '@tanstack/react-query';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { RunCommand } from '../protocols/remoteCommand.types';
import type { RepositoryChanges } from '../services/repository/readChanges';
import { readChanges } from '../services/repository/readChanges';
import type { SessionTarget } from '../types/session.types';
import { abbreviatePath } from '../utils/abbreviatePath';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';
import { useOfflineError } from './useOfflineError';
import { getFilesQueryKey, useRemoteLocation } from './useRemoteFiles';
import { useListedDirectory } from './useSessionListingStore';

/** Partial changes fill an empty cache, and never replace cached ones. */
function fetchChanges(
  runCommand: RunCommand,
  directory: string,
  { client, queryKey, signal }: QueryFunctionContext,
) {
  const cacheChanges = (changes: RepositoryChanges) => client.setQueryData(queryKey, changes);
  const onPartialChanges = client.getQueryData(queryKey) ? undefined : cacheChanges;
  return readChanges(runCommand, directory, { onPartialChanges, signal });
}

/** Reads the changes in the directory of the session's active pane. */
export function useRepositoryChanges(target: SessionTarget) {
  const { runCommand } = useAppRuntime().connectionService.getRemoteHost(target.hostId);
  const queryClient = useQueryClient();
  const filesQueryKey = getFilesQueryKey(target.hostId);
  const offlineError = useOfflineError();
  const listedDirectory = useListedDirectory(target);
  const { data: location, error: locationError } = useRemoteLocation(target);
  // git starts in the last known directory; its result is hidden until `location` confirms that.
  const directory = location
    ? abbreviatePath(location.directory, location.homeDirectory)
    : listedDirectory;
  const { data, error } = useQuery({
    queryKey: [...filesQueryKey, 'changes', directory],
    queryFn: directory ? (context) => fetchChanges(runCommand, directory, context) : skipToken,
  });
  const refresh = useAction(() => queryClient.invalidateQueries({ queryKey: filesQueryKey }));

  if (!location) {
    return { directory, error: offlineError ?? locationError, refresh };
  }
  const changes = error && data?.isPartial ? undefined : data;
  return { directory, location, changes, error: offlineError ?? locationError ?? error, refresh };
}
