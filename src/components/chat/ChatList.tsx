import type { FlashListRef } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NativeScrollEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useTapGuard } from '../../hooks/useTapGuard';
import { spacing } from '../../theme/tokens';
import { LinkSheet } from '../terminal/LinkSheet';
import { RoundButton } from '../ui/RoundButton';
import type { ChatRow } from './buildChatRows';
import { isRequestRow } from './buildChatRows';
import { ChatRowView } from './ChatRowView';
import { OpenLinkContext } from './MarkdownSpans';
import { useEndAnchor } from './useEndAnchor';

/** Within this fraction of its height from the end, the list follows new rows. */
const FOLLOW_THRESHOLD = 0.15;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // An animated scroll would move the options of a question under the finger.
  animateAutoScrollToBottom: false,
};

interface ChatListProps {
  rows: ChatRow[];
  onAnswered: () => void;
}

function isNearEnd({
  contentSize,
  contentOffset,
  layoutMeasurement: { height },
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - height <= FOLLOW_THRESHOLD * height;
}

/**
 * A request from the inbox is shown before the conversation arrives above it. The list then starts
 * again from its end, unless the user has touched it and may have begun an answer.
 */
function useListKey(hasConversation: boolean) {
  const [keptKey, setKeptKey] = useState<string>();
  const listKey = keptKey ?? String(hasConversation);
  return { listKey, keepList: () => setKeptKey(listKey) };
}

export function ChatList({ rows, onAnswered }: ChatListProps) {
  const { t } = useTranslation('chat');
  const { errorReporter } = useAppRuntime();
  const { paddingHorizontal } = useContentStyle();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const link = useSheetSubject<string>();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const [isFollowing, setIsFollowing] = useState(true);
  const requestKeys = rows.filter(isRequestRow).map(({ key }) => key);
  const tapGuardStyle = useTapGuard(requestKeys.join());
  const endAnchorProps = useEndAnchor(listRef, isFollowing, requestKeys.join());
  const { listKey, keepList } = useListKey(rows.length > requestKeys.length);

  /** The list starts at its end, which hides the top of a request that is taller than the list. */
  function revealRequest(): void {
    const index = rows.findIndex(isRequestRow);
    if (index !== -1 && listRef.current && index <= listRef.current.getFirstVisibleIndex()) {
      listRef.current.scrollToIndex({ index }).catch(errorReporter.reportError);
    }
  }

  function renderRow(row: ChatRow) {
    const continuesCard = row.type === 'tool' && !row.isLast;
    return (
      <View
        style={[styles.row, continuesCard && styles.joined, isRequestRow(row) && tapGuardStyle]}
      >
        <ChatRowView
          row={row}
          isExpanded={expandedKeys.includes(row.key)}
          onToggle={() => setExpandedKeys(xor(expandedKeys, [row.key]))}
          onAnswered={onAnswered}
        />
      </View>
    );
  }

  return (
    <View {...endAnchorProps} onTouchStart={keepList} style={styles.fill}>
      <OpenLinkContext value={link.onOpen}>
        <FlashList
          key={listKey}
          ref={listRef}
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={{ paddingHorizontal, paddingTop: spacing.md }}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onLoad={revealRequest}
          onScroll={({ nativeEvent }) => setIsFollowing(isNearEnd(nativeEvent))}
        />
      </OpenLinkContext>
      {!isFollowing && (
        <View style={styles.scrollButton}>
          <RoundButton
            icon="arrow-down"
            label={t('scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
      <LinkSheet {...link} url={link.subject ?? ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { gap: spacing.md, paddingBottom: spacing.md },
  joined: { paddingBottom: 0 },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
