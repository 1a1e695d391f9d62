import type { Tone } from '../../theme/tokens';
import type { Session } from '../../types/session.types';

const STATE_TONES: Record<Session['state'], Tone> = {
  connecting: 'primary',
  live: 'success',
  reconnecting: 'warning',
  detached: 'textSecondary',
  failed: 'danger',
};

export function getSessionTone({ state }: Pick<Session, 'state'>): Tone {
  return STATE_TONES[state];
}
