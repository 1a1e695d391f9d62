import type { i18n as I18n } from 'i18next';
import { GeneralScreen } from '../../screens/settings/GeneralScreen';
import { KeyDetailScreen } from '../../screens/settings/KeyDetailScreen';
import { KeysScreen } from '../../screens/settings/KeysScreen';
import { LanguageScreen } from '../../screens/settings/LanguageScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../stack';

export function renderSettingsRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: i18n.t('settings:title') }}
      />
      <Stack.Screen
        name="General"
        component={GeneralScreen}
        options={{ title: i18n.t('settings:general.title') }}
      />
      <Stack.Screen
        name="Language"
        component={LanguageScreen}
        options={{ title: i18n.t('settings:general.language') }}
      />
      <Stack.Screen name="Keys" component={KeysScreen} options={{ title: i18n.t('keys:title') }} />
      <Stack.Screen
        name="KeyDetail"
        component={KeyDetailScreen}
        options={{ title: i18n.t('keys:detailTitle') }}
      />
    </Stack.Group>
  );
}
