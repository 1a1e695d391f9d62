import type { MutationStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { HELPER_PATH } from '../../services/pairing/helperClient';
import type { SshPairingStep } from '../../services/pairing/pairingService.types';
import { SSH_PAIRING_STEPS } from '../../services/pairing/pairingService.types';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import type { ListRowProps } from '../ui/ListRow';
import { ListRow } from '../ui/ListRow';

const STEP_ICONS: Record<SshPairingStep, IconName> = {
  connect: 'link',
  copyHelper: 'upload',
  shareKey: 'key',
};

const STATUS_PROPS: Record<MutationStatus, Partial<ListRowProps>> = {
  idle: {},
  pending: { tone: 'primary', isLoading: true },
  error: { icon: 'x', tone: 'danger' },
  success: { icon: 'check', tone: 'success' },
};

interface PairingStepsProps {
  hostName: string;
  currentStep: SshPairingStep;
  /** The status of `currentStep`. */
  status: MutationStatus;
}

export function PairingSteps({ hostName, currentStep, status }: PairingStepsProps) {
  const { t } = useTranslation('pairing');
  const currentIndex = SSH_PAIRING_STEPS.indexOf(currentStep);

  function getStepStatus(index: number): MutationStatus {
    if (index === currentIndex) {
      return status;
    }
    return index < currentIndex ? 'success' : 'idle';
  }

  return (
    <ListGroup>
      {SSH_PAIRING_STEPS.map((step, index) => (
        <ListRow
          key={step}
          icon={STEP_ICONS[step]}
          title={t(`steps.${step}.${getStepStatus(index) === 'success' ? 'done' : 'pending'}`, {
            name: hostName,
          })}
          subtitle={step === 'copyHelper' && HELPER_PATH}
          subtitleProps={{ isMono: true, variant: 'caption' }}
          {...STATUS_PROPS[getStepStatus(index)]}
        />
      ))}
    </ListGroup>
  );
}
