export interface CodeLine {
  /** A `note` is the diff's own remark, such as "No newline at end of file". */
  kind: 'added' | 'removed' | 'context' | 'note';
  text: string;
  /** In the old file for a removed line, and otherwise in the new file. */
  lineNumber?: number;
  /** The line that this one replaces or is replaced by. */
  counterpartText?: string;
}

export interface DiffHunk {
  header: string;
  lines: CodeLine[];
}

export interface DiffFile {
  path: string;
  /** Present if the file was renamed or copied. */
  oldPath?: string;
  change: 'added' | 'deleted' | 'renamed' | 'modified';
  isBinary: boolean;
  addedCount: number;
  removedCount: number;
  hunks: DiffHunk[];
}

/** One row of a virtualized list. `isLast` marks the last row of its file. */
export type DiffRow = { key: string; file: DiffFile; isLast: boolean } & (
  | { type: 'file'; isCollapsed: boolean }
  | { type: 'hunk'; hunk: DiffHunk }
  | { type: 'line'; line: CodeLine; maxLineNumber: number }
);

export type TokenKind = 'keyword' | 'string' | 'number' | 'comment' | 'function' | 'type';

export interface CodeSegment {
  text: string;
  tokenKind?: TokenKind;
  /** Whether the segment differs from the line's counterpart. */
  isChanged?: boolean;
}
