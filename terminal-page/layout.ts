import { debounce } from 'es-toolkit';
import { postToApp } from './bridge';
import type { Emulator } from './emulator';
import { measureGrid } from './gridGeometry';

/** Longer than the gap between the layout events of a keyboard animation or a rotation. */
const RESIZE_DEBOUNCE_MS = 150;

/** Fits the grid to the page. Each resize makes remote programs redraw, so bursts are merged. */
export function createLayout({ terminal, container, fitAddon, sessionId }: Emulator) {
  /** Aligns the grid with the bottom edge, or keeps the cursor row visible while it is too tall. */
  function alignGrid(): void {
    const { height, cellHeight } = measureGrid(terminal);
    const cursorBottom = (terminal.buffer.active.cursorY + 1) * cellHeight;
    const unusedHeight = Math.max(0, window.innerHeight - height);
    container.style.top = `${Math.min(unusedHeight, window.innerHeight - cursorBottom)}px`;
  }

  function fitGrid(): void {
    // The page has no size while another screen covers it.
    if (container.clientHeight === 0) {
      return;
    }
    const { cols, rows } = terminal;
    fitAddon.fit();
    alignGrid();
    if (terminal.cols !== cols || terminal.rows !== rows) {
      const size = { columns: terminal.cols, rows: terminal.rows };
      postToApp({ type: 'resize', sessionId, size });
    }
  }

  const scheduleFit = debounce(fitGrid, RESIZE_DEBOUNCE_MS);
  const observer = new ResizeObserver(() => {
    alignGrid();
    scheduleFit();
  });
  // The container follows the page's size, and its child follows the font's.
  for (const element of [container, ...container.children]) {
    observer.observe(element);
  }
  fitGrid();

  return {
    scheduleFit,
    dispose(): void {
      observer.disconnect();
      scheduleFit.cancel();
    },
  };
}
