import type { Tone } from '../../theme/tokens';
import type { GuideId } from '../../types/help.types';
import type { IconName } from '../ui/Icon';

export const GUIDE_ICONS: Record<GuideId, { icon: IconName; tone: Tone }> = {
  macHost: { icon: 'command', tone: 'primary' },
  linuxHost: { icon: 'server', tone: 'primary' },
  wslHost: { icon: 'grid', tone: 'primary' },
  keys: { icon: 'key', tone: 'success' },
  multiplexers: { icon: 'layers', tone: 'success' },
  mosh: { icon: 'radio', tone: 'primary' },
  eternalTerminal: { icon: 'repeat', tone: 'violet' },
  tailscale: { icon: 'share-2', tone: 'cyan' },
  tunnel: { icon: 'cloud', tone: 'cyan' },
  agents: { icon: 'shield', tone: 'warning' },
  newPhone: { icon: 'smartphone', tone: 'primary' },
  lostPhone: { icon: 'slash', tone: 'danger' },
};
