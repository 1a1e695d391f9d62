import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ConnectionService } from '../services/connections/connection.types';
import { listRemoteDirectory } from '../services/files/remoteFiles';
import { readActivePaneLocation } from '../services/multiplexers/paneCommands';
import type { SessionTarget } from '../types/session.types';
import { useAppRuntime } from './useAppRuntime';

/** The prefix of the key of every query about a host's files, so that they refresh together. */
export function getFilesQueryKey(hostId: string): string[] {
  return ['files', hostId];
}

/** Reads the directory of the session's active pane, and the home directory. */
export function createLocationQuery(connectionService: ConnectionService, target: SessionTarget) {
  const { hostId, multiplexerKind, multiplexerName } = target;
  const { runCommand } = connectionService.getRemoteHost(hostId);
  return queryOptions({
    queryKey: [...getFilesQueryKey(hostId), 'location', multiplexerKind, multiplexerName],
    queryFn: ({ signal }) => readActivePaneLocation(runCommand, target, { signal }),
  });
}

export function useRemoteLocation(target: SessionTarget) {
  return useQuery(createLocationQuery(useAppRuntime().connectionService, target));
}

export function createDirectoryQuery(
  connectionService: ConnectionService,
  hostId: string,
  directory: string,
) {
  return queryOptions({
    queryKey: [...getFilesQueryKey(hostId), 'directory', directory],
    queryFn: ({ signal }) =>
      listRemoteDirectory(connectionService.getRemoteHost(hostId), directory, signal),
  });
}
