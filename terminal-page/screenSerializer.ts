import { SerializeAddon } from '@xterm/addon-serialize';
import type { Terminal } from '@xterm/xterm';
import type { ScreenSnapshot } from '../src/services/terminal/pageMessages';

function overrideProperty<Target extends object, Key extends keyof Target>(
  target: Target,
  key: Key,
  value: Target[Key],
): Target {
  return new Proxy(target, {
    get: (_target, name) => (name === key ? value : Reflect.get(target, name)),
  });
}

/** Hides the cells that a resize cut off the alternate buffer, which the addon would include. */
function clipAlternateBuffer(terminal: Terminal): Terminal {
  const { buffer } = terminal;
  const clippedBuffer = overrideProperty(buffer.alternate, 'getLine', (row) => {
    const line = buffer.alternate.getLine(row);
    return line && overrideProperty(line, 'length', Math.min(line.length, terminal.cols));
  });
  return overrideProperty(terminal, 'buffer', overrideProperty(buffer, 'alternate', clippedBuffer));
}

/** Returns a function that serializes `terminal`, with the scroll region that the addon omits. */
export function createScreenSerializer(terminal: Terminal): () => ScreenSnapshot {
  const addon = new SerializeAddon();
  let scrollRegion = '';

  function resetScrollRegion(): boolean {
    scrollRegion = '';
    return false;
  }

  addon.activate(clipAlternateBuffer(terminal));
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
