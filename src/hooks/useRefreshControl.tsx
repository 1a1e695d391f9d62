import { RefreshControl } from 'react-native';
import type { Action } from './useAction';
import { useColors } from './useColors';

/** Returns an element, not a component, because Android clones it to wrap the scroll view. */
export function useRefreshControl({ isPending, runAction }: Action<[]>) {
  const colors = useColors();
  return (
    <RefreshControl refreshing={isPending} onRefresh={runAction} tintColor={colors.textTertiary} />
  );
}
