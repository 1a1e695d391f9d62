import { useTranslation } from 'react-i18next';
import { HostChooser } from '../../components/pairing/HostChooser';
import { RequireRelayAddress } from '../../components/pairing/RequireRelayAddress';
import { ScanInsteadButton } from '../../components/pairing/ScanInsteadButton';
import { SshPairingFlow } from '../../components/pairing/SshPairingFlow';
import { useHost } from '../../hooks/useHostStore';
import type { ScreenProps } from '../../types/navigation.types';

export function PairComputerScreen({ navigation, route }: ScreenProps<'PairComputer'>) {
  const { t } = useTranslation('pairing');
  const host = useHost(route.params?.hostId);

  return (
    <RequireRelayAddress>
      {host ? (
        <SshPairingFlow key={host.id} host={host} />
      ) : (
        <HostChooser
          title={t('genericHeading')}
          message={t('privacy')}
          footer={<ScanInsteadButton />}
          onChoose={({ id }) => navigation.setParams({ hostId: id })}
        />
      )}
    </RequireRelayAddress>
  );
}
