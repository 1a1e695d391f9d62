import type { Tone } from '../../theme/tokens';
import type { AgentState } from '../../types/chat.types';

export const STATE_TONES: Record<AgentState, Tone> = {
  working: 'primary',
  waiting: 'warning',
  idle: 'textSecondary',
};
