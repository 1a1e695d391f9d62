import type { DeviceLock, Telemetry } from '../../src/platform/privacy.types';
import type { TelemetryEvent } from '../../src/types/telemetry.types';

type AnswerPrompt = (promptMessage: string) => boolean | Promise<boolean>;

/** Set `state.answerPrompt` to script the system's prompt. */
export function createFakeDeviceLock(answerPrompt: AnswerPrompt = () => true) {
  const state = {
    hasPasscode: true,
    isAppSwitcherProtected: false,
    promptCount: 0,
    answerPrompt,
  };
  const deviceLock: DeviceLock = {
    hasPasscode: async () => state.hasPasscode,
    async authenticateOwner({ promptMessage }) {
      state.promptCount += 1;
      return state.answerPrompt(promptMessage);
    },
    async setAppSwitcherProtection(isEnabled) {
      state.isAppSwitcherProtected = isEnabled;
    },
  };
  return { ...deviceLock, state };
}

export function createFakeTrackingPermission() {
  const state = { isGranted: true, requestCount: 0 };
  return {
    state,
    isGranted: async () => state.isGranted,
    async requestPermission() {
      state.requestCount += 1;
      return state.isGranted;
    },
  };
}

export function createFakeUncaughtErrors() {
  const listeners = new Set<(error: unknown) => Promise<void>>();
  return {
    onError(listener: (error: unknown) => Promise<void>) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitError: (error: unknown) => Promise.all([...listeners].map((listener) => listener(error))),
  };
}

export function createFakeTelemetry(): Telemetry & { sentEvents: TelemetryEvent[] } {
  const sentEvents: TelemetryEvent[] = [];
  return {
    sentEvents,
    async send(events) {
      sentEvents.push(...events);
    },
  };
}
