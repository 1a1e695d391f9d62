import { Fragment } from 'react';
import { ApprovalDetails } from '../../components/inbox/ApprovalDetails';
import { MessageDetails } from '../../components/inbox/MessageDetails';
import { MissingRequest } from '../../components/inbox/MissingRequest';
import { ReplySheet } from '../../components/inbox/ReplySheet';
import { RequestFooter } from '../../components/inbox/RequestFooter';
import { Screen } from '../../components/ui/Screen';
import { useOpenedItem } from '../../hooks/useInboxStore';
import { useItemReply } from '../../hooks/useItemReply';
import type { ScreenProps } from '../../types/navigation.types';

export function RequestScreen({ route }: ScreenProps<'Request'>) {
  const { itemId } = route.params;
  const item = useOpenedItem(itemId);
  const reply = useItemReply();

  if (!item) {
    return (
      <Screen>
        <MissingRequest itemId={itemId} />
      </Screen>
    );
  }
  return (
    <Fragment key={itemId}>
      {item.kind === 'approval' ? <ApprovalDetails item={item} /> : <MessageDetails item={item} />}
      <RequestFooter item={item} onReply={reply.onOpen} />
      <ReplySheet {...reply} itemId={reply.subject} />
    </Fragment>
  );
}
