import type { i18n as I18n } from 'i18next';
import { BackupScreen } from '../../screens/privacy/BackupScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { RelayScreen } from '../../screens/privacy/RelayScreen';
import { RestoreScreen } from '../../screens/privacy/RestoreScreen';
import { StoredRecordsScreen } from '../../screens/privacy/StoredRecordsScreen';
import { Stack } from '../stack';

export function renderPrivacyRoutes(i18n: I18n) {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{ title: i18n.t('privacy:title') }}
      />
      <Stack.Screen
        name="StoredRecords"
        component={StoredRecordsScreen}
        options={({ route }) => ({ title: i18n.t(`privacy:stored.${route.params.group}`) })}
      />
      <Stack.Screen
        name="Relay"
        component={RelayScreen}
        options={{ title: i18n.t('privacy:relay.title') }}
      />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: i18n.t('backup:title') }}
      />
      <Stack.Screen
        name="Restore"
        component={RestoreScreen}
        options={{ title: i18n.t('backup:restore.title') }}
      />
    </Stack.Group>
  );
}
