import type { Terminal } from '@xterm/xterm';
import { throttle } from 'es-toolkit';
import { appendElement } from './appendElement';
import { readRows } from './bufferText';
import { measureGrid } from './gridGeometry';

const UPDATE_INTERVAL_MS = 250;

/**
 * Mirrors the visible rows as transparent text for screen readers. xterm.js's `screenReaderMode`
 * depends on its own text area having focus, and handles every character of a flood.
 */
export function createScreenText(terminal: Terminal) {
  const list = appendElement('div', 'screen-text');
  list.role = 'list';

  function updateRows(): void {
    const { left, top, cellHeight } = measureGrid(terminal);
    const { fontSize = 0, fontFamily = '' } = terminal.options;
    list.style.font = `${fontSize}px/${cellHeight}px ${fontFamily}`;
    list.style.translate = `${left}px ${top}px`;
    while (list.children.length > terminal.rows) {
      list.lastElementChild?.remove();
    }
    readRows(terminal, terminal.buffer.active.viewportY).forEach((text, index) => {
      // Reusing a row keeps the screen reader's position.
      const row = list.children[index] ?? list.appendChild(document.createElement('div'));
      row.role = 'listitem';
      if (row.textContent !== `${text}\n`) {
        row.textContent = `${text}\n`;
      }
    });
  }

  // A leading update would lengthen the frame that shows an echo.
  const scheduleUpdate = throttle(updateRows, UPDATE_INTERVAL_MS, { edges: ['trailing'] });

  return {
    scheduleUpdate,
    dispose(): void {
      scheduleUpdate.cancel();
      list.remove();
    },
  };
}
