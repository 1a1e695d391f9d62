export interface ListeningPort {
  port: number;
  /** Absent for the process of another user. */
  processName?: string;
  /** The working directory of the process, with the home directory shortened to `~`. */
  directory?: string;
}

export interface MirrorDevice {
  kind: 'simulator' | 'android';
  /** A simulator's UDID or an adb serial. */
  id: string;
  name: string;
  /** Such as `iOS 26.2`. */
  system: string;
  state: 'ready' | 'unauthorized' | 'offline';
}
