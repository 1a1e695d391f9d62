import { FlashList } from '@shopify/flash-list';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useHostStore } from '../../hooks/useHostStore';
import { useNow } from '../../hooks/useNow';
import { useOpenHost } from '../../hooks/useOpenHost';
import { useScrollToAddedItem } from '../../hooks/useScrollToAddedItem';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { ADD_HOST_BUTTON_SIZE, AddHostButton } from './AddHostButton';
import { HostCard } from './HostCard';
import { HostMenu } from './HostMenu';
import { HostsSummary } from './HostsSummary';

export function HostList() {
  const openHost = useOpenHost();
  const hosts = useHostStore((state) => state.hosts);
  const listRef = useScrollToAddedItem(hosts);
  const now = useNow();
  const menu = useSheetSubject<Host>();
  const contentStyle = useContentStyle();
  const paddingBottom = contentStyle.paddingBottom + ADD_HOST_BUTTON_SIZE + spacing.sm;

  return (
    <>
      <FlashList
        ref={listRef}
        data={hosts}
        keyExtractor={(host) => host.id}
        ListHeaderComponent={HostsSummary}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentStyle, paddingBottom }}
        renderItem={({ item: host }) => (
          <HostCard
            host={host}
            now={now}
            onPress={() => openHost(host)}
            onLongPress={() => menu.onOpen(host)}
          />
        )}
      />
      <AddHostButton />
      {menu.subject && <HostMenu {...menu} host={menu.subject} />}
    </>
  );
}
