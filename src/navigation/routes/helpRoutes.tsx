import type { i18n as I18n } from 'i18next';
import { AboutScreen } from '../../screens/help/AboutScreen';
import { GuideScreen } from '../../screens/help/GuideScreen';
import { HelpScreen } from '../../screens/help/HelpScreen';
import { Stack } from '../stack';

export function renderHelpRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen name="Help" component={HelpScreen} options={{ title: i18n.t('help:title') }} />
      <Stack.Screen
        name="Guide"
        component={GuideScreen}
        options={{ title: i18n.t('help:title') }}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{ title: i18n.t('help:about.title') }}
      />
    </Stack.Group>
  );
}
