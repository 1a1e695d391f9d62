import { useTranslation } from 'react-i18next';
import { HostChooser } from '../../components/pairing/HostChooser';
import { PairingComplete } from '../../components/pairing/PairingComplete';
import { Button } from '../../components/ui/Button';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePairing } from '../../hooks/usePairingStore';
import type { ScreenProps } from '../../types/navigation.types';

/** Links a computer that was paired by QR code to a saved host. */
export function AssignHostScreen({ navigation, route }: ScreenProps<'AssignHost'>) {
  const { t } = useTranslation('pairing');
  const { pairingId, initialValues } = route.params;
  const pairing = usePairing(pairingId);
  const assignment = useAction(useAppRuntime().pairingService.assignHost);

  if (pairing?.hostId) {
    return <PairingComplete computerName={pairing.computerName} />;
  }
  return (
    <HostChooser
      title={t('qr.hostTitle')}
      message={t('qr.hostMessage')}
      initialValues={initialValues}
      footer={<Button variant="plain" label={t('qr.skip')} onPress={() => navigation.goBack()} />}
      onChoose={(host) => assignment.runAction(pairingId, host)}
    />
  );
}
