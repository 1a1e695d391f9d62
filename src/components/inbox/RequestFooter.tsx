import type { OpenedItem } from '../../types/inbox.types';
import { ScreenFooter } from '../ui/Screen';
import { OpenTerminalButton } from './OpenTerminalButton';
import { RequestActions } from './RequestActions';

interface RequestFooterProps {
  item: OpenedItem;
  onReply: (itemId: string) => void;
}

export function RequestFooter({ item, onReply }: RequestFooterProps) {
  const canAnswer = item.status === 'pending' && item.event.isAnswerable;

  return (
    <ScreenFooter>
      {canAnswer && <RequestActions item={item} onReply={onReply} />}
      <OpenTerminalButton item={item} variant={canAnswer ? 'plain' : 'secondary'} />
    </ScreenFooter>
  );
}
