import type { FlashListProps } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';

interface RefreshableListProps<Row> extends FlashListProps<Row> {
  refresh: Action<[]>;
}

export function RefreshableList<Row extends { key: string; type: string }>({
  refresh,
  ...listProps
}: RefreshableListProps<Row>) {
  const colors = useColors();

  return (
    <FlashList
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isPending}
          onRefresh={refresh.runAction}
          tintColor={colors.textTertiary}
        />
      }
      {...listProps}
    />
  );
}
