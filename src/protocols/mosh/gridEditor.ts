import { clamp } from 'es-toolkit';
import { getCodePointWidth } from '../characterWidth';
import type { Cell, Row, Screen } from './screen';
import { BLANK_CELL, createBlankRow, DEFAULT_STYLE } from './screen';

/** One SGR attribute: an indexed colour, an RGB colour or a single number. */
const SGR_ATTRIBUTE_PATTERN = /[34]8;5;\d+|[34]8;2;\d+;\d+;\d+|\d+/g;
const BACKGROUND_ATTRIBUTE_PATTERN = /^(4[0-8]|10[0-7])\b/;

/** Erasing keeps the background colour of `style` and nothing else. */
function createErasedCell(style: string): Cell {
  const background = style
    .match(SGR_ATTRIBUTE_PATTERN)
    ?.find((attribute) => BACKGROUND_ATTRIBUTE_PATTERN.test(attribute));
  return background ? { ...BLANK_CELL, style: `${DEFAULT_STYLE};${background}` } : BLANK_CELL;
}

/** Cursor and cell operations on a copy of `baseScreen`. A row is copied when it is first written. */
export function createGridEditor(baseScreen: Screen) {
  const { columns: columnCount, rows: rowCount } = baseScreen.size;
  const rows = [...baseScreen.rows];
  const writableRows = new Map<Row, Cell[]>();
  let { style } = baseScreen;
  // `columnIndex` equals `columnCount` while a wrap is deferred.
  let { rowIndex, columnIndex } = baseScreen.cursor;
  let scrollRegion = { topIndex: 0, bottomIndex: rowCount - 1 };
  let lastPrintedColumnIndex = columnIndex;

  function getWritableRow(): Cell[] {
    const row = rows[rowIndex] ?? [];
    const cells = writableRows.get(row) ?? [...row];
    writableRows.set(cells, cells);
    rows[rowIndex] = cells;
    return cells;
  }

  function moveCursor(newRowIndex: number, newColumnIndex: number): void {
    rowIndex = clamp(newRowIndex, 0, rowCount - 1);
    columnIndex = clamp(newColumnIndex, 0, columnCount - 1);
  }

  function feedLine(): void {
    if (rowIndex === scrollRegion.bottomIndex) {
      rows.splice(scrollRegion.topIndex, 1);
      rows.splice(rowIndex, 0, createBlankRow(columnCount, createErasedCell(style)));
    } else {
      moveCursor(rowIndex + 1, columnIndex);
    }
  }

  function printText(text: string): void {
    let cells = getWritableRow();
    for (const character of text) {
      const width = getCodePointWidth(character.codePointAt(0) ?? 0);
      if (width === 0) {
        const cell = cells[lastPrintedColumnIndex] ?? BLANK_CELL;
        cells[lastPrintedColumnIndex] = { ...cell, text: cell.text + character };
        continue;
      }
      if (columnIndex === columnCount) {
        cells[columnCount - 1] = { ...(cells.at(-1) ?? BLANK_CELL), isWrapped: true };
        columnIndex = 0;
        feedLine();
        cells = getWritableRow();
      }
      lastPrintedColumnIndex = columnIndex;
      cells[columnIndex++] = { text: character, isWide: width === 2, style };
      if (width === 2 && columnIndex < columnCount) {
        cells[columnIndex++] = createErasedCell(style);
      }
    }
  }

  function eraseCells(cellCount: number): void {
    getWritableRow().fill(createErasedCell(style), columnIndex, columnIndex + cellCount);
  }

  function eraseScreen(): void {
    rows.fill(createBlankRow(columnCount, createErasedCell(style)));
  }

  function setScrollRegion(topIndex: number, bottomIndex: number): void {
    if (topIndex <= bottomIndex) {
      scrollRegion = { topIndex, bottomIndex };
    }
    moveCursor(0, 0);
  }

  function setStyle(newStyle: string): void {
    style = newStyle;
  }

  function getGrid(): Pick<Screen, 'rows' | 'cursor' | 'style'> {
    const cursor = { rowIndex, columnIndex: Math.min(columnIndex, columnCount - 1) };
    return { rows, cursor, style };
  }

  return {
    moveCursor,
    moveCursorLeft: (cellCount: number) => moveCursor(rowIndex, columnIndex - cellCount),
    feedLine,
    printText,
    eraseCells,
    eraseScreen,
    setScrollRegion,
    setStyle,
    getGrid,
  };
}
