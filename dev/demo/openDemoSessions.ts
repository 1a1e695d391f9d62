import type { DemoContext } from './demo.types';
import { BUILD_BOX, STUDIO } from './demoHostDefinitions';

const SESSION_TARGETS = [
  { hostId: STUDIO.id, multiplexerName: 'api' },
  { hostId: STUDIO.id, multiplexerName: 'web' },
  { hostId: BUILD_BOX.id, multiplexerName: 'api-deploy' },
];

/** Call once Hosts is showing: a session that exists earlier makes the app start on Terminal. */
export function openDemoSessions({ runtime: { sessionService } }: DemoContext): void {
  const [firstSessionId] = SESSION_TARGETS.map((target) =>
    sessionService.openSession({ ...target, multiplexerKind: 'tmux' }),
  );
  if (firstSessionId) {
    sessionService.setActiveSession(firstSessionId);
  }
}
