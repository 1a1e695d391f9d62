import type { Terminal } from '@xterm/xterm';
import { throttle } from 'es-toolkit';
import { appendElement } from './appendElement';
import { readRow } from './bufferText';
import { measureGrid } from './gridGeometry';

const FULL_UPDATE_INTERVAL_MS = 250;

/**
 * Mirrors the visible rows as transparent text for screen readers. xterm.js's `screenReaderMode`
 * depends on its own text area having focus, and handles every character of a flood.
 */
export function createScreenText(terminal: Terminal) {
  const list = appendElement('div', 'screen-text');
  list.role = 'list';

  function updateRows(firstIndex: number, lastIndex: number): void {
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const text = `${readRow(terminal, terminal.buffer.active.viewportY + index)}\n`;
      // Reusing a row keeps the screen reader's position.
      const row = list.children[index] ?? list.appendChild(document.createElement('div'));
      row.role = 'listitem';
      if (row.textContent !== text) {
        row.textContent = text;
      }
    }
  }

  function updateScreen(): void {
    const { left, top, cellHeight } = measureGrid(terminal);
    const { fontSize = 0, fontFamily = '' } = terminal.options;
    list.style.font = `${fontSize}px/${cellHeight}px ${fontFamily}`;
    list.style.setProperty('--row-height', `${cellHeight}px`);
    list.style.translate = `${left}px ${top}px`;
    while (list.children.length > terminal.rows) {
      list.lastElementChild?.remove();
    }
    updateRows(0, terminal.rows - 1);
  }

  const scheduleUpdate = throttle(updateScreen, FULL_UPDATE_INTERVAL_MS, { edges: ['trailing'] });
  const subscription = terminal.onRender(({ start, end }) => {
    const isPartial = end - start + 1 < terminal.rows;
    // A scheduled update takes a frame of its own, which would delay the next key's echo.
    if (isPartial && list.children.length === terminal.rows) {
      updateRows(start, end);
    } else {
      scheduleUpdate();
    }
  });
  scheduleUpdate();

  return {
    dispose(): void {
      subscription.dispose();
      scheduleUpdate.cancel();
      list.remove();
    },
  };
}
