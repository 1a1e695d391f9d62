import type { DemoContext } from './demo.types';
import { BUILD_BOX, STUDIO } from './demoHostDefinitions';

const OPEN_SESSIONS = [
  { hostId: STUDIO.id, multiplexerName: 'api' },
  { hostId: STUDIO.id, multiplexerName: 'web' },
  { hostId: BUILD_BOX.id, multiplexerName: 'api-deploy' },
];

/** Opens a few sessions when the app has mounted, so that one tap on Hosts reaches a terminal. */
export function seedSessions({ runtime, config }: DemoContext): void {
  const { lifecycle, sessionService } = runtime;
  if (!config.shouldOpenSessions) {
    return;
  }
  lifecycle.onStart(() => {
    const [firstSessionId] = OPEN_SESSIONS.map((target) =>
      sessionService.openSession({ ...target, multiplexerKind: 'tmux' }),
    );
    if (firstSessionId) {
      sessionService.setActiveSession(firstSessionId);
    }
  });
}
