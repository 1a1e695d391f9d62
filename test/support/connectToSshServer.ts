import { connectSsh } from '../../src/protocols/ssh/connectSsh';
import type {
  SshChannelOpener,
  SshConnection,
  SshConnectOptions,
} from '../../src/protocols/ssh/ssh.types';
import { nodeCryptoProvider } from './nodeCryptoProvider';
import { nodeSockets } from './nodeSockets';

const CONNECT_TIMEOUT_MS = 30_000;

interface SshTarget {
  host: string;
  port: number;
  username: string;
  privateKeyText?: string;
}

/** Logs in with the server's own key, and trusts any host key. */
export async function connectToSshServer(
  { host, port, username, privateKeyText }: SshTarget,
  overrides: Partial<SshConnectOptions> = {},
): Promise<SshConnection> {
  return connectSsh({
    crypto: nodeCryptoProvider,
    username,
    privateKeyText,
    verifyHostKey: () => Promise.resolve(),
    ...overrides,
    stream:
      overrides.stream ??
      (await nodeSockets.connectTcp({ host, port, timeoutMs: CONNECT_TIMEOUT_MS })),
  });
}

/** Runs `commandLine` in the login shell, unquoted, and collects everything that it prints. */
export function executeCommandLine(
  connection: SshChannelOpener,
  commandLine: string,
  stdin: Uint8Array = new Uint8Array(),
) {
  const stdout: Uint8Array[] = [];
  const stderr: Uint8Array[] = [];
  return new Promise<{ stdout: Buffer; stderr: Buffer; exitStatus?: number }>((resolve, reject) => {
    connection
      .openSession(
        { commandLine },
        {
          onData: (bytes) => stdout.push(bytes),
          onStderr: (bytes) => stderr.push(bytes),
          onClose({ exitStatus, error }) {
            if (error) {
              reject(error);
            } else {
              resolve({ stdout: Buffer.concat(stdout), stderr: Buffer.concat(stderr), exitStatus });
            }
          },
        },
      )
      .then((channel) => {
        channel.write(stdin);
        channel.endInput();
      }, reject);
  });
}
