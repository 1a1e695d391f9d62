import type { TerminalSize } from '../terminalTransport.types';
import type { Cell, Row, Screen } from './screen';
import { BLANK_CELL, CURSOR_VISIBLE_MODE, MOUSE_PROTOCOL_MODES } from './screen';

const CSI = '\x1b[';
const OSC = '\x1b]';
const BEL = '\x07';
/** Reverse video, mouse reporting, focus events, mouse encodings and bracketed paste. */
const FORWARDED_MODES = [5, ...MOUSE_PROTOCOL_MODES, 1004, 1005, 1006, 1015, 2004];
/** mosh-server expects these always, and converts them for a program in normal mode. */
const ENABLE_APPLICATION_CURSOR_KEYS = `${CSI}?1h`;
const RESET_SCROLL_REGION = `${CSI}r`;
/** A terminal that shrinks moves rows to its scrollback, where the repaint would duplicate them. */
const ERASE_SCROLLBACK = `${CSI}3J`;
const NON_ASCII_PATTERN = /[^ -~]/;

function areCellsEqual(left: Cell, right: Cell | undefined): boolean {
  return left.text === right?.text && left.style === right.style;
}

function areRowsEqual(left: Row, right: Row): boolean {
  return (
    left === right ||
    (left.length === right.length && left.every((cell, index) => areCellsEqual(cell, right[index])))
  );
}

function isRowWrapped(screen: Screen | undefined, rowIndex: number): boolean {
  return screen?.rows[rowIndex]?.at(-1)?.isWrapped === true;
}

/** Draws the first `columnCount` cells of `row`, starting with the cursor in the first column. */
function renderRow(row: Row, columnCount: number, isContinuation: boolean): string {
  let endIndex = Math.min(row.length, columnCount);
  while (areCellsEqual(BLANK_CELL, row[endIndex - 1])) {
    endIndex -= 1;
  }
  let { style } = BLANK_CELL;
  // Erasing the line, unlike erasing its cells, also separates it from a wrapped row above.
  let output = `${CSI}${style}m${CSI}${isContinuation ? `${columnCount}X` : 'K'}`;
  let columnIndex = 0;
  while (columnIndex < endIndex) {
    const cell = row[columnIndex] ?? BLANK_CELL;
    if (cell.style !== style) {
      style = cell.style;
      output += `${CSI}${style}m`;
    }
    columnIndex += cell.isWide ? 2 : 1;
    output += cell.text === '' || columnIndex > columnCount ? ' ' : cell.text;
    // If the terminal disagrees about a width, the rest of the row still stays aligned.
    if (NON_ASCII_PATTERN.test(cell.text)) {
      output += `${CSI}${columnIndex + 1}G`;
    }
  }
  return output;
}

function renderRows(previous: Screen | undefined, next: Screen, size: TerminalSize): string {
  let output = '';
  for (let rowIndex = 0; rowIndex < size.rows; rowIndex++) {
    const row = next.rows[rowIndex] ?? [];
    const isContinuation = isRowWrapped(next, rowIndex - 1);
    const isNewlyWrapped =
      rowIndex < size.rows - 1 && isRowWrapped(next, rowIndex) && !isRowWrapped(previous, rowIndex);
    if (isNewlyWrapped) {
      // Printing across the margin makes the terminal copy both rows as one line.
      output += `${CSI}${rowIndex + 1};${size.columns}H  `;
    }
    const hasWrapChanged =
      isNewlyWrapped || isContinuation !== isRowWrapped(previous, rowIndex - 1);
    if (!previous || hasWrapChanged || !areRowsEqual(row, previous.rows[rowIndex] ?? [])) {
      output += `${CSI}${rowIndex + 1}H${renderRow(row, size.columns, isContinuation)}`;
    }
  }
  return output;
}

function renderModes(previous: Screen | undefined, next: Screen): string {
  const changedModes = [CURSOR_VISIBLE_MODE, ...FORWARDED_MODES].filter(
    (mode) => previous?.modes.has(mode) !== next.modes.has(mode),
  );
  // Resetting one mouse mode also resets the others, so every reset comes first.
  return [
    ...changedModes.filter((mode) => !next.modes.has(mode)).map((mode) => `${CSI}?${mode}l`),
    ...changedModes.filter((mode) => next.modes.has(mode)).map((mode) => `${CSI}?${mode}h`),
  ].join('');
}

function renderCursor({ cursor }: Screen): string {
  return `${CSI}${cursor.rowIndex + 1};${cursor.columnIndex + 1}H`;
}

/**
 * Returns the output that changes a terminal of `size` from `previous` to `next`, or repaints it if
 * `previous` is undefined. `size` differs from `next.size` while a resize is in flight.
 */
export function renderScreen(
  previous: Screen | undefined,
  next: Screen,
  size: TerminalSize,
): string {
  let output = previous
    ? ''
    : ENABLE_APPLICATION_CURSOR_KEYS + RESET_SCROLL_REGION + ERASE_SCROLLBACK;
  output += renderRows(previous, next, size);
  if (!previous || output !== '' || renderCursor(previous) !== renderCursor(next)) {
    output += renderCursor(next);
  }
  if (next.title !== (previous?.title ?? '')) {
    output += `${OSC}2;${next.title}${BEL}`;
  }
  return output + renderModes(previous, next);
}

/** Returns the bell and clipboard events between two screens, which a repaint must not repeat. */
export function renderEvents(previous: Screen, next: Screen): string {
  const bell = next.bellCount > previous.bellCount ? BEL : '';
  return next.clipboard === previous.clipboard ? bell : `${bell}${OSC}52;c;${next.clipboard}${BEL}`;
}
