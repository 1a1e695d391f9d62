import type { AppDependencies } from './components/app/AppProviders';
import { AppProviders } from './components/app/AppProviders';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { StartupGate } from './components/app/StartupGate';
import { AppLockGate } from './components/appLock/AppLockGate';
import { ToastHost } from './components/ui/ToastHost';
import { AppNavigation } from './navigation/AppNavigation';

interface AppProps extends AppDependencies {
  /** Called when the splash screen can be hidden. */
  onReady?: () => void;
}

export function App({ runtime, components, onReady }: AppProps) {
  return (
    <AppProviders runtime={runtime} components={components}>
      <StartupGate onReady={onReady}>
        <AppLockGate>
          <ErrorBoundary>
            {(hasCrashed) => <AppNavigation shouldShowActiveSession={!hasCrashed} />}
          </ErrorBoundary>
          <ToastHost />
        </AppLockGate>
      </StartupGate>
    </AppProviders>
  );
}
