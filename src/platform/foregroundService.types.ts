export interface ForegroundNotification {
  title: string;
  text: string;
}

/** Keeps sockets and timers running in the background on Android. On iOS it does nothing. */
export interface ForegroundService {
  /** Android refuses this while the app is in the background. */
  startService: (notification: ForegroundNotification) => Promise<void>;
  updateNotification: (notification: ForegroundNotification) => Promise<void>;
  stopService: () => Promise<void>;
}
