import { postToApp } from './bridge';
import type { Emulator } from './emulator';
import type { Point } from './gridGeometry';
import { measureGrid } from './gridGeometry';

/** The share of its velocity that a fling keeps each millisecond, as in UIScrollView. */
const DECELERATION_RATE = 0.998;
const MIN_VELOCITY_PX_PER_MS = 0.08;
const TMUX_LINES_PER_WHEEL_REPORT = 5;
const DEFAULT_LINES_PER_WHEEL_REPORT = 3;

/**
 * Scrolls whatever holds the history: a program that reads the mouse, tmux, or the local buffer.
 * It never falls back to arrow keys, which would recall commands at a prompt.
 */
export function createScroller(emulator: Emulator) {
  const { terminal, sessionId, multiplexerKind } = emulator;
  const isTmux = multiplexerKind === 'tmux';
  const linesPerReport = isTmux ? TMUX_LINES_PER_WHEEL_REPORT : DEFAULT_LINES_PER_WHEEL_REPORT;
  let remainderPx = 0;
  let animationFrameId: number | undefined;

  function sendWheelReports(stepCount: number, { clientX, clientY }: Point): void {
    const delta = { deltaY: Math.sign(stepCount), deltaMode: WheelEvent.DOM_DELTA_LINE };
    const createEvent = () =>
      new WheelEvent('wheel', { ...delta, clientX, clientY, bubbles: true });
    emulator.forwardMouseEvents(Array.from({ length: Math.abs(stepCount) }, createEvent));
  }

  /** A negative `distancePx` scrolls towards older output. */
  function scrollByPixels(distancePx: number, point: Point): void {
    const isWheelReported = !['none', 'x10'].includes(terminal.modes.mouseTrackingMode);
    const stepPx = measureGrid(terminal).cellHeight * (isWheelReported ? linesPerReport : 1);
    const stepCount = Math.trunc((remainderPx + distancePx) / stepPx);
    remainderPx += distancePx - stepCount * stepPx;
    if (stepCount === 0) {
      return;
    }
    if (isWheelReported) {
      sendWheelReports(stepCount, point);
    } else if (isTmux) {
      postToApp({ type: 'scrollHistory', sessionId, lineCount: stepCount });
    } else {
      terminal.scrollLines(stepCount);
    }
  }

  function startMomentum(velocity: number, point: Point, startTimeMs = performance.now()): void {
    if (Math.abs(velocity) < MIN_VELOCITY_PX_PER_MS) {
      animationFrameId = undefined;
      return;
    }
    animationFrameId = requestAnimationFrame(() => {
      const nowMs = performance.now();
      const nextVelocity = velocity * DECELERATION_RATE ** (nowMs - startTimeMs);
      scrollByPixels((nextVelocity - velocity) / Math.log(DECELERATION_RATE), point);
      startMomentum(nextVelocity, point, nowMs);
    });
  }

  /** Returns whether a fling was in progress. */
  function stopMomentum(): boolean {
    if (animationFrameId === undefined) {
      return false;
    }
    cancelAnimationFrame(animationFrameId);
    animationFrameId = undefined;
    return true;
  }

  return { scrollByPixels, startMomentum, stopMomentum };
}
