import type { i18n as I18n } from 'i18next';
import { ShortcutEditorScreen } from '../../screens/shortcuts/ShortcutEditorScreen';
import { ShortcutsScreen } from '../../screens/shortcuts/ShortcutsScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderShortcutRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Shortcuts"
        component={ShortcutsScreen}
        options={{ title: i18n.t('shortcuts:title') }}
      />
      <Stack.Screen
        name="ShortcutEditor"
        component={ShortcutEditorScreen}
        options={({ route }) => ({
          ...MODAL_OPTIONS,
          title: i18n.t(`shortcuts:editor.${route.params?.shortcutId ? 'editTitle' : 'newTitle'}`),
        })}
      />
    </Stack.Group>
  );
}
