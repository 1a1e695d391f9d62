import { partition } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { ProbeReason } from '../../protocols/terminalTransport.types';
import type { Host } from '../../types/host.types';
import type { OpenSession, Session, SessionTarget } from '../../types/session.types';
import { createId } from '../../utils/createId';
import type { Repository } from '../storage/repository';
import type { SessionBackend } from './backend/sessionBackend.types';
import type { SessionController } from './sessionController';
import { createSessionController } from './sessionController';
import type {
  SessionOutputListener,
  SessionService,
  SessionServiceState,
} from './sessionService.types';
import type { SessionStorage } from './sessionStorage';
import { isSameTarget } from './sessionTarget';

interface SessionServiceDependencies {
  sessionStorage: SessionStorage;
  hostRepository: Repository<Host>;
  createBackend: (session: Session) => SessionBackend;
  reportError: (error: unknown) => void;
}

/** What the runtime calls; screens do not. */
interface SessionServiceLifecycle {
  /** Rebuilds the tabs of the previous launch without using the network. */
  loadSessions: () => void;
  restoreSessions: () => void;
  checkConnections: (reason: ProbeReason) => void;
  closeSessionsOfRemovedHosts: () => void;
  /** Leaves storage as a force-quit would. */
  dispose: () => void;
}

export function createSessionService(
  dependencies: SessionServiceDependencies,
): SessionService & SessionServiceLifecycle {
  const { sessionStorage, hostRepository, reportError } = dependencies;
  const controllersById = new Map<string, SessionController>();
  const events = createNanoEvents<SessionOutputListener & { change: () => void }>();
  const restoringIds = new Set<string>();
  let restoreTotalCount = 0;
  let state: SessionServiceState = { sessions: [] };

  function publishState(): void {
    const sessions = Array.from(controllersById.values(), (controller) => controller.getSession());
    const { activeSessionId } = sessionStorage.getWorkspace();
    const restoredCount = restoreTotalCount - restoringIds.size;
    state = {
      sessions,
      activeSessionId: (sessions.find(({ id }) => id === activeSessionId) ?? sessions.at(-1))?.id,
      restoreProgress:
        restoringIds.size > 0 ? { restoredCount, totalCount: restoreTotalCount } : undefined,
    };
    events.emit('change');
  }

  function handleSessionChange(sessionId: string): void {
    const session = controllersById.get(sessionId)?.getSession();
    if (!session) {
      return;
    }
    if (session.state !== 'connecting') {
      restoringIds.delete(sessionId);
    }
    sessionStorage.saveSession(session);
    publishState();
  }

  function addController(session: OpenSession, { isRestored }: { isRestored: boolean }): void {
    const controller = createSessionController({
      session,
      isRestored,
      size: sessionStorage.getWorkspace().terminalSize,
      backend: dependencies.createBackend(session),
      onChange: () => handleSessionChange(session.id),
      onTransportStart: () => events.emit('onTransportStart', session.id),
      onOutput: (bytes) => events.emit('onOutput', session.id, bytes),
      reportError,
    });
    controllersById.set(session.id, controller);
  }

  function addSession({ hostId, multiplexerKind, multiplexerName }: SessionTarget): OpenSession {
    const session: OpenSession = {
      id: createId(),
      hostId,
      multiplexerKind,
      multiplexerName,
      title: multiplexerKind ? multiplexerName : (hostRepository.findById(hostId)?.name ?? ''),
      state: 'connecting',
      lastSeenAt: new Date().toISOString(),
      isViaTunnel: false,
    };
    addController(session, { isRestored: false });
    return session;
  }

  function setActiveSession(sessionId: string): void {
    if (controllersById.has(sessionId)) {
      sessionStorage.updateWorkspace({ activeSessionId: sessionId });
      publishState();
    }
  }

  function retrySession(sessionId: string): void {
    controllersById.get(sessionId)?.checkConnection('userRequest');
  }

  async function disconnectSession(sessionId: string): Promise<void> {
    const controller = controllersById.get(sessionId);
    if (sessionId === state.activeSessionId) {
      const tabIndex = state.sessions.findIndex(({ id }) => id === sessionId);
      const adjacentSession = state.sessions[tabIndex + 1] ?? state.sessions[tabIndex - 1];
      sessionStorage.updateWorkspace({ activeSessionId: adjacentSession?.id });
    }
    controllersById.delete(sessionId);
    restoringIds.delete(sessionId);
    publishState();
    await Promise.all([sessionStorage.removeSession(sessionId), controller?.closeSession()]);
  }

  return {
    getState: () => state,
    onChange: (listener) => events.on('change', listener),
    openSession(target) {
      const session =
        state.sessions.find((candidate) => isSameTarget(candidate, target)) ?? addSession(target);
      setActiveSession(session.id);
      if (session.state !== 'live') {
        retrySession(session.id);
      }
      return session.id;
    },
    setActiveSession,
    retrySession,
    disconnectSession,
    writeInput: (sessionId, bytes) => controllersById.get(sessionId)?.writeInput(bytes),
    resizeSession(sessionId, size) {
      sessionStorage.updateWorkspace({ terminalSize: size });
      controllersById.get(sessionId)?.setSize(size);
    },
    getSessionSize: (sessionId) =>
      controllersById.get(sessionId)?.getSize() ?? sessionStorage.getWorkspace().terminalSize,
    setOutputPaused: (sessionId, isPaused) =>
      controllersById.get(sessionId)?.setOutputPaused(isPaused),
    forceRedraw: (sessionId) => controllersById.get(sessionId)?.forceRedraw(),
    scrollSession: (sessionId, lineCount) => controllersById.get(sessionId)?.scrollLines(lineCount),
    scrollSessionToBottom: (sessionId) => controllersById.get(sessionId)?.scrollToBottom(),
    getPrefixSequence: (sessionId) => controllersById.get(sessionId)?.getPrefixSequence(),
    addOutputListener({ onTransportStart, onOutput }) {
      const removeStartListener = events.on('onTransportStart', onTransportStart);
      const removeOutputListener = events.on('onOutput', onOutput);
      return () => {
        removeStartListener();
        removeOutputListener();
      };
    },
    loadSessions() {
      for (const session of sessionStorage.loadSessions()) {
        addController(session, { isRestored: true });
        if (session.state === 'connecting') {
          restoringIds.add(session.id);
        }
      }
      restoreTotalCount = restoringIds.size;
      publishState();
    },
    restoreSessions() {
      const [activeIds, otherIds] = partition(
        [...restoringIds],
        (id) => id === state.activeSessionId,
      );
      [...activeIds, ...otherIds].forEach(retrySession);
    },
    checkConnections: (reason) =>
      controllersById.forEach((controller) => controller.checkConnection(reason)),
    closeSessionsOfRemovedHosts() {
      for (const { id, hostId } of state.sessions) {
        if (!hostRepository.findById(hostId)) {
          disconnectSession(id).catch(reportError);
        }
      }
    },
    dispose() {
      const controllers = [...controllersById.values()];
      controllersById.clear();
      controllers.forEach((controller) => controller.dispose());
    },
  };
}
