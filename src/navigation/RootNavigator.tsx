import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../components/ui/BackButton';
import { fontFamilies, textVariants } from '../theme/tokens';
import { renderChatRoutes } from './routes/chatRoutes';
import { renderFileRoutes } from './routes/fileRoutes';
import { renderHelpRoutes } from './routes/helpRoutes';
import { renderHostRoutes } from './routes/hostRoutes';
import { renderInboxRoutes } from './routes/inboxRoutes';
import { renderNotificationRoutes } from './routes/notificationRoutes';
import { renderPrivacyRoutes } from './routes/privacyRoutes';
import { renderProRoutes } from './routes/proRoutes';
import { renderSettingsRoutes } from './routes/settingsRoutes';
import { renderShortcutRoutes } from './routes/shortcutRoutes';
import { renderTerminalRoutes } from './routes/terminalRoutes';
import { renderThemeRoutes } from './routes/themeRoutes';
import { Stack } from './stack';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontFamily: fontFamilies.sans.semibold,
    fontSize: textVariants.headline.fontSize,
  },
  headerBackVisible: false,
  headerLeft: () => <BackButton />,
};

export function RootNavigator() {
  const { i18n } = useTranslation();

  return (
    <Stack.Navigator initialRouteName="Hosts" screenOptions={SCREEN_OPTIONS}>
      {renderHostRoutes(i18n)}
      {renderTerminalRoutes(i18n)}
      {renderInboxRoutes(i18n)}
      {renderFileRoutes(i18n)}
      {renderChatRoutes(i18n)}
      {renderSettingsRoutes(i18n)}
      {renderNotificationRoutes(i18n)}
      {renderThemeRoutes(i18n)}
      {renderShortcutRoutes(i18n)}
      {renderPrivacyRoutes(i18n)}
      {renderProRoutes(i18n)}
      {renderHelpRoutes(i18n)}
    </Stack.Navigator>
  );
}
