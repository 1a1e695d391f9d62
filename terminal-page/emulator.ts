import { FitAddon } from '@xterm/addon-fit';
import { Terminal } from '@xterm/xterm';
import { throttle } from 'es-toolkit';
import { xtermUnicodeProvider } from '../src/protocols/characterWidth';
import type { AppMessageOf } from '../src/services/terminal/pageMessages';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../src/utils/encoding';
import { appendElement } from './appendElement';
import { postToApp } from './bridge';
import { readPreviewLines } from './bufferText';
import { CLIPBOARD_OSC_ID, parseClipboardWrite } from './clipboardSequence';
import { createScreenSerializer } from './screenSerializer';

const SCROLLBACK_LINE_COUNT = 5_000;
const PREVIEW_INTERVAL_MS = 1_000;
/** xterm.js never has focus here, and without it draws no cursor until a buffer is selected. */
const SELECT_NORMAL_BUFFER = '\x1b[?47l';
/** DECSCUSR numbers the shapes in pairs, blinking and steady, from 1. */
const CURSOR_SHAPES = ['block', 'underline', 'bar'] as const;

export type Emulator = ReturnType<typeof createEmulator>;

function followCursorShape(terminal: Terminal): void {
  terminal.parser.registerCsiHandler({ intermediates: ' ', final: 'q' }, ([shapeNumber]) => {
    const shapeIndex = Math.ceil(Number(shapeNumber) / 2) - 1;
    terminal.options.cursorInactiveStyle = CURSOR_SHAPES[shapeIndex] ?? 'block';
    return false;
  });
}

/** Creates one session's terminal. It parses output and answers queries even while hidden. */
export function createEmulator({
  sessionId,
  multiplexerKind,
  snapshot,
}: AppMessageOf<'restoreScreen'>) {
  const terminal = new Terminal({
    cols: snapshot.size.columns,
    rows: snapshot.size.rows,
    scrollback: SCROLLBACK_LINE_COUNT,
    cursorInactiveStyle: 'block',
    allowProposedApi: true,
    // A parser warning would quote terminal output.
    logLevel: 'off',
    linkHandler: { activate: (_event, url) => postToApp({ type: 'link', url }) },
  });
  const container = appendElement('div', 'screen');
  const fitAddon = new FitAddon();
  const serializeScreen = createScreenSerializer(terminal);
  const postPreview = throttle(() => {
    postToApp({ type: 'preview', sessionId, lines: readPreviewLines(terminal, multiplexerKind) });
  }, PREVIEW_INTERVAL_MS);
  let isReplaying = false;

  function postReport(base64: string): void {
    if (!isReplaying && base64 !== '') {
      postToApp({ type: 'report', sessionId, base64 });
    }
  }

  function parseOutput(data: string | Uint8Array, isReplay: boolean, onParsed?: () => void): void {
    // Writes are queued, so the flag changes in the queue's order too.
    terminal.write('', () => {
      isReplaying = isReplay;
    });
    terminal.write(data, () => {
      isReplaying = false;
      onParsed?.();
      postPreview();
    });
  }

  container.hidden = true;
  // Keeps focus and screen readers away from xterm.js's own text area.
  container.inert = true;
  terminal.loadAddon(fitAddon);
  terminal.unicode.register(xtermUnicodeProvider);
  terminal.unicode.activeVersion = xtermUnicodeProvider.version;
  terminal.onData((text) => postReport(encodeBase64(encodeUtf8(text))));
  terminal.onBinary((binaryText) => postReport(btoa(binaryText)));
  terminal.parser.registerOscHandler(CLIPBOARD_OSC_ID, (payload) => {
    const text = parseClipboardWrite(payload);
    if (text !== undefined && !isReplaying && !container.hidden) {
      postToApp({ type: 'copy', text });
    }
    return true;
  });
  followCursorShape(terminal);
  parseOutput(SELECT_NORMAL_BUFFER + snapshot.data, true);

  return {
    sessionId,
    multiplexerKind,
    terminal,
    container,
    fitAddon,
    writeOutput({ base64, isReplay, isSnapshotDue }: AppMessageOf<'output'>): void {
      parseOutput(decodeBase64(base64), isReplay, () => {
        const newSnapshot = isSnapshotDue ? serializeScreen() : undefined;
        postToApp({ type: 'outputParsed', sessionId, snapshot: newSnapshot });
      });
    },
    dispose(): void {
      postPreview.cancel();
      terminal.dispose();
      container.remove();
    },
  };
}
