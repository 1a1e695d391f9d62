import type { QueryFunctionContext } from '@tanstack/react-query';
import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { RunCommand } from '../protocols/remoteCommand.types';
import type { ConnectionService } from '../services/connections/connection.types';
import type { RepositoryChanges } from '../services/repository/readChanges';
import { readChanges } from '../services/repository/readChanges';
import type { SessionTarget } from '../types/session.types';
import { abbreviatePath } from '../utils/abbreviatePath';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';
import { useOfflineError } from './useOfflineError';
import { createLocationQuery, getFilesQueryKey } from './useRemoteFiles';
import { useListedDirectory } from './useSessionListingStore';

/** Keeps a prefetched result from the start of a tap until the screen mounts. */
const RETENTION_OPTIONS = { staleTime: 500, gcTime: 500 };

/** Partial changes fill an empty cache, are stale at once, and never replace cached ones. */
function fetchChanges(
  runCommand: RunCommand,
  directory: string,
  { client, queryKey, signal }: QueryFunctionContext,
) {
  const cacheChanges = (changes: RepositoryChanges) =>
    client.setQueryData(queryKey, changes, { updatedAt: 0 });
  const onPartialChanges = client.getQueryData(queryKey) ? undefined : cacheChanges;
  return readChanges(runCommand, directory, { onPartialChanges, signal });
}

function createRetainedLocationQuery(connectionService: ConnectionService, target: SessionTarget) {
  return { ...createLocationQuery(connectionService, target), ...RETENTION_OPTIONS };
}

function createChangesQuery(
  connectionService: ConnectionService,
  hostId: string,
  directory: string | undefined,
) {
  const { runCommand } = connectionService.getRemoteHost(hostId);
  return queryOptions({
    queryKey: [...getFilesQueryKey(hostId), 'changes', directory],
    queryFn: directory ? (context) => fetchChanges(runCommand, directory, context) : skipToken,
    ...RETENTION_OPTIONS,
  });
}

/** Returns a function that starts the reads of `useRepositoryChanges`, on an open connection only. */
export function usePrefetchChanges(target: SessionTarget): () => void {
  const { connectionService } = useAppRuntime();
  const queryClient = useQueryClient();
  const directory = useListedDirectory(target);

  return () => {
    const status = connectionService.getStatusByHostId().get(target.hostId);
    if (directory && status?.state === 'connected') {
      // The screen repeats a failed query when it mounts, and shows the error.
      queryClient
        .query(createChangesQuery(connectionService, target.hostId, directory))
        .catch(noop);
      queryClient.query(createRetainedLocationQuery(connectionService, target)).catch(noop);
    }
  };
}

/** Reads the changes in the directory of the session's active pane. */
export function useRepositoryChanges(target: SessionTarget) {
  const { connectionService } = useAppRuntime();
  const queryClient = useQueryClient();
  const filesQueryKey = getFilesQueryKey(target.hostId);
  const offlineError = useOfflineError();
  const listedDirectory = useListedDirectory(target);
  const { data: location, error: locationError } = useQuery(
    createRetainedLocationQuery(connectionService, target),
  );
  // git starts in the last known directory; its result is hidden until `location` confirms that.
  const directory = location
    ? abbreviatePath(location.directory, location.homeDirectory)
    : listedDirectory;
  const { data, error } = useQuery(createChangesQuery(connectionService, target.hostId, directory));
  const refresh = useAction(() => queryClient.invalidateQueries({ queryKey: filesQueryKey }));

  if (!location) {
    return { directory, error: offlineError ?? locationError, refresh };
  }
  const changes = error && data?.isPartial ? undefined : data;
  return { directory, location, changes, error: offlineError ?? locationError ?? error, refresh };
}
