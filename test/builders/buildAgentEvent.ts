import type { AgentEvent } from '../../src/protocols/envelope/payloads';

const EVENT_LIFETIME_MS = 24 * 60 * 60_000;

export function buildAgentEvent(overrides: Partial<AgentEvent> = {}): AgentEvent {
  return {
    agent: 'claude',
    project: 'api',
    directory: '~/code/api',
    content: { type: 'command', text: 'npm run db:migrate' },
    isAnswerable: true,
    isTruncated: false,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + EVENT_LIFETIME_MS).toISOString(),
    ...overrides,
  };
}
