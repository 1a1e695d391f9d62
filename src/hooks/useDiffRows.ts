import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { buildDiffRows } from '../services/diff/buildDiffRows';
import type { DiffFile } from '../services/diff/diff.types';

/** Returns the list rows of `files`, and a function that collapses or expands one file. */
export function useDiffRows(files: readonly DiffFile[]) {
  const [collapsedPaths, setCollapsedPaths] = useState<string[]>([]);
  return {
    rows: useMemo(() => buildDiffRows(files, collapsedPaths), [files, collapsedPaths]),
    toggleFile: ({ path }: DiffFile) => setCollapsedPaths((paths) => xor(paths, [path])),
  };
}
