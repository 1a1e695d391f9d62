import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { Theme } from '@react-navigation/native';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAppRuntime } from '../hooks/useAppRuntime';
import { useColors } from '../hooks/useColors';
import type { Colors } from '../theme/tokens';
import { darkColors, fontFamilies } from '../theme/tokens';
import { AppOverlays } from './AppOverlays';
import { RootNavigator } from './RootNavigator';

const RESTORED_SESSION_STATE = { routes: [{ name: 'Hosts' }, { name: 'Terminal' }] };

interface AppNavigationProps {
  shouldShowActiveSession: boolean;
}

function createNavigationTheme(colors: Colors): Theme {
  const font = { fontFamily: fontFamilies.sans.semibold, fontWeight: 'normal' } as const;
  return {
    dark: colors === darkColors,
    colors: { ...colors, card: colors.background, notification: colors.warning },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

export function AppNavigation({ shouldShowActiveSession }: AppNavigationProps) {
  const { sessionService } = useAppRuntime();
  const [initialState] = useState(() =>
    shouldShowActiveSession && sessionService.getState().activeSessionId
      ? RESTORED_SESSION_STATE
      : undefined,
  );
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <BottomSheetModalProvider>
        <RootNavigator />
        <AppOverlays />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
