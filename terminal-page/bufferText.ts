import type { IBuffer, IBufferRange, Terminal } from '@xterm/xterm';
import { range } from 'es-toolkit';
import type { MultiplexerKind } from '../src/types/host.types';

const PREVIEW_LINE_COUNT = 4;
const MAX_WORD_CELL_COUNT = 4_096;
/** Box drawing and block elements. */
const FRAME_PATTERN = /[\u2500-\u259f]/g;
/** The private use area, whose symbols only the terminal's fallback font has. */
const SYMBOL_PATTERN = /\p{Co}/gu;
const WORD_SEPARATOR_PATTERN = /[\s"'`()<>[\]{},;|\u2500-\u259f]/;
const LINK_SEPARATOR_PATTERN = /[\s"`<>\u2500-\u259f]/;

type TextGrid = Pick<Terminal, 'cols' | 'rows'> & { buffer: { active: IBuffer } };

/** Inclusive cell indexes. A cell's index is `bufferRow * cols + column`. */
export interface CellRange {
  startIndex: number;
  endIndex: number;
}

/**
 * Returns the text of one row of the buffer. Every reader stops at `cols`, because the alternate
 * buffer's lines keep the cells that a resize cut off.
 */
export function readRow({ buffer, cols }: TextGrid, rowIndex: number): string {
  return buffer.active.getLine(rowIndex)?.translateToString(false, 0, cols).trimEnd() ?? '';
}

/** Returns the text of a selection, with wrapped rows joined. `end.x` is exclusive. */
export function readRange({ buffer, cols }: TextGrid, { start, end }: IBufferRange): string {
  return range(start.y, end.y + 1)
    .map((row) => {
      const line = buffer.active.getLine(row);
      const text = line?.translateToString(
        true,
        row === start.y ? start.x : 0,
        row === end.y ? end.x : cols,
      );
      return (row === start.y || line?.isWrapped ? '' : '\n') + (text ?? '');
    })
    .join('')
    .replaceAll('\u00a0', ' ');
}

/** Returns the last lines that have a letter or a digit, without a multiplexer's status bars. */
export function readPreviewLines(grid: TextGrid, multiplexerKind?: MultiplexerKind): string[] {
  return range(grid.rows)
    .map((index) => readRow(grid, grid.buffer.active.baseY + index))
    .slice(multiplexerKind === 'zellij' ? 2 : 0, multiplexerKind ? -1 : undefined)
    .map((line) => line.replace(FRAME_PATTERN, '').replace(SYMBOL_PATTERN, '').trimEnd())
    .filter((line) => /[\p{L}\p{N}$%]/u.test(line))
    .slice(-PREVIEW_LINE_COUNT);
}

/** Removes padding, and in zellij the pane frame, where a row that reaches it is a wrapped one. */
export function cleanSelectedText(text: string, multiplexerKind?: MultiplexerKind): string {
  const content =
    multiplexerKind === 'zellij' ? text.replace(/(\S)│\n│/g, '$1').replace(/^│|│$/gm, '') : text;
  return content
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trimEnd();
}

/** Returns a space for a blank cell, and nothing for the second cell of a wide character. */
function readCell({ buffer, cols }: TextGrid, index: number): string {
  const row = Math.floor(index / cols);
  const isInBuffer = row >= 0 && row < buffer.active.length;
  const cell = isInBuffer ? buffer.active.getLine(row)?.getCell(index % cols) : undefined;
  return cell?.getWidth() === 0 ? '' : (cell?.getChars() ?? '').padEnd(1);
}

/** Continues across full rows, because a multiplexer repaints a wrapped line as separate rows. */
function expandRange(grid: TextGrid, index: number, separatorPattern: RegExp): CellRange {
  function findBoundary(step: number): number {
    let boundary = index;
    while (
      Math.abs(boundary - index) < MAX_WORD_CELL_COUNT &&
      !separatorPattern.test(readCell(grid, boundary) + readCell(grid, boundary + step))
    ) {
      boundary += step;
    }
    return boundary;
  }
  return { startIndex: findBoundary(-1), endIndex: findBoundary(1) };
}

export function findWordRange(grid: TextGrid, index: number): CellRange {
  return expandRange(grid, index, WORD_SEPARATOR_PATTERN);
}

/** Returns the http or https URL at cell `index`, without the punctuation of its sentence. */
export function findLink(grid: TextGrid, index: number): string | undefined {
  const { startIndex, endIndex } = expandRange(grid, index, LINK_SEPARATOR_PATTERN);
  const cells = range(startIndex, endIndex + 1).map((cellIndex) => readCell(grid, cellIndex));
  const url = /https?:\/\/.+/i.exec(cells.join(''))?.[0];
  return url?.replace(url.includes('(') ? /[.,:;!?'\]}]+$/ : /[.,:;!?'\]})]+$/, '');
}
