import type { Tone } from '../../theme/tokens';
import type { Host, Protocol } from '../../types/host.types';
import { DEFAULT_SSH_PORT } from '../../types/host.types';

export const PROTOCOL_TONES: Record<Protocol, Tone> = {
  mosh: 'primary',
  et: 'violet',
  ssh: 'cyan',
};

export function formatHostAddress({ username, hostname, port }: Host): string {
  if (port === DEFAULT_SSH_PORT) {
    return `${username}@${hostname}`;
  }
  return `${username}@${hostname.includes(':') ? `[${hostname}]` : hostname}:${port}`;
}
