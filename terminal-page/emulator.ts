import { concatBytes } from '@noble/hashes/utils.js';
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
import { getGridElement } from './gridGeometry';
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
  const pendingReports: Uint8Array[] = [];
  // zellij asks for all 256 colours, and types into the pane each answer that takes over 500 ms.
  const canAnswerQueries = multiplexerKind !== 'zellij';
  let isReplaying = false;

  function postReports(): void {
    const base64 = encodeBase64(concatBytes(...pendingReports.splice(0)));
    if (base64 !== '') {
      postToApp({ type: 'report', sessionId, base64 });
    }
  }

  container.hidden = true;
  // Keeps focus and screen readers away from xterm.js's own text area.
  container.inert = true;
  terminal.loadAddon(fitAddon);
  terminal.unicode.register(xtermUnicodeProvider);
  terminal.unicode.activeVersion = xtermUnicodeProvider.version;
  terminal.onData((text) => pendingReports.push(encodeUtf8(text)));
  terminal.onBinary((binaryText) => pendingReports.push(decodeBase64(btoa(binaryText))));
  terminal.parser.registerOscHandler(CLIPBOARD_OSC_ID, (payload) => {
    const text = parseClipboardWrite(payload);
    if (text !== undefined && !isReplaying && !container.hidden) {
      postToApp({ type: 'copy', text });
    }
    return true;
  });
  followCursorShape(terminal);
  terminal.write(SELECT_NORMAL_BUFFER + snapshot.data, postPreview);

  return {
    sessionId,
    multiplexerKind,
    terminal,
    container,
    fitAddon,
    writeOutput({ base64, isReplay, isSnapshotDue }: AppMessageOf<'output'>): void {
      isReplaying = isReplay;
      terminal.write(decodeBase64(base64), () => {
        if (isReplay || !canAnswerQueries) {
          pendingReports.length = 0;
        }
        postReports();
        postPreview();
        const newSnapshot = isSnapshotDue ? serializeScreen() : undefined;
        postToApp({ type: 'outputParsed', sessionId, snapshot: newSnapshot });
      });
    },
    /** xterm.js encodes each event in the mouse protocol that the remote program selected. */
    forwardMouseEvents(events: MouseEvent[]): void {
      events.forEach((event) => getGridElement(terminal).dispatchEvent(event));
      postReports();
    },
    dispose(): void {
      postPreview.cancel();
      terminal.dispose();
      container.remove();
    },
  };
}
