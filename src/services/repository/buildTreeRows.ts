import type { DirectoryEntry } from '../files/remoteFiles';

/** Has neither field while it is loading. */
export interface DirectoryListing {
  entries?: DirectoryEntry[];
  error?: Error;
}

export type TreeRow = { key: string; depth: number } & (
  | { type: 'entry'; entry: DirectoryEntry; isExpanded: boolean; isLoading: boolean }
  /** Stands in for the children of an empty or unreadable directory. */
  | { type: 'placeholder'; error?: Error }
);

/** Flattens the tree under `directory`. A directory is expanded if `listingsByPath` has it. */
export function buildTreeRows(
  directory: string,
  listingsByPath: ReadonlyMap<string, DirectoryListing>,
  depth = 0,
): TreeRow[] {
  const { entries = [] } = listingsByPath.get(directory) ?? {};

  return entries
    .filter(({ name }) => name !== '.git')
    .flatMap((entry): TreeRow[] => {
      const listing = listingsByPath.get(entry.path);
      const isExpanded = listing !== undefined;
      const isLoading = isExpanded && !listing.entries && !listing.error;
      const row: TreeRow = { type: 'entry', key: entry.path, depth, entry, isExpanded, isLoading };
      if (!isExpanded || isLoading) {
        return [row];
      }
      const childRows = buildTreeRows(entry.path, listingsByPath, depth + 1);
      return childRows.length > 0
        ? [row, ...childRows]
        : [
            row,
            { type: 'placeholder', key: `${entry.path}/`, depth: depth + 1, error: listing.error },
          ];
    });
}
