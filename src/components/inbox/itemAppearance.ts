import type { EventContent } from '../../protocols/envelope/payloads';
import type { Tone } from '../../theme/tokens';
import type { InboxItem } from '../../types/inbox.types';
import type { IconName } from '../ui/Icon';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const CONTENT_APPEARANCES: Record<EventContent['type'], Appearance> = {
  command: { icon: 'terminal', tone: 'warning' },
  edit: { icon: 'edit-3', tone: 'warning' },
  tool: { icon: 'tool', tone: 'warning' },
  question: { icon: 'help-circle', tone: 'primary' },
  finished: { icon: 'flag', tone: 'success' },
  failed: { icon: 'alert-triangle', tone: 'danger' },
  test: { icon: 'activity', tone: 'success' },
};

export const STATUS_APPEARANCES: Record<InboxItem['status'], Appearance> = {
  pending: { icon: 'clock', tone: 'warning' },
  approved: { icon: 'check', tone: 'success' },
  denied: { icon: 'x', tone: 'danger' },
  answered: { icon: 'corner-up-left', tone: 'primary' },
  expired: { icon: 'clock', tone: 'textSecondary' },
  resolvedExternally: { icon: 'monitor', tone: 'textSecondary' },
};
