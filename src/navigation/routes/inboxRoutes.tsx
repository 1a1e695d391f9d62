import type { i18n as I18n } from 'i18next';
import { IconButton } from '../../components/ui/IconButton';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { RequestScreen } from '../../screens/inbox/RequestScreen';
import { AssignHostScreen } from '../../screens/pairing/AssignHostScreen';
import { PairComputerScreen } from '../../screens/pairing/PairComputerScreen';
import { PairedComputersScreen } from '../../screens/pairing/PairedComputersScreen';
import { ScanPairingCodeScreen } from '../../screens/pairing/ScanPairingCodeScreen';
import { MODAL_OPTIONS, Stack } from '../stack';

export function renderInboxRoutes(i18n: I18n) {
  const computersTitle = i18n.t('pairing:computers.title');
  const pairingOptions = { ...MODAL_OPTIONS, title: i18n.t('pairing:title') };

  return (
    <Stack.Group>
      <Stack.Screen
        name="Inbox"
        component={InboxScreen}
        options={({ navigation }) => ({
          title: i18n.t('inbox:title'),
          headerRight: () => (
            <IconButton
              icon="monitor"
              label={computersTitle}
              onPress={() => navigation.navigate('PairedComputers')}
            />
          ),
        })}
      />
      <Stack.Screen
        name="Request"
        component={RequestScreen}
        options={{ title: i18n.t('inbox:requestTitle') }}
      />
      <Stack.Screen
        name="PairedComputers"
        component={PairedComputersScreen}
        options={{ title: computersTitle }}
      />
      <Stack.Screen name="PairComputer" component={PairComputerScreen} options={pairingOptions} />
      <Stack.Screen
        name="ScanPairingCode"
        component={ScanPairingCodeScreen}
        options={{ ...MODAL_OPTIONS, title: i18n.t('pairing:qr.title') }}
      />
      <Stack.Screen name="AssignHost" component={AssignHostScreen} options={pairingOptions} />
    </Stack.Group>
  );
}
