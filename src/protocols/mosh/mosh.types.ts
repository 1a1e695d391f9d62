import * as z from 'zod';
import { portSchema } from '../../types/host.types';
import type { RemoteCommand, RunCommand } from '../remoteCommand.types';
import type { OpenDatagramSocket } from '../socket.types';
import type {
  TerminalSize,
  TerminalTransport,
  TerminalTransportHandlers,
} from '../terminalTransport.types';

const moshServerProcessSchema = z.object({
  processId: z.int().positive(),
  /** The process's name and start time, which distinguish it from a later one with the same id. */
  identity: z.string(),
});

/** Everything needed to resume one mosh-server. It contains `key`, so it is a secret. */
export const moshRecordSchema = z.object({
  address: z.string(),
  port: portSchema,
  /** The AES-128 key in unpadded base64. */
  key: z.string().regex(/^[A-Za-z0-9+/]{22}$/),
  /** Every sequence number below this one may have been used as a nonce. */
  sequenceLimit: z.int().nonnegative(),
  serverProcess: moshServerProcessSchema,
});

export type MoshServerProcess = z.infer<typeof moshServerProcessSchema>;
export type MoshRecord = z.infer<typeof moshRecordSchema>;

export interface MoshBootstrapOptions {
  runCommand: RunCommand;
  /** The IP address that the SSH connection behind `runCommand` uses. */
  address: string;
  /** Defaults to the user's login shell. */
  startupCommand?: RemoteCommand;
  portRange?: { firstPort: number; lastPort: number };
  serverPath?: string;
  /** A server that this one replaces; it is ended in the same round trip. */
  previousServerProcess?: MoshServerProcess;
  signal?: AbortSignal;
}

export interface MoshConnectOptions {
  /** A new record from `bootstrapMosh`, or the one last passed to `saveRecord`. */
  record: MoshRecord;
  /** Resolves once `record` would survive a crash. Nothing is sent before that. */
  saveRecord: (record: MoshRecord) => Promise<void>;
  openDatagramSocket: OpenDatagramSocket;
  size: TerminalSize;
  handlers: TerminalTransportHandlers;
  /** Overrides how long to wait for the server's first reply. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface MoshTransport extends TerminalTransport {
  /** Emits the whole screen and every terminal mode again, without using the network. */
  repaintScreen: () => void;
}
