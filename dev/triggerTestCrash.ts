import type { AppRuntime } from '../src/createAppRuntime';

/** Makes one render of the Hosts screen throw. That screen is mounted underneath every other. */
export function triggerTestCrash({ hostStore }: AppRuntime): void {
  const state = hostStore.getState();
  const crashingState = {
    ...state,
    get hosts(): never {
      throw new RangeError('test crash');
    },
  };
  hostStore.setState(crashingState, true);
  setTimeout(() => hostStore.setState(state, true));
}
