import type { Terminal } from '@xterm/xterm';
import { clamp, invariant } from 'es-toolkit';

export interface Point {
  clientX: number;
  clientY: number;
}

export function getGridElement(terminal: Terminal): Element {
  const gridElement = terminal.element?.querySelector('.xterm-screen');
  invariant(gridElement, 'getGridElement was called before terminal.open');
  return gridElement;
}

export function measureGrid(terminal: Terminal) {
  const { left, top, width, height } = getGridElement(terminal).getBoundingClientRect();
  return {
    left,
    top,
    height,
    cellWidth: width / terminal.cols,
    cellHeight: height / terminal.rows,
  };
}

/** Returns the index in the buffer of the visible cell nearest to the point. */
export function getCellIndex(terminal: Terminal, { clientX, clientY }: Point): number {
  const { left, top, cellWidth, cellHeight } = measureGrid(terminal);
  const column = clamp(Math.floor((clientX - left) / cellWidth), 0, terminal.cols - 1);
  const row = clamp(Math.floor((clientY - top) / cellHeight), 0, terminal.rows - 1);
  return (terminal.buffer.active.viewportY + row) * terminal.cols + column;
}

export function getCellRect(terminal: Terminal, index: number): DOMRect {
  const { left, top, cellWidth, cellHeight } = measureGrid(terminal);
  const column = index % terminal.cols;
  const row = Math.floor(index / terminal.cols) - terminal.buffer.active.viewportY;
  return new DOMRect(left + column * cellWidth, top + row * cellHeight, cellWidth, cellHeight);
}
