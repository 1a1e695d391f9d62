import { CommonActions } from '@react-navigation/native';
import type { OpenedItem } from '../types/inbox.types';
import type { RootStackParamList } from '../types/navigation.types';

/** Returns `undefined` for an item of a script, or of a computer that is not a saved host. */
export function getChatParams(
  item: OpenedItem | undefined,
): RootStackParamList['Chat'] | undefined {
  if (item?.hostId === undefined || item.event.agent === 'script') {
    return undefined;
  }
  return {
    target: item.sessionTarget ?? { hostId: item.hostId, multiplexerName: '' },
    itemId: item.id,
  };
}

/**
 * Returns the action that opens an inbox item: Chat View for an agent's question or finished turn,
 * and otherwise the Request screen, which also fetches an `item` that is not cached.
 */
export function getOpenItemAction(itemId: string, item: OpenedItem | undefined) {
  const chatParams = item?.kind === 'approval' ? undefined : getChatParams(item);
  return chatParams
    ? CommonActions.navigate('Chat', chatParams)
    : CommonActions.navigate('Request', { itemId });
}
