import { useEffect } from 'react';
import { useIsAppLocked } from '../../hooks/useAppLock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useKeyCommand } from '../../hooks/useKeyCommand';
import { useSearchStore } from '../../hooks/useSearchStore';
import { SearchPanel } from './SearchPanel';

/**
 * Shows Search over any screen. It is not a route, because a transparent route is a native modal
 * on iOS, which would cover sheets and App lock.
 */
export function SearchOverlay() {
  return !useIsAppLocked() && <UnlockedSearchOverlay />;
}

function UnlockedSearchOverlay() {
  const navigation = useAppNavigation();
  const { searchService, terminalService } = useAppRuntime();
  const { openSearch, closeSearch } = searchService;

  useKeyCommand('search', openSearch);
  useEffect(
    () =>
      terminalService.onCommandKey((key) => {
        if (key === 'k') {
          openSearch();
        }
      }),
    [terminalService, openSearch],
  );
  // A tapped notification opens its screen underneath.
  useEffect(() => navigation.addListener('state', closeSearch), [navigation, closeSearch]);
  // Locking the app unmounts this component.
  useEffect(() => closeSearch, [closeSearch]);

  return useSearchStore((state) => state.isOpen) && <SearchPanel />;
}
