import { SerializeAddon } from '@xterm/addon-serialize';
import type { Terminal } from '@xterm/xterm';
import type { ScreenSnapshot } from '../src/services/terminal/pageMessages';

/** Returns a function that serializes `terminal`, with the scroll region that the addon omits. */
export function createScreenSerializer(terminal: Terminal): () => ScreenSnapshot {
  const addon = new SerializeAddon();
  let scrollRegion = '';

  function resetScrollRegion(): boolean {
    scrollRegion = '';
    return false;
  }

  terminal.loadAddon(addon);
  terminal.onResize(resetScrollRegion);
  terminal.buffer.onBufferChange(resetScrollRegion);
  // A handler that returns false leaves the sequence to xterm.js as well.
  terminal.parser.registerEscHandler({ final: 'c' }, resetScrollRegion);
  terminal.parser.registerCsiHandler({ intermediates: '!', final: 'p' }, resetScrollRegion);
  terminal.parser.registerCsiHandler({ final: 'r' }, (parameters) => {
    scrollRegion = `\x1b[${parameters.join(';')}r`;
    return false;
  });

  return () => {
    const { cursorX, cursorY } = terminal.buffer.active;
    // Setting the region moves the cursor, and the addon's position is wrong after a full row.
    // Only the addon can restore a cursor that is about to wrap, though.
    const isAboutToWrap = cursorX === terminal.cols && scrollRegion === '';
    const suffix = isAboutToWrap ? '' : `${scrollRegion}\x1b[${cursorY + 1};${cursorX + 1}H`;
    return {
      data: addon.serialize() + suffix,
      size: { columns: terminal.cols, rows: terminal.rows },
    };
  };
}
