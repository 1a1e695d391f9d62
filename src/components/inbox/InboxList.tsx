import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useInboxStore } from '../../hooks/useInboxStore';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useTapGuard } from '../../hooks/useTapGuard';
import { spacing } from '../../theme/tokens';
import { buildHistoryRows, buildWaitingRows } from './buildInboxRows';
import type { InboxTab } from './EmptyInbox';
import { EmptyInbox } from './EmptyInbox';
import { InboxNotices } from './InboxNotices';
import { InboxRowView } from './InboxRowView';

/** FlatList's default of 21 screens keeps about 90 cards mounted. */
const MOUNTED_SCREEN_COUNT = 9;

interface InboxListProps {
  tab: InboxTab;
  onReply: (itemId: string) => void;
}

export function InboxList({ tab, onReply }: InboxListProps) {
  const { t } = useTranslation('inbox');
  const contentStyle = useContentStyle();
  const now = useNow();
  const refresh = useAction(useAppRuntime().inboxService.refreshInbox);
  const refreshControl = useRefreshControl(refresh);
  const items = useInboxStore((state) => state.items);
  const waitingItems = useInboxStore((state) => state.waitingItems);
  const rows = useMemo(
    () => (tab === 'waiting' ? buildWaitingRows(items, now) : buildHistoryRows(items)),
    [tab, items, now],
  );
  const [headerHeight, setHeaderHeight] = useState(0);
  const layoutKey = [headerHeight, ...waitingItems.map(({ id }) => id)].join();
  const tapGuardStyle = useTapGuard(layoutKey);
  const isEmpty = (tab === 'waiting' ? waitingItems : rows).length === 0;

  // FlashList recycles views, so its focus order would differ from the order of the cards.
  return (
    <FlatList
      data={rows}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyExtractor={({ type, item }) => `${type}/${item.id}`}
      contentContainerStyle={{ ...contentStyle, flexGrow: 1, paddingTop: spacing.xs }}
      ListHeaderComponentStyle={rows.length === 0 && styles.fill}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={styles.header}
        >
          <InboxNotices refresh={refresh} />
          <View style={styles.fill}>{isEmpty && <EmptyInbox tab={tab} />}</View>
        </View>
      }
      renderItem={({ item: row }) => (
        <InboxRowView
          row={row}
          now={now}
          sectionTitle={tab === 'waiting' ? t('sections.earlierToday') : undefined}
          cardStyle={tapGuardStyle}
          onReply={onReply}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, gap: spacing.md },
  fill: { flexGrow: 1 },
});
