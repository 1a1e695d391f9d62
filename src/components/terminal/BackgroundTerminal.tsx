import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { usePlatformComponents } from '../../hooks/usePlatformComponents';
import { useSessionStore } from '../../hooks/useSessionStore';
import { useTerminalPage } from '../../hooks/useTerminalPage';

/** Lets a screen transition finish first, which may also be one to the Terminal screen. */
const LOAD_DELAY_MS = 600;

/**
 * Emulates the open sessions in an invisible page while the Terminal screen is closed, so that
 * their previews stay current and remote programs get answers to their queries.
 */
export function BackgroundTerminal() {
  const { terminalService } = useAppRuntime();
  const hasSessions = useSessionStore((state) => state.sessions.length > 0);
  const hasVisiblePage = useSyncExternalStore(
    terminalService.onChange,
    terminalService.hasVisiblePage,
  );
  return hasSessions && !hasVisiblePage && <InvisiblePage />;
}

function InvisiblePage() {
  const { TerminalWebView } = usePlatformComponents();
  const { webViewProps } = useTerminalPage({ isVisible: false });
  const shouldLoad = useHasElapsed(LOAD_DELAY_MS);

  return (
    <View aria-hidden style={styles.container}>
      {shouldLoad && <TerminalWebView {...webViewProps} label="" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
    pointerEvents: 'none',
  },
});
