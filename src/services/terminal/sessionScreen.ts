import { concatBytes } from '@noble/hashes/utils.js';
import type { Session } from '../../types/session.types';
import { encodeBase64, encodeUtf8 } from '../../utils/encoding';
import type { SessionService } from '../sessions/sessionService.types';
import { createBackpressure } from './backpressure';
import { createModeTracker } from './modeTracker';
import { createOutputLog } from './outputLog';
import type { PostToPage, ScreenSnapshot } from './pageMessages';
import { getCompleteLength } from './sequenceBoundary';

export const SNAPSHOT_INTERVAL_BYTES = 1024 * 1024;
export const MAX_LOG_BYTES = 2 * SNAPSHOT_INTERVAL_BYTES;
const BYTES_KEPT_ON_OVERFLOW = 256 * 1024;
/**
 * How late a page that was still loading may answer a query. tmux types a late answer into the
 * pane, while fish waits several seconds for one.
 */
const MAX_REPLY_DELAY_MS = { multiplexer: 500, plainShell: 5_000 };

export type SessionScreen = ReturnType<typeof createSessionScreen>;

/**
 * Keeps a session's last snapshot and the output since, and feeds them to the current page. One
 * batch is unacknowledged at a time, so output is sent at once when idle and batched under load.
 */
export function createSessionScreen(
  { id: sessionId, multiplexerKind }: Session,
  sessionService: SessionService,
) {
  const log = createOutputLog();
  const modes = createModeTracker();
  const backpressure = createBackpressure((isPaused) =>
    sessionService.setOutputPaused(sessionId, isPaused),
  );
  let snapshot = createBlankSnapshot();
  let incompleteBytes: Uint8Array = new Uint8Array();
  let postToPage: PostToPage | undefined;
  let hasOutput = false;
  let isAwaitingPage = false;
  const due = { restore: false, redraw: false, snapshot: false };

  function createBlankSnapshot(): ScreenSnapshot {
    return { data: modes.serializeScreenMode(), size: sessionService.getSessionSize(sessionId) };
  }

  function postNextBatch(post: PostToPage): void {
    if (due.restore) {
      due.restore = false;
      log.rewindLog(MAX_REPLY_DELAY_MS[multiplexerKind ? 'multiplexer' : 'plainShell']);
      const data = snapshot.data + modes.serializeInputModes();
      post({ type: 'restoreScreen', sessionId, multiplexerKind, snapshot: { ...snapshot, data } });
    }
    if (log.getUnsentByteCount() > 0 || due.snapshot) {
      const { bytes, isReplay } = log.takeBatch();
      const isSnapshotDue = due.snapshot || log.getSentByteCount() >= SNAPSHOT_INTERVAL_BYTES;
      due.snapshot = false;
      isAwaitingPage = true;
      post({ type: 'output', sessionId, base64: encodeBase64(bytes), isReplay, isSnapshotDue });
    }
    if (due.redraw) {
      due.redraw = false;
      sessionService.forceRedraw(sessionId);
    }
  }

  function feedPage(): void {
    if (postToPage && !isAwaitingPage) {
      postNextBatch(postToPage);
    }
    backpressure.setBacklog(postToPage ? log.getUnsentByteCount() : 0);
  }

  return {
    modes,
    dispose: backpressure.dispose,
    appendOutput(newBytes: Uint8Array): void {
      // A chunk never ends inside a sequence, so that a replay can start at any chunk.
      const bytes = concatBytes(incompleteBytes, newBytes);
      const chunk = bytes.subarray(0, getCompleteLength(bytes));
      incompleteBytes = bytes.subarray(chunk.length);
      hasOutput = true;
      modes.scanOutput(chunk);
      log.appendChunk(chunk);
      if (log.getSentByteCount() + log.getUnsentByteCount() > MAX_LOG_BYTES) {
        log.truncateLog(BYTES_KEPT_ON_OVERFLOW);
        snapshot = createBlankSnapshot();
        due.restore = true;
        due.redraw = true;
      }
      feedPage();
    },
    /** The reset is parsed with the new transport's first output; the old screen stays until then. */
    resetModes(): void {
      incompleteBytes = encodeUtf8(hasOutput ? `${modes.getResetSequence()}\r\n` : '');
    },
    setPage(post: PostToPage | undefined): void {
      postToPage = post;
      isAwaitingPage = false;
      due.restore = true;
      feedPage();
    },
    /** Output is replayed at the snapshot's size, so a resize needs a new snapshot. */
    requestSnapshot(): void {
      due.snapshot = true;
      feedPage();
    },
    acknowledgeBatch(newSnapshot: ScreenSnapshot | undefined): void {
      if (newSnapshot && !due.restore) {
        snapshot = newSnapshot;
        log.removeSentChunks();
      }
      isAwaitingPage = false;
      backpressure.recordProgress();
      feedPage();
    },
  };
}
