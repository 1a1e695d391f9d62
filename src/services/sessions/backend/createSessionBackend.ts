import type { RemoteCommand } from '../../../protocols/remoteCommand.types';
import type { ConnectTcp, OpenDatagramSocket } from '../../../protocols/socket.types';
import type { Host } from '../../../types/host.types';
import type { Session, SessionListing } from '../../../types/session.types';
import type { ConnectionService } from '../../connections/connection.types';
import { multiplexerAdapters } from '../../multiplexers/multiplexerAdapters';
import { buildAttachCommand } from '../../multiplexers/multiplexerCommands';
import { createTmuxHistory } from '../../multiplexers/tmuxHistory';
import type { Repository } from '../../storage/repository';
import type { SecretStorage } from '../../storage/secretStorage';
import type { SessionListingService } from '../sessionService.types';
import { findRemoteSession } from '../sessionTarget';
import { deriveClientId, tagCommand } from './clientIdentity';
import { createEtLauncher } from './etLauncher';
import { readExitStatus, recordExitStatus } from './exitStatusFile';
import { createMoshLauncher } from './moshLauncher';
import { resolveExit } from './resolveExit';
import type { LauncherContext, SessionBackend } from './sessionBackend.types';
import { createTransportOpener } from './transportOpener';

const LOGIN_SHELL_COMMAND = { script: 'exec "${SHELL:-sh}" -l' };

interface SessionBackendDependencies {
  connectTcp: ConnectTcp;
  openDatagramSocket: OpenDatagramSocket;
  secretStorage: SecretStorage;
  hostRepository: Repository<Host>;
  connectionService: ConnectionService;
  listingService: SessionListingService;
  installationId: string;
  reportError: (error: unknown) => void;
}

export function createSessionBackend(
  session: Session,
  dependencies: SessionBackendDependencies,
): SessionBackend {
  const { hostId, multiplexerKind: kind, multiplexerName: name } = session;
  const { hostRepository, connectionService, listingService, reportError } = dependencies;
  const clientId = deriveClientId(dependencies.installationId, session);
  const attachCommand = kind && buildAttachCommand({ kind, name, clientId });
  const remoteHost = connectionService.getRemoteHost(hostId);
  const backgroundHost = connectionService.getRemoteHost(hostId, { canPrompt: false });
  const context: LauncherContext = {
    sessionId: session.id,
    startupCommand: attachCommand && recordExitStatus(attachCommand, clientId),
    getConnection: (options) => connectionService.getConnection(hostId, options),
    runBackgroundCommand: (command, options) =>
      backgroundHost.runCommand(tagCommand(command, hostId), options),
  };

  function findListing(): SessionListing | undefined {
    return listingService.getListings().find(({ id }) => id === hostId);
  }

  function getSshCommand(): RemoteCommand | undefined {
    // A listing proves that the login can run sh, which one on a router or on Windows cannot.
    const command = attachCommand ?? (findListing() && LOGIN_SHELL_COMMAND);
    return command && tagCommand(command, hostId);
  }

  return {
    ...createTransportOpener({
      launchers: {
        mosh: createMoshLauncher(context, dependencies),
        et: createEtLauncher(context, dependencies.connectTcp),
      },
      findHost: () => hostRepository.findById(hostId),
      getConnection: context.getConnection,
      getSshCommand,
      onResume() {
        const lastConnectedAt = new Date().toISOString();
        hostRepository.updateRecord(hostId, { lastConnectedAt }).catch(reportError);
      },
    }),
    resolveExit: (exitStatus) =>
      resolveExit(session, exitStatus, {
        refreshListing: () => listingService.refreshListing(hostId, { canPrompt: false }),
        readExitStatus: () => readExitStatus(backgroundHost.runCommand, clientId),
      }),
    isWaitingForUser: () => connectionService.getPrompts().some(({ host }) => host.id === hostId),
    getPrefixSequence: () =>
      findRemoteSession(findListing(), session)?.prefixSequence ??
      (kind && multiplexerAdapters[kind].defaultPrefixSequence),
    history:
      kind === 'tmux'
        ? createTmuxHistory(remoteHost.runCommand, { kind, name, clientId })
        : undefined,
  };
}
