import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ChatRow } from './buildChatRows';

/**
 * Returns props for the list's container that keep the last row visible when the keyboard or the
 * composer reduces its height, unless a field of a request has focus. The focus is stored with
 * `requestKey`, because a field that unmounts reports no blur.
 */
export function useEndAnchor(
  listRef: RefObject<FlashListRef<ChatRow> | null>,
  isFollowing: boolean,
  requestKey: string,
) {
  const heightRef = useRef(0);
  const [focusedRequestKey, setFocusedRequestKey] = useState<string>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < heightRef.current && isFollowing && focusedRequestKey !== requestKey) {
      listRef.current?.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  return {
    onLayout: handleLayout,
    onFocus: () => setFocusedRequestKey(requestKey),
    onBlur: () => setFocusedRequestKey(undefined),
  };
}
