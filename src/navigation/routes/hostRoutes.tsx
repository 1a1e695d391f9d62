import type { i18n as I18n } from 'i18next';
import { HostEditorScreen } from '../../screens/hosts/HostEditorScreen';
import { HostsScreen } from '../../screens/hosts/HostsScreen';
import { SessionPickerScreen } from '../../screens/hosts/SessionPickerScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderHostRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Hosts"
        component={HostsScreen}
        options={{ title: i18n.t('hosts:title'), headerShown: false }}
      />
      <Stack.Screen
        name="HostEditor"
        component={HostEditorScreen}
        options={({ route }) => ({
          ...MODAL_OPTIONS,
          title: i18n.t(route.params?.hostId ? 'hosts:editor.editTitle' : 'hosts:editor.newTitle'),
        })}
      />
      <Stack.Screen
        name="SessionPicker"
        component={SessionPickerScreen}
        options={{ headerTitle: '' }}
      />
    </Stack.Group>
  );
}
