import { isEqual } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../../types/subscription.types';
import { decodeBase64 } from '../../utils/encoding';
import type { SessionService } from '../sessions/sessionService.types';
import type { ModeTracker } from './modeTracker';
import type { PageMessage, PostToPage } from './pageMessages';
import type { SessionScreen } from './sessionScreen';
import { createSessionScreen } from './sessionScreen';

export interface PageConnection {
  receiveMessage: (message: PageMessage) => void;
  disconnect: () => void;
}

export interface TerminalService {
  /** Of the pages that have sent `ready`, the latest one emulates every session. */
  connectPage: (post: PostToPage, options: { isVisible: boolean }) => PageConnection;
  postToPage: PostToPage;
  hasVisiblePage: () => boolean;
  /** The last meaningful lines of each session's screen. */
  getPreviewLines: () => ReadonlyMap<string, readonly string[]>;
  findModes: (sessionId: string) => ModeTracker | undefined;
  onChange: (listener: () => void) => Unsubscribe;
  /** Cmd, or Ctrl-Shift, was pressed with the lowercase `key` while the terminal had focus. */
  onCommandKey: (listener: (key: string) => void) => Unsubscribe;
  dispose: () => void;
}

export function createTerminalService(sessionService: SessionService): TerminalService {
  const events = createNanoEvents<{ change: () => void; commandKey: (key: string) => void }>();
  const screensBySessionId = new Map<string, SessionScreen>();
  const linesBySessionId = new Map<string, readonly string[]>();
  let readyPages: PostToPage[] = [];
  let visiblePageCount = 0;

  const postToPage: PostToPage = (message) => readyPages.at(-1)?.(message);

  function synchronizeScreens(): void {
    const { sessions } = sessionService.getState();
    const sessionIds = new Set(sessions.map(({ id }) => id));
    for (const [sessionId, screen] of screensBySessionId) {
      if (!sessionIds.has(sessionId)) {
        screen.dispose();
        screensBySessionId.delete(sessionId);
        linesBySessionId.delete(sessionId);
        postToPage({ type: 'removeScreen', sessionId });
        events.emit('change');
      }
    }
    for (const session of sessions.filter(({ id }) => !screensBySessionId.has(id))) {
      const screen = createSessionScreen(session, sessionService);
      screensBySessionId.set(session.id, screen);
      screen.setPage(readyPages.at(-1));
    }
  }

  function setPageReady(page: PostToPage, isReady: boolean): void {
    const wasCurrent = page === readyPages.at(-1);
    readyPages = readyPages.filter((readyPage) => readyPage !== page).concat(isReady ? page : []);
    if (isReady || wasCurrent) {
      screensBySessionId.forEach((screen) => screen.setPage(readyPages.at(-1)));
    }
  }

  function handleSessionMessage(message: PageMessage, screen: SessionScreen): void {
    switch (message.type) {
      case 'outputParsed':
        screen.acknowledgeBatch(message.snapshot);
        break;
      case 'report':
        sessionService.writeInput(message.sessionId, decodeBase64(message.base64));
        break;
      case 'resize':
        sessionService.resizeSession(message.sessionId, message.size);
        screen.requestSnapshot();
        break;
      case 'scrollHistory':
        sessionService.scrollSession(message.sessionId, message.lineCount);
        break;
      case 'preview':
        if (!isEqual(message.lines, linesBySessionId.get(message.sessionId))) {
          linesBySessionId.set(message.sessionId, message.lines);
          events.emit('change');
        }
        break;
      default:
        break;
    }
  }

  const unsubscribes = [
    sessionService.onChange(synchronizeScreens),
    sessionService.addOutputListener({
      onTransportStart: (sessionId) => screensBySessionId.get(sessionId)?.resetModes(),
      onOutput: (sessionId, bytes) => screensBySessionId.get(sessionId)?.appendOutput(bytes),
    }),
  ];
  synchronizeScreens();

  return {
    connectPage(page, { isVisible }) {
      visiblePageCount += Number(isVisible);
      events.emit('change');
      return {
        receiveMessage(message) {
          const screen = 'sessionId' in message && screensBySessionId.get(message.sessionId);
          if (message.type === 'ready') {
            setPageReady(page, true);
          } else if (message.type === 'commandKey') {
            events.emit('commandKey', message.key);
          } else if (screen && page === readyPages.at(-1)) {
            handleSessionMessage(message, screen);
          }
        },
        disconnect() {
          setPageReady(page, false);
          visiblePageCount -= Number(isVisible);
          events.emit('change');
        },
      };
    },
    postToPage,
    hasVisiblePage: () => visiblePageCount > 0,
    getPreviewLines: () => new Map(linesBySessionId),
    findModes: (sessionId) => screensBySessionId.get(sessionId)?.modes,
    onChange: (listener) => events.on('change', listener),
    onCommandKey: (listener) => events.on('commandKey', listener),
    dispose() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      screensBySessionId.forEach((screen) => screen.dispose());
    },
  };
}
