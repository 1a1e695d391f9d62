import { buildFileRows } from '../diff/buildDiffRows';
import type { DiffFile, DiffRow } from '../diff/diff.types';
import type { ChangeGroup, RepositoryChanges } from './readChanges';
import { CHANGE_GROUPS } from './readChanges';

/** Adjacent collapsed files share a card, whose ends `isFirst` and `isLast` mark. */
interface FileHeaderRow {
  type: 'header';
  key: string;
  file: DiffFile;
  isExpanded: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type ChangeRow = { type: 'group'; key: ChangeGroup } | FileHeaderRow | DiffRow;

/** One path can be both staged and unstaged. */
function getFileKey(group: ChangeGroup, { change, path }: DiffFile): string {
  return `${group}/${change}/${path}`;
}

/** Returns the key of the first file that has something to show, if there is one. */
export function getDefaultExpandedKeys(changes: RepositoryChanges): string[] {
  return CHANGE_GROUPS.flatMap((group) => {
    const file = changes[group].find(({ hunks }) => hunks.length > 0);
    return file ? [getFileKey(group, file)] : [];
  }).slice(0, 1);
}

function buildGroupRows(
  group: ChangeGroup,
  files: DiffFile[],
  expandedKeys: readonly string[],
): ChangeRow[] {
  const isCollapsed = (file?: DiffFile) =>
    file !== undefined &&
    (file.hunks.length === 0 || !expandedKeys.includes(getFileKey(group, file)));

  return files.flatMap((file, index): ChangeRow[] => {
    const key = getFileKey(group, file);
    if (isCollapsed(file)) {
      const isFirst = !isCollapsed(files[index - 1]);
      const isLast = !isCollapsed(files[index + 1]);
      return [{ type: 'header', key, file, isExpanded: false, isFirst, isLast }];
    }
    return [
      { type: 'header', key, file, isExpanded: true, isFirst: true, isLast: false },
      ...buildFileRows(file, key, false).slice(1),
    ];
  });
}

/** Flattens `changes` into the rows of one list. `expandedKeys` are keys of header rows. */
export function buildChangeRows(
  changes: RepositoryChanges,
  expandedKeys: readonly string[],
): ChangeRow[] {
  return CHANGE_GROUPS.filter((group) => changes[group].length > 0).flatMap((group) => [
    { type: 'group', key: group },
    ...buildGroupRows(group, changes[group], expandedKeys),
  ]);
}
