import type { FlashListProps } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';

interface RefreshableListProps<Row> extends FlashListProps<Row> {
  refresh: Action<[]>;
}

/** A screen's virtualized list, with pull-to-refresh. */
export function RefreshableList<Row>({ refresh, ...listProps }: RefreshableListProps<Row>) {
  const colors = useColors();

  return (
    <FlashList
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
