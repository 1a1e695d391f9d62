import { useQueries } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { DirectoryListing } from '../services/repository/buildTreeRows';
import { buildTreeRows } from '../services/repository/buildTreeRows';
import { useAppRuntime } from './useAppRuntime';
import { useOfflineError } from './useOfflineError';
import { createDirectoryQuery } from './useRemoteFiles';

/** Returns the visible rows under `rootDirectory`. A directory is listed when it is expanded. */
export function useFileTree(hostId: string, rootDirectory: string) {
  const { connectionService } = useAppRuntime();
  const [expandedPaths, setExpandedPaths] = useState([rootDirectory]);
  const offlineError = useOfflineError();
  const listings = useQueries({
    queries: expandedPaths.map((path) => createDirectoryQuery(connectionService, hostId, path)),
  }).map(({ data, error }): DirectoryListing =>
    data ? { entries: data } : { error: offlineError ?? error ?? undefined },
  );
  const listingsByPath = new Map(expandedPaths.map((path, index) => [path, listings[index] ?? {}]));

  return {
    rootListing: listingsByPath.get(rootDirectory) ?? {},
    rows: buildTreeRows(rootDirectory, listingsByPath),
    toggleDirectory: (path: string) => setExpandedPaths((paths) => xor(paths, [path])),
  };
}
