import { applyHostOutput } from './applyHostOutput';
import type { ScreenDiff, StateUpdate } from './messages';
import { decodeScreenDiff } from './messages';
import type { Screen } from './screen';
import { createBlankScreen } from './screen';

/** The size of state 0 of a mosh-server that was started without a PTY. */
const INITIAL_SIZE = { columns: 80, rows: 24 };
const MAX_RETAINED_STATE_COUNT = 1024;

function applyScreenDiff(baseScreen: Screen, diff: ScreenDiff): Screen {
  const { title, clipboard, bellCount, modes } = baseScreen;
  const { size, output, echoedStateNumber = baseScreen.echoedStateNumber } = diff;
  const screen = size
    ? { ...createBlankScreen(size), title, clipboard, bellCount, modes }
    : baseScreen;
  return applyHostOutput({ ...screen, echoedStateNumber }, output);
}

/**
 * The server's half of state synchronization. A diff applies to the state that it names, which on
 * a slow link is rarely the latest, so every state that the server may still name is retained.
 */
export function createScreenStates({ isResuming }: { isResuming: boolean }) {
  const initialScreen = createBlankScreen(INITIAL_SIZE);
  const screens = new Map<number, Screen>(isResuming ? [] : [[0, initialScreen]]);
  let latestNumber = 0;

  function discardStates(throwawayNumber: number): void {
    for (const stateNumber of screens.keys()) {
      const isExcess = screens.size > MAX_RETAINED_STATE_COUNT && stateNumber !== throwawayNumber;
      if (stateNumber < throwawayNumber || isExcess) {
        screens.delete(stateNumber);
      }
    }
  }

  function applyUpdate({ oldNumber, newNumber, throwawayNumber, diff }: StateUpdate): void {
    if (screens.has(newNumber)) {
      return;
    }
    const screenDiff = decodeScreenDiff(diff);
    let baseScreen = screens.get(oldNumber);
    // A diff that resizes draws the whole screen, which is how a resumed client gets its first one.
    if (screenDiff.size && newNumber > latestNumber) {
      baseScreen ??= screens.get(latestNumber) ?? initialScreen;
    }
    if (baseScreen) {
      discardStates(throwawayNumber);
      screens.set(newNumber, applyScreenDiff(baseScreen, screenDiff));
      latestNumber = Math.max(latestNumber, newNumber);
    }
  }

  return {
    applyUpdate,
    getLatestNumber: () => latestNumber,
    /** Undefined until a resumed client has received a whole screen. */
    getLatestScreen: () => screens.get(latestNumber),
  };
}
