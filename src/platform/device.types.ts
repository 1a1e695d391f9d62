import type { Unsubscribe } from '../types/subscription.types';

export interface NetworkMonitor {
  isOnline: () => boolean;
  /** Fires when connectivity, the interface or the local address changes. */
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** `inactive` is iOS's state while the app switcher or a system prompt is showing. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getState: () => AppState;
  onChange: (listener: (state: AppState) => void) => Unsubscribe;
}

export interface DeviceInfo {
  operatingSystem: 'ios' | 'android';
  /** The model, such as "iPhone 17"; never the name that the owner gave the device. */
  modelName: string;
  appVersion: string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags: () => string[];
}

export type HapticKind = 'key' | 'longPress' | 'success' | 'warning';

export interface Haptics {
  playHaptic: (kind: HapticKind) => Promise<void>;
}

export interface Clipboard {
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
}

/** Opens a URL, the system settings or the share sheet outside the app. */
export interface ExternalApps {
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
