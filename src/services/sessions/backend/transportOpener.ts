import { Mutex } from 'es-toolkit';
import type { RemoteCommand } from '../../../protocols/remoteCommand.types';
import type { Host } from '../../../types/host.types';
import { AppError, hasErrorCode, toAppError } from '../../../utils/appError';
import { runExclusive } from '../../../utils/runExclusive';
import type { HostConnection } from '../../connections/connection.types';
import { buildCommandLine } from '../../remoteCommand/commandLine';
import type { MoshLauncher, MoshResumeResult } from './moshLauncher';
import type {
  LauncherContext,
  OpenedTransport,
  ServerLauncher,
  SessionBackend,
  TransportRequest,
} from './sessionBackend.types';

interface TransportOpenerOptions {
  launchers: { mosh: MoshLauncher; et: ServerLauncher };
  findHost: () => Host | undefined;
  getConnection: LauncherContext['getConnection'];
  /** With `undefined`, the server starts the login shell. */
  getSshCommand: () => RemoteCommand | undefined;
  /** Called after a mosh resume, which makes no SSH connection. */
  onResume: () => void;
}

/** Opens the host's protocol, and continues over SSH if that protocol is unavailable. */
export function createTransportOpener({
  launchers,
  findHost,
  getConnection,
  getSshCommand,
  onResume,
}: TransportOpenerOptions): Pick<SessionBackend, 'openTransport' | 'releaseServers'> {
  // An aborted attempt has to finish before the next one reads the stored mosh record.
  const mutex = new Mutex();

  async function openSshTransport(
    connection: HostConnection,
    { getSize, handlers, signal }: TransportRequest,
    fallbackReason: AppError | undefined,
  ): Promise<OpenedTransport> {
    if (signal.aborted) {
      // An attach that runs late would remove the client of the next attempt.
      throw new AppError('cancelled', 'signal aborted the attempt before the attach');
    }
    const startupCommand = getSshCommand();
    const commandLine = startupCommand && buildCommandLine(startupCommand);
    const transport = await connection.openTerminal({ commandLine, size: getSize() }, handlers);
    const isViaTunnel = connection.route === 'tunnel';
    return { transport, activeProtocol: 'ssh', isViaTunnel, fallbackReason };
  }

  async function openTransport(request: TransportRequest): Promise<OpenedTransport> {
    const host = findHost();
    if (!host) {
      throw new AppError('hostNotFound', 'the host of the session was removed');
    }
    const { protocol } = host;
    const resumeResult: MoshResumeResult =
      protocol === 'mosh' ? await launchers.mosh.resumeTransport(request) : {};
    if (resumeResult.transport) {
      onResume();
      return { transport: resumeResult.transport, activeProtocol: protocol, isViaTunnel: false };
    }
    const connection = await getConnection({ signal: request.signal });
    // The tunnel route has no address: it carries one TCP stream, to the SSH server.
    const address = connection.remoteAddress;
    if (protocol === 'ssh' || !address || resumeResult.fallbackReason) {
      return openSshTransport(connection, request, resumeResult.fallbackReason);
    }
    try {
      const transport = await launchers[protocol].startTransport({ host, address }, request);
      return { transport, activeProtocol: protocol, isViaTunnel: false };
    } catch (error) {
      if (hasErrorCode(error, 'cancelled', 'connectionLost')) {
        throw error;
      }
      return openSshTransport(connection, request, toAppError(error));
    }
  }

  return {
    openTransport: (request) => runExclusive(mutex, () => openTransport(request)),
    releaseServers: (closedProtocol) =>
      runExclusive(mutex, async () => {
        await launchers.mosh.releaseServer({ isServerEnded: closedProtocol === 'mosh' });
        if (findHost()?.protocol === 'et') {
          await launchers.et.releaseServer({ isServerEnded: closedProtocol === 'et' });
        }
      }),
  };
}
