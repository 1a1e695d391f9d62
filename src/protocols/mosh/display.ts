import { encodeUtf8 } from '../../utils/encoding';
import type { TerminalSize } from '../terminalTransport.types';
import { createEchoPredictor } from './echoPredictor';
import { renderEvents, renderScreen } from './renderScreen';
import type { Screen } from './screen';
import { createBlankScreen } from './screen';

/** Below this latency the real echo is fast enough, and it is never wrong. */
const MIN_PREDICTION_LATENCY_MS = 60;
const MIN_UNDERLINE_LATENCY_MS = 160;

/** Keeps the local terminal equal to the server's latest screen plus the predicted echo. */
export function createDisplay(initialSize: TerminalSize, onOutput: (bytes: Uint8Array) => void) {
  const predictor = createEchoPredictor();
  let size = initialSize;
  let serverScreen: Screen | undefined;
  let displayedScreen = createBlankScreen(size);
  let needsRepaint = true;
  let isPaused = false;
  let roundTripMs = 0;
  let isLinkUp = true;

  function getPredictedScreen(screen: Screen): Screen {
    const latencyMs = isLinkUp ? roundTripMs : Infinity;
    const isUnderlined = latencyMs >= MIN_UNDERLINE_LATENCY_MS;
    return latencyMs >= MIN_PREDICTION_LATENCY_MS
      ? predictor.overlayPredictions(screen, { isUnderlined })
      : screen;
  }

  function emitChanges(): void {
    if (isPaused || !serverScreen) {
      return;
    }
    const screen = getPredictedScreen(serverScreen);
    const output =
      renderScreen(needsRepaint ? undefined : displayedScreen, screen, size) +
      renderEvents(displayedScreen, screen);
    displayedScreen = screen;
    needsRepaint = false;
    if (output !== '') {
      onOutput(encodeUtf8(output));
    }
  }

  function repaintScreen(): void {
    needsRepaint = true;
    emitChanges();
  }

  function showScreen(screen: Screen): void {
    if (screen !== serverScreen) {
      predictor.verifyPredictions(serverScreen ?? screen, screen);
      serverScreen = screen;
      emitChanges();
    }
  }

  function predictInput(bytes: Uint8Array, stateNumber: number): void {
    predictor.predictInput(bytes, stateNumber);
    emitChanges();
  }

  function setSize(newSize: TerminalSize): void {
    size = newSize;
    predictor.resetPredictions();
    repaintScreen();
  }

  function setPaused(newIsPaused: boolean): void {
    isPaused = newIsPaused;
    emitChanges();
  }

  function setRoundTrip(newRoundTripMs: number): void {
    roundTripMs = newRoundTripMs;
  }

  function setLinkUp(newIsLinkUp: boolean): void {
    isLinkUp = newIsLinkUp;
    emitChanges();
  }

  return {
    showScreen,
    repaintScreen,
    predictInput,
    getSize: () => size,
    setSize,
    setPaused,
    setRoundTrip,
    setLinkUp,
  };
}
