import { useCallback } from 'react';
import { getChatParams } from '../navigation/itemNavigation';
import { useAppNavigation } from './useAppNavigation';
import { useAppRuntime } from './useAppRuntime';
import { useSheetSubject } from './useSheetSubject';

/** Controls a ReplySheet, except that `onOpen` takes an agent's question to Chat View instead. */
export function useItemReply() {
  const { inboxService } = useAppRuntime();
  const navigation = useAppNavigation();
  const { onOpen: openSheet, ...sheet } = useSheetSubject<string>();

  const openReply = useCallback(
    (itemId: string) => {
      const item = inboxService.readItem(itemId);
      const chatParams = getChatParams(item);
      if (chatParams && item?.kind === 'question') {
        navigation.navigate('Chat', chatParams, { pop: true });
      } else {
        openSheet(itemId);
      }
    },
    [inboxService, navigation, openSheet],
  );

  return { ...sheet, onOpen: openReply };
}
