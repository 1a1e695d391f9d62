import type { i18n as I18n } from 'i18next';
import { ChangesScreen } from '../../screens/files/ChangesScreen';
import { DownloadsScreen } from '../../screens/files/DownloadsScreen';
import { FileViewerScreen } from '../../screens/files/FileViewerScreen';
import { Stack } from '../stack';

export function renderFileRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Changes"
        component={ChangesScreen}
        options={{ headerTitleAlign: 'left' }}
      />
      <Stack.Screen
        name="FileViewer"
        component={FileViewerScreen}
        options={{ headerTitleAlign: 'left' }}
      />
      <Stack.Screen
        name="Downloads"
        component={DownloadsScreen}
        options={{ title: i18n.t('files:downloads.title') }}
      />
    </Stack.Group>
  );
}
