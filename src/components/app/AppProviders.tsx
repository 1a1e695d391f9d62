import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppRuntime } from '../../createAppRuntime';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { PlatformComponentsContext } from '../../hooks/usePlatformComponents';
import type { PlatformComponents } from '../../platform/platformComponents.types';
import { AppearanceProvider } from './AppearanceProvider';

export interface AppDependencies {
  runtime: AppRuntime;
  components: PlatformComponents;
}

interface AppProvidersProps extends AppDependencies {
  children: ReactNode;
}

// With the default timer, a partial result would render after the socket data queued behind it.
notifyManager.setScheduler(queueMicrotask);

/** Services decide about retries and being offline, and results do not outlive their screen. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}

export function AppProviders({ runtime, components, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);

  return (
    <AppRuntimeContext value={runtime}>
      <PlatformComponentsContext value={components}>
        <I18nextProvider i18n={runtime.i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppearanceProvider>{children}</AppearanceProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </PlatformComponentsContext>
    </AppRuntimeContext>
  );
}
