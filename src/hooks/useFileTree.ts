import { useQueries } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import type { DirectoryListing } from '../services/repository/buildTreeRows';
import { buildTreeRows } from '../services/repository/buildTreeRows';
import { useAppRuntime } from './useAppRuntime';
import { useOfflineError } from './useOfflineError';
import { createDirectoryQuery } from './useRemoteFiles';

/** Returns the visible rows under `rootDirectory`. A directory is listed when it is expanded. */
export function useFileTree(hostId: string, rootDirectory: string, expandedPaths: string[]) {
  const { connectionService } = useAppRuntime();
  const listedPaths = uniq([rootDirectory, ...expandedPaths]);
  const offlineError = useOfflineError();
  const listings = useQueries({
    queries: listedPaths.map((path) => createDirectoryQuery(connectionService, hostId, path)),
  }).map(({ data, error }): DirectoryListing =>
    data ? { entries: data } : { error: offlineError ?? error ?? undefined },
  );
  const listingsByPath = new Map(listedPaths.map((path, index) => [path, listings[index] ?? {}]));

  return {
    rootListing: listingsByPath.get(rootDirectory) ?? {},
    rows: buildTreeRows(rootDirectory, listingsByPath),
  };
}
