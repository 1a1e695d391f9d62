import { getCodePointWidth } from '../characterWidth';
import type { Cell, Position, Row, Screen } from './screen';
import { BLANK_CELL, createBlankRow } from './screen';

const BACKSPACE_KEY = '\x7f';
const CURSOR_KEY_OFFSETS = new Map([
  ['\x1bOD', -1],
  ['\x1bOC', 1],
]);
/** Blanks, and what password prompts print as a mask, are no evidence that input is echoed. */
const INCONCLUSIVE_CHARACTER_PATTERN = /[ -/:-@[-`{-~xX·•●]/;

/** The text typed since the last unpredictable key, as it stands after one write. */
export interface LineState {
  characters: readonly string[];
  cursorIndex: number;
  /** The first input state that carries that write. */
  stateNumber: number;
}

export const EMPTY_LINE: LineState = { characters: [], cursorIndex: 0, stateNumber: 0 };

/** Returns undefined if the effect of `input` on `line` cannot be predicted. */
export function editLine(
  line: LineState,
  input: string,
  stateNumber: number,
): LineState | undefined {
  const characters = [...line.characters];
  let { cursorIndex } = line;
  const cursorOffset = CURSOR_KEY_OFFSETS.get(input);
  if (cursorOffset !== undefined) {
    cursorIndex += cursorOffset;
    const isInsideLine = cursorIndex >= 0 && cursorIndex <= characters.length;
    return isInsideLine ? { characters, cursorIndex, stateNumber } : undefined;
  }
  for (const character of input) {
    if (character === BACKSPACE_KEY && cursorIndex > 0) {
      characters.splice(--cursorIndex, 1);
    } else if (getCodePointWidth(character.codePointAt(0) ?? 0) === 1) {
      characters.splice(cursorIndex++, 0, character);
    } else {
      return undefined;
    }
  }
  return { characters, cursorIndex, stateNumber };
}

function getCellText(row: Row | undefined, columnIndex: number): string {
  return row?.[columnIndex]?.text || ' ';
}

/** Returns where `line` starts, assuming that its cursor is the cursor of `screen`. */
export function getLineOrigin({ cursor }: Screen, line: LineState): Position {
  return { rowIndex: cursor.rowIndex, columnIndex: cursor.columnIndex - line.cursorIndex };
}

function hasLineText(screen: Screen, origin: Position, { characters }: LineState): boolean {
  const row = screen.rows[origin.rowIndex];
  return characters.every((text, index) => getCellText(row, origin.columnIndex + index) === text);
}

export function isLineDisplayed(screen: Screen, origin: Position, line: LineState): boolean {
  return (
    screen.cursor.rowIndex === origin.rowIndex &&
    screen.cursor.columnIndex === origin.columnIndex + line.cursorIndex &&
    hasLineText(screen, origin, line)
  );
}

/** Whether the host printed `line` at the cursor between `previous` and `next`. */
export function isEchoObserved(previous: Screen, next: Screen, line: LineState): boolean {
  const origin = getLineOrigin(next, line);
  return (
    line.characters.some((character) => !INCONCLUSIVE_CHARACTER_PATTERN.test(character)) &&
    previous.cursor.rowIndex === origin.rowIndex &&
    previous.cursor.columnIndex >= origin.columnIndex &&
    hasLineText(next, origin, line) &&
    !hasLineText(previous, origin, line)
  );
}

/** Returns the text that an edit shifts. Two blanks end it, so a pane border does not move. */
function getTrailingCells(row: Row, startIndex: number): Row {
  let endIndex = startIndex;
  while (getCellText(row, endIndex) !== ' ' || getCellText(row, endIndex + 1) !== ' ') {
    endIndex += 1;
  }
  return row.slice(startIndex, endIndex);
}

/** Returns `screen`, which displays `echoedLine`, with `predictedLine` instead. */
export function replaceLine(
  screen: Screen,
  echoedLine: LineState,
  predictedLine: LineState,
  isUnderlined: boolean,
): Screen {
  const { rowIndex, columnIndex: startIndex } = getLineOrigin(screen, echoedLine);
  const row = screen.rows[rowIndex] ?? [];
  const { style } = row[startIndex + Math.max(echoedLine.cursorIndex - 1, 0)] ?? BLANK_CELL;
  const lineCells = predictedLine.characters.map((text, index): Cell =>
    text === echoedLine.characters[index]
      ? (row[startIndex + index] ?? BLANK_CELL)
      : { text, isWide: false, style: isUnderlined ? `${style};4` : style },
  );
  const deletedCount = Math.max(echoedLine.characters.length - lineCells.length, 0);
  const cells = [
    ...row.slice(0, startIndex),
    ...lineCells,
    ...getTrailingCells(row, startIndex + echoedLine.characters.length),
    ...createBlankRow(deletedCount, { ...BLANK_CELL, style }),
  ];
  const rows = [...screen.rows];
  rows[rowIndex] = row.map((cell, index) => cells[index] ?? cell);
  const cursor = { rowIndex, columnIndex: startIndex + predictedLine.cursorIndex };
  return { ...screen, rows, cursor };
}
