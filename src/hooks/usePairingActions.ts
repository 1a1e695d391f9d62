import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/showToast';
import { SHORT_ID_LENGTH } from '../protocols/envelope/helperApi';
import type { Pairing } from '../types/pairing.types';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';

/** The actions of Paired computers. Each reports its result as a toast. */
export function usePairingActions() {
  const { t } = useTranslation('pairing');
  const { pairingService } = useAppRuntime();

  return {
    testDelivery: useAction(async ({ id }: Pairing) => {
      await pairingService.sendTest(id);
      showToast({ kind: 'success', title: t('done.testArrived') });
    }),
    helperUpdate: useAction(async ({ id }: Pairing) => {
      await pairingService.updateHelper(id);
      showToast({ kind: 'success', title: t('computers.helperUpdated') });
    }),
    unpairing: useAction(async ({ id, computerName }: Pairing) => {
      const { wasComputerReached } = await pairingService.unpairComputer(id);
      const title = t('computers.unpaired', { name: computerName });
      const command = `~/.holdfast/helper revoke-device ${id.slice(0, SHORT_ID_LENGTH)}`;
      showToast(
        wasComputerReached
          ? { kind: 'success', title }
          : { kind: 'info', title, message: t('computers.hooksRemain', { command }) },
      );
    }),
  };
}
