import { useMutation } from '@tanstack/react-query';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { ConfirmationCode } from '../../components/pairing/ConfirmationCode';
import { PairingCodeEntry } from '../../components/pairing/PairingCodeEntry';
import { RequireRelayAddress } from '../../components/pairing/RequireRelayAddress';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useUnmountSignal } from '../../hooks/useUnmountSignal';
import { parsePairingOffer } from '../../protocols/envelope/qrPairing';
import type { ScreenProps } from '../../types/navigation.types';

export function ScanPairingCodeScreen({ navigation }: ScreenProps<'ScanPairingCode'>) {
  const { pairingService } = useAppRuntime();
  const getSignal = useUnmountSignal();
  const [confirmationCode, setConfirmationCode] = useState<string>();
  const pairing = useMutation({
    mutationFn: async (offerText: string) => {
      const offer = parsePairingOffer(offerText);
      const options = { onConfirmationCode: setConfirmationCode, signal: getSignal() };
      const pairingId = await pairingService.pairByQrCode(offer, options);
      return { pairingId, initialValues: pick(offer, ['hostname', 'username']) };
    },
    onError: () => setConfirmationCode(undefined),
  });

  function submitOffer(offerText: string): void {
    pairing.mutate(offerText, { onSuccess: (params) => navigation.replace('AssignHost', params) });
  }

  return (
    <RequireRelayAddress>
      {confirmationCode === undefined ? (
        <PairingCodeEntry
          error={pairing.error}
          isSubmitting={pairing.isPending}
          onSubmit={submitOffer}
        />
      ) : (
        <ConfirmationCode code={confirmationCode} />
      )}
    </RequireRelayAddress>
  );
}
