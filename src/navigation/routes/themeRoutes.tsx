import type { i18n as I18n } from 'i18next';
import { ThemeEditorScreen } from '../../screens/themes/ThemeEditorScreen';
import { ThemesScreen } from '../../screens/themes/ThemesScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderThemeRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Themes"
        component={ThemesScreen}
        options={{ title: i18n.t('themes:themes') }}
      />
      <Stack.Screen
        name="ThemeEditor"
        component={ThemeEditorScreen}
        options={({ route }) => ({
          ...MODAL_OPTIONS,
          title: i18n.t(`themes:editor.${route.params?.themeId ? 'editTitle' : 'newTitle'}`),
          // Dragging a slider to the right must not leave the screen.
          fullScreenGestureEnabled: false,
        })}
      />
    </Stack.Group>
  );
}
