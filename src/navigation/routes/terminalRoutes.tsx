import type { i18n as I18n } from 'i18next';
import { TerminalScreen } from '../../screens/terminal/TerminalScreen';
import { Stack } from '../stack';

export function renderTerminalRoutes(i18n: I18n) {
  return (
    <Stack.Screen
      name="Terminal"
      component={TerminalScreen}
      // Dragging a selection handle or the key bar to the right must not leave the screen.
      options={{
        title: i18n.t('terminal:title'),
        headerShown: false,
        fullScreenGestureEnabled: false,
      }}
    />
  );
}
