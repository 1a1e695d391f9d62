import type { AppRuntime } from '../../src/createAppRuntime';
import type { BackendConfig } from '../backendConfig';
import type { StandInAdapters } from '../standIns/createStandInAdapters';

/** What a seed step gets. It runs in the page, after the runtime has loaded and before it starts. */
export interface DemoContext {
  config: BackendConfig;
  adapters: StandInAdapters;
  runtime: AppRuntime;
}

export interface DemoSecrets {
  password: string;
  /** An OpenSSH private key. */
  hostKey: string;
}

export interface DemoSession {
  name: string;
  /** Relative to the home directory. */
  directory: string;
  /** Run in the session's shell as if typed. */
  commands: string[];
}

export interface DemoHostDefinition {
  id: string;
  name: string;
  /** `mosh` is saved as SSH where mosh-server is not installed. */
  protocol: 'ssh' | 'mosh';
  /** File names in fixtures/, run in the home directory before the sessions start. */
  setupScripts: string[];
  sessions: DemoSession[];
}
