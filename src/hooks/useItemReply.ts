import { getChatParams } from '../navigation/itemNavigation';
import { useAppNavigation } from './useAppNavigation';
import { useAppRuntime } from './useAppRuntime';
import { useSheetSubject } from './useSheetSubject';

/** Controls a ReplySheet, except that `onOpen` takes an agent's question to Chat View instead. */
export function useItemReply() {
  const { inboxService } = useAppRuntime();
  const navigation = useAppNavigation();
  const sheet = useSheetSubject<string>();

  function openReply(itemId: string): void {
    const item = inboxService.readItem(itemId);
    const chatParams = getChatParams(item);
    if (chatParams && item?.kind === 'question') {
      navigation.navigate('Chat', chatParams, { pop: true });
    } else {
      sheet.onOpen(itemId);
    }
  }

  return { ...sheet, onOpen: openReply };
}
