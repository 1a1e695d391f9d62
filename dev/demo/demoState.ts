/** A localStorage key. Holds the `runId` of the backend that was last seeded, or the value below. */
export const DEMO_STATE_KEY = 'dev/demoState';
export const DEMO_DISABLED_STATE = 'disabled';
