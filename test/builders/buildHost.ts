import type { Host } from '../../src/types/host.types';
import {
  DEFAULT_FONT_SIZE,
  DEFAULT_SSH_PORT,
  INHERITED_FONT_NAME,
} from '../../src/types/host.types';
import { createId } from '../../src/utils/createId';

export function buildHost(overrides: Partial<Host> = {}): Host {
  return {
    id: createId(),
    name: 'Studio',
    hostname: 'studio.invalid',
    port: DEFAULT_SSH_PORT,
    username: 'dev',
    protocol: 'ssh',
    authMethod: 'password',
    multiplexer: 'auto',
    fontName: INHERITED_FONT_NAME,
    fontSize: DEFAULT_FONT_SIZE,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
