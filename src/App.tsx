import type { AppDependencies } from './components/app/AppProviders';
import { AppProviders } from './components/app/AppProviders';
import { StartupGate } from './components/app/StartupGate';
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
        <AppNavigation />
        <ToastHost />
      </StartupGate>
    </AppProviders>
  );
}
