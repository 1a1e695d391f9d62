import { Terminal } from '@xterm/headless';
import { range } from 'es-toolkit';
import { xtermUnicodeProvider } from '../../src/protocols/characterWidth';
import type { TerminalSize } from '../../src/protocols/terminalTransport.types';

/** An xterm.js terminal with the app's width table, to read what a user would see. */
export function createHeadlessScreen({ columns, rows }: TerminalSize = { columns: 80, rows: 24 }) {
  const terminal = new Terminal({ cols: columns, rows, allowProposedApi: true });
  terminal.unicode.register(xtermUnicodeProvider);
  terminal.unicode.activeVersion = xtermUnicodeProvider.version;

  /** Returns the visible rows without trailing blanks. Parsing is asynchronous: see `flush`. */
  function readLines(): string[] {
    const buffer = terminal.buffer.active;
    return range(terminal.rows).map(
      (rowIndex) =>
        buffer
          .getLine(buffer.baseY + rowIndex)
          ?.translateToString()
          .trimEnd() ?? '',
    );
  }

  return {
    terminal,
    write: (output: Uint8Array | string) => terminal.write(output),
    /** Resolves once everything written so far has been parsed. */
    flush: () => new Promise<void>((resolve) => terminal.write('', resolve)),
    resize: (size: TerminalSize) => terminal.resize(size.columns, size.rows),
    readLines,
    readText: () => readLines().join('\n').trimEnd(),
  };
}
