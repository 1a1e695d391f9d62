import type { Unsubscribe } from '../types/subscription.types';
import type { TelemetryEvent } from '../types/telemetry.types';

export interface DeviceLock {
  hasPasscode: () => Promise<boolean>;
  /** Shows the system's biometric or passcode prompt. Resolves with whether the user passed it. */
  authenticateOwner: (labels: { promptMessage: string; cancelLabel: string }) => Promise<boolean>;
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}

/** iOS's App Tracking Transparency. Android has no such permission, and always grants it. */
export interface TrackingPermission {
  isGranted: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
}

export interface UncaughtErrorMonitor {
  /** The process outlives a fatal error until the promise from `listener` settles or times out. */
  onError: (listener: (error: unknown) => Promise<void>) => Unsubscribe;
}

/** The analytics service. Only the telemetry service calls it, and only while sharing is on. */
export interface Telemetry {
  send: (
    events: TelemetryEvent[],
    target: { relayUrl: string; signal: AbortSignal },
  ) => Promise<void>;
}
