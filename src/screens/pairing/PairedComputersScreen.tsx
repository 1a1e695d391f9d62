import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PairedComputerCard } from '../../components/pairing/PairedComputerCard';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePairingActions } from '../../hooks/usePairingActions';
import { usePairingStore } from '../../hooks/usePairingStore';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { ScreenProps } from '../../types/navigation.types';
import type { Pairing } from '../../types/pairing.types';

export function PairedComputersScreen({ navigation }: ScreenProps<'PairedComputers'>) {
  const { t } = useTranslation('pairing');
  const { pairingService, errorReporter } = useAppRuntime();
  const pairings = usePairingStore((state) => state.pairings);
  const { unpairing } = usePairingActions();
  const { subject: selectedPairing, ...confirmation } = useSheetSubject<Pairing>();
  const openPairing = () => navigation.navigate('PairComputer');

  useEffect(() => {
    pairingService.refreshPairings().catch(errorReporter.reportError);
  }, [pairingService, errorReporter]);

  return (
    <Screen
      footer={
        pairings.length > 0 && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('computers.pairAnother')}
            onPress={openPairing}
          />
        )
      }
    >
      {pairings.length === 0 && (
        <EmptyState
          icon="monitor"
          title={t('computers.emptyTitle')}
          message={t('computers.emptyMessage')}
          action={{ label: t('title'), icon: 'link', onPress: openPairing }}
        />
      )}
      {pairings.map((pairing) => (
        <PairedComputerCard key={pairing.id} pairing={pairing} onUnpair={confirmation.onOpen} />
      ))}
      {selectedPairing && (
        <ConfirmSheet
          {...confirmation}
          icon="monitor"
          title={t('computers.unpairTitle', { name: selectedPairing.computerName })}
          message={t('computers.unpairMessage')}
          confirmLabel={t('computers.unpairConfirm')}
          onConfirm={() => unpairing.runAction(selectedPairing)}
        />
      )}
    </Screen>
  );
}
