import type { i18n as I18n } from 'i18next';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { DictationScreen } from '../../screens/chat/DictationScreen';
import { Stack } from '../stack';

export function renderChatRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Chat"
        component={ChatScreen}
        options={{ title: i18n.t('chat:title'), headerShown: false }}
      />
      <Stack.Screen
        name="Dictation"
        component={DictationScreen}
        options={{ title: i18n.t('dictation:title') }}
      />
    </Stack.Group>
  );
}
