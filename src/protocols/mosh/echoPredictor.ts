import { last } from 'es-toolkit';
import { decodeUtf8 } from '../../utils/encoding';
import type { LineState } from './predictedLine';
import {
  editLine,
  EMPTY_LINE,
  getLineOrigin,
  isEchoObserved,
  isLineDisplayed,
  replaceLine,
} from './predictedLine';
import type { Position, Screen } from './screen';

const MAX_PREDICTED_INPUT_BYTES = 100;

/**
 * Predictive local echo. Enter and every other unpredictable key start a new line, and a line stays
 * hidden until the host has echoed part of it, which a password prompt never does.
 */
export function createEchoPredictor() {
  /** Every state of the line that the host may be displaying, oldest first. */
  let lineStates = [EMPTY_LINE];
  let confirmedEcho: { origin: Position; line: LineState } | undefined;

  function getLatestLine(): LineState {
    return last(lineStates) ?? EMPTY_LINE;
  }

  function resetPredictions(): void {
    lineStates = [EMPTY_LINE];
    confirmedEcho = undefined;
  }

  function predictInput(bytes: Uint8Array, stateNumber: number): void {
    const isPaste = bytes.length > MAX_PREDICTED_INPUT_BYTES;
    const line = isPaste ? undefined : editLine(getLatestLine(), decodeUtf8(bytes), stateNumber);
    if (line) {
      lineStates.push(line);
    } else {
      resetPredictions();
    }
  }

  function verifyPredictions(previous: Screen, next: Screen): void {
    const dueCount = lineStates.filter((line) => line.stateNumber <= next.echoedStateNumber).length;
    lineStates = lineStates.slice(Math.max(dueCount - 1, 0));
    const origin = confirmedEcho?.origin;
    const line = [...lineStates]
      .reverse()
      .find((candidate) =>
        origin
          ? isLineDisplayed(next, origin, candidate)
          : isEchoObserved(previous, next, candidate),
      );
    confirmedEcho = line && { origin: getLineOrigin(next, line), line };
    if (!line && lineStates.length === 1) {
      resetPredictions();
    }
  }

  /** `screen` is the one last passed to `verifyPredictions`. */
  function overlayPredictions(screen: Screen, { isUnderlined }: { isUnderlined: boolean }): Screen {
    return confirmedEcho && confirmedEcho.line !== getLatestLine()
      ? replaceLine(screen, confirmedEcho.line, getLatestLine(), isUnderlined)
      : screen;
  }

  return { predictInput, verifyPredictions, overlayPredictions, resetPredictions };
}
