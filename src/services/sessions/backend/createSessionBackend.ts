import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { RemoteCommand } from '../../../protocols/remoteCommand.types';
import type { ConnectTcp, OpenDatagramSocket } from '../../../protocols/socket.types';
import type { Host, MultiplexerKind } from '../../../types/host.types';
import type { Session, SessionListing } from '../../../types/session.types';
import { encodeUtf8 } from '../../../utils/encoding';
import type { ConnectionService } from '../../connections/connection.types';
import type { MultiplexerClient } from '../../multiplexers/multiplexer.types';
import { multiplexerAdapters } from '../../multiplexers/multiplexerAdapters';
import { buildAttachCommand } from '../../multiplexers/multiplexerCommands';
import { leaveTmuxCopyMode, scrollTmuxPane } from '../../multiplexers/tmuxScroll';
import { quoteShellWord } from '../../remoteCommand/commandLine';
import type { Repository } from '../../storage/repository';
import type { SecretStorage } from '../../storage/secretStorage';
import type { SessionListingService } from '../sessionService.types';
import { findRemoteSession } from '../sessionTarget';
import { createEtLauncher } from './etLauncher';
import { createMoshLauncher } from './moshLauncher';
import { resolveExit } from './resolveExit';
import type { LauncherContext, RemoteHistory, SessionBackend } from './sessionBackend.types';
import { createTransportOpener } from './transportOpener';

const CLIENT_ID_LENGTH = 16;
const LOGIN_SHELL_COMMAND = { script: 'exec "${SHELL:-sh}" -l' };

export interface SessionBackendDependencies {
  connectTcp: ConnectTcp;
  openDatagramSocket: OpenDatagramSocket;
  secretStorage: SecretStorage;
  hostRepository: Repository<Host>;
  connectionService: ConnectionService;
  listingService: SessionListingService;
  installationId: string;
  reportError: (error: unknown) => void;
}

/** The host helper's `revoke-device` finds a lost phone's connections by this variable. */
function tagCommand({ script, args }: RemoteCommand, hostId: string): RemoteCommand {
  return { script: `export HOLDFAST_CLIENT_ID=${quoteShellWord(hostId)}\n${script}`, args };
}

export function createSessionBackend(
  session: Session,
  dependencies: SessionBackendDependencies,
): SessionBackend {
  const { hostId, multiplexerKind, multiplexerName: name } = session;
  const { hostRepository, connectionService, listingService, reportError } = dependencies;
  const { runCommand } = connectionService.getRemoteHost(hostId);

  /** The id outlives the tab, so a client left by a tab that closed offline is still replaced. */
  function getClient(kind: MultiplexerKind): MultiplexerClient {
    const digest = sha256(encodeUtf8([dependencies.installationId, hostId, kind, name].join('/')));
    return { kind, name, clientId: bytesToHex(digest).slice(0, CLIENT_ID_LENGTH) };
  }

  function findListing(): SessionListing | undefined {
    return listingService.getListings().find(({ id }) => id === hostId);
  }

  const context: LauncherContext = {
    sessionId: session.id,
    startupCommand:
      multiplexerKind && tagCommand(buildAttachCommand(getClient(multiplexerKind)), hostId),
    getConnection: (options) => connectionService.getConnection(hostId, options),
    runBackgroundCommand: (command, options) =>
      connectionService
        .getRemoteHost(hostId, { canPrompt: false })
        .runCommand(tagCommand(command, hostId), options),
  };
  const tmuxHistory: RemoteHistory = {
    scrollLines: (lineCount, signal) =>
      scrollTmuxPane(runCommand, getClient('tmux'), lineCount, { signal }),
    scrollToBottom: (signal) => leaveTmuxCopyMode(runCommand, getClient('tmux'), { signal }),
  };

  return {
    ...createTransportOpener({
      context,
      launchers: {
        mosh: createMoshLauncher(context, dependencies),
        et: createEtLauncher(context, dependencies.connectTcp),
      },
      findHost: () => hostRepository.findById(hostId),
      // A listing proves that the login can run sh, which a router or Windows cannot.
      getSshShellCommand: () => findListing() && tagCommand(LOGIN_SHELL_COMMAND, hostId),
      onResume() {
        const lastConnectedAt = new Date().toISOString();
        hostRepository.updateRecord(hostId, { lastConnectedAt }).catch(reportError);
      },
    }),
    resolveExit: (exitStatus) =>
      resolveExit(session, exitStatus, () =>
        listingService.refreshListing(hostId, { canPrompt: false }),
      ),
    isWaitingForUser: () => connectionService.getPrompts().some(({ host }) => host.id === hostId),
    getPrefixSequence() {
      const defaultSequence =
        multiplexerKind && multiplexerAdapters[multiplexerKind].defaultPrefixSequence;
      return findRemoteSession(findListing(), session)?.prefixSequence ?? defaultSequence;
    },
    history: multiplexerKind === 'tmux' ? tmuxHistory : undefined,
  };
}
