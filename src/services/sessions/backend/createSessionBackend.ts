import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ConnectTcp, OpenDatagramSocket } from '../../../protocols/socket.types';
import type { Host, MultiplexerKind } from '../../../types/host.types';
import type { Session } from '../../../types/session.types';
import { encodeUtf8 } from '../../../utils/encoding';
import type { ConnectionService } from '../../connections/connection.types';
import type { MultiplexerClient } from '../../multiplexers/multiplexer.types';
import { multiplexerAdapters } from '../../multiplexers/multiplexerAdapters';
import { buildAttachCommand } from '../../multiplexers/multiplexerCommands';
import { leaveTmuxCopyMode, scrollTmuxPane } from '../../multiplexers/tmuxScroll';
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

  const context: LauncherContext = {
    sessionId: session.id,
    startupCommand: multiplexerKind && buildAttachCommand(getClient(multiplexerKind)),
    getConnection: (options) => connectionService.getConnection(hostId, options),
    runBackgroundCommand: connectionService.getRemoteHost(hostId, { canPrompt: false }).runCommand,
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
      const listing = listingService.getListings().find(({ id }) => id === hostId);
      const defaultSequence =
        multiplexerKind && multiplexerAdapters[multiplexerKind].defaultPrefixSequence;
      return findRemoteSession(listing, session)?.prefixSequence ?? defaultSequence;
    },
    history: multiplexerKind === 'tmux' ? tmuxHistory : undefined,
  };
}
