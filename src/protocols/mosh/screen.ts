import type { TerminalSize } from '../terminalTransport.types';

export const DEFAULT_STYLE = '0';
export const CURSOR_VISIBLE_MODE = 25;
/** At most one of these is enabled, and resetting any of them turns mouse reporting off. */
export const MOUSE_PROTOCOL_MODES = [9, 1000, 1001, 1002, 1003];

export interface Cell {
  /** One character and its combining marks; empty in an erased cell. */
  readonly text: string;
  /** A wide cell covers the cell to its right. */
  readonly isWide: boolean;
  /** The parameters of an SGR sequence that starts with a reset, such as `0;1;31`. */
  readonly style: string;
  /** Set on the last cell of a row whose line continues on the next row. */
  readonly isWrapped?: boolean;
}

export type Row = readonly Cell[];

/** 0-based. */
export interface Position {
  readonly rowIndex: number;
  readonly columnIndex: number;
}

/** One immutable state of the server's terminal. States share the rows that did not change. */
export interface Screen {
  readonly size: TerminalSize;
  readonly rows: readonly Row[];
  readonly cursor: Position;
  /** The style of the next character. */
  readonly style: string;
  /** The enabled DEC private modes. */
  readonly modes: ReadonlySet<number>;
  readonly title: string;
  /** Base64, from OSC 52. */
  readonly clipboard: string;
  readonly bellCount: number;
  /** The latest input state whose effect this screen is expected to include. */
  readonly echoedStateNumber: number;
}

export const BLANK_CELL: Cell = { text: '', isWide: false, style: DEFAULT_STYLE };

export function createBlankRow(columnCount: number, cell = BLANK_CELL): Row {
  return new Array<Cell>(columnCount).fill(cell);
}

export function createBlankScreen(size: TerminalSize): Screen {
  return {
    size,
    rows: new Array<Row>(size.rows).fill(createBlankRow(size.columns)),
    cursor: { rowIndex: 0, columnIndex: 0 },
    style: DEFAULT_STYLE,
    modes: new Set([CURSOR_VISIBLE_MODE]),
    title: '',
    clipboard: '',
    bellCount: 0,
    echoedStateNumber: 0,
  };
}
