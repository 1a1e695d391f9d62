import type { Terminal } from '@xterm/xterm';
import { clamp } from 'es-toolkit';
import { appendElement } from './appendElement';
import type { CellRange } from './bufferText';
import { findWordRange } from './bufferText';
import type { Point } from './gridGeometry';
import { getCellIndex, getCellRect, measureGrid } from './gridGeometry';

const HANDLE_RADIUS_PX = 7;

/** Adds touch handles to xterm.js's selection, which joins wrapped lines when it is read. */
export function createSelection(terminal: Terminal) {
  const startHandle = createHandle('startIndex', 'endIndex');
  const endHandle = createHandle('endIndex', 'startIndex');
  /** The cells that stay selected during a drag. */
  let anchor: CellRange = { startIndex: 0, endIndex: 0 };

  function getRange(): CellRange | undefined {
    const position = terminal.getSelectionPosition();
    return (
      position && {
        startIndex: position.start.y * terminal.cols + position.start.x,
        endIndex: position.end.y * terminal.cols + position.end.x - 1,
      }
    );
  }

  function selectCells(startIndex: number, endIndex: number): void {
    const { cols } = terminal;
    terminal.select(startIndex % cols, Math.floor(startIndex / cols), endIndex - startIndex + 1);
  }

  function setAnchorCell(index: number): void {
    anchor = { startIndex: index, endIndex: index };
  }

  function extendSelection(point: Point): void {
    const { top, height } = measureGrid(terminal);
    terminal.scrollLines(Math.sign(point.clientY - clamp(point.clientY, top, top + height)));
    const index = getCellIndex(terminal, point);
    selectCells(Math.min(anchor.startIndex, index), Math.max(anchor.endIndex, index));
  }

  function createHandle(movingEnd: keyof CellRange, fixedEnd: keyof CellRange): HTMLElement {
    const handle = appendElement('div', 'selection-handle');
    /** From the finger to the centre of the cell that it moves. */
    let offset = { x: 0, y: 0 };

    handle.hidden = true;
    handle.addEventListener('mousedown', (event) => event.preventDefault());
    handle.addEventListener('pointerdown', ({ pointerId, clientX, clientY }) => {
      const range = getRange();
      if (range) {
        const { x, y, width, height } = getCellRect(terminal, range[movingEnd]);
        offset = { x: x + width / 2 - clientX, y: y + height / 2 - clientY };
        setAnchorCell(range[fixedEnd]);
        handle.setPointerCapture(pointerId);
      }
    });
    handle.addEventListener('pointermove', ({ pointerId, clientX, clientY }) => {
      if (handle.hasPointerCapture(pointerId)) {
        extendSelection({ clientX: clientX + offset.x, clientY: clientY + offset.y });
      }
    });
    return handle;
  }

  function moveHandle(handle: HTMLElement, left: number, top: number): void {
    // The handle of a cell on the first or last row stays inside the page.
    const insideTop = clamp(top, HANDLE_RADIUS_PX, window.innerHeight - HANDLE_RADIUS_PX);
    const isCellVisible = Math.abs(insideTop - top) <= 2 * HANDLE_RADIUS_PX;
    handle.style.left = `${left}px`;
    handle.style.top = `${isCellVisible ? insideTop : top}px`;
  }

  return {
    extendSelection,
    startSelection: (point: Point) => setAnchorCell(getCellIndex(terminal, point)),
    selectWord(point: Point): void {
      anchor = findWordRange(terminal, getCellIndex(terminal, point));
      selectCells(anchor.startIndex, anchor.endIndex);
    },
    selectScreen(): void {
      terminal.select(0, terminal.buffer.active.viewportY, terminal.rows * terminal.cols);
    },
    updateHandles(): void {
      const range = getRange();
      startHandle.hidden = !range;
      endHandle.hidden = !range;
      if (range) {
        const { left, top } = getCellRect(terminal, range.startIndex);
        const { right, bottom } = getCellRect(terminal, range.endIndex);
        moveHandle(startHandle, left, top - HANDLE_RADIUS_PX / 2);
        moveHandle(endHandle, right, bottom + HANDLE_RADIUS_PX / 2);
      }
    },
    dispose(): void {
      terminal.clearSelection();
      startHandle.remove();
      endHandle.remove();
    },
  };
}
