import type { FlashListProps } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import type { Action } from '../../hooks/useAction';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface RefreshableListProps<Row> extends FlashListProps<Row> {
  refresh: Action<[]>;
}

/** A screen's virtualized list, with pull-to-refresh. */
export function RefreshableList<Row>({ refresh, ...listProps }: RefreshableListProps<Row>) {
  return (
    <FlashList
      contentContainerStyle={useContentStyle()}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(refresh)}
      {...listProps}
    />
  );
}
