import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxStore } from '../../hooks/useInboxStore';
import { useNow } from '../../hooks/useNow';
import { usePairingActions } from '../../hooks/usePairingActions';
import { formatRelativeTime } from '../../i18n/formatters';
import { isHelperOutdated } from '../../services/pairing/pairing.service';
import type { Pairing } from '../../types/pairing.types';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusPill } from '../ui/StatusPill';

interface ComputerHeadingProps {
  pairing: Pairing;
}

interface PairedComputerCardProps extends ComputerHeadingProps {
  onUnpair: (pairing: Pairing) => void;
}

export function PairedComputerCard({ pairing, onUnpair }: PairedComputerCardProps) {
  const { t } = useTranslation('pairing');
  const navigation = useAppNavigation();
  const { testDelivery, helperUpdate } = usePairingActions();
  const { id: pairingId, hostId } = pairing;
  const isActive = pairing.state === 'active';
  const isManageable = isActive && hostId !== undefined;
  const openPairing = () => navigation.navigate('PairComputer', { hostId });

  return (
    <ListGroup>
      <ComputerHeading pairing={pairing} />
      {!isActive && (
        <ListRow
          icon="link"
          tone="primary"
          title={t('computers.pairAgain')}
          hasChevron
          onPress={openPairing}
        />
      )}
      {isActive && !isManageable && (
        <ListRow
          icon="server"
          tone="primary"
          title={t('computers.chooseHost')}
          subtitle={t('computers.chooseHostHint')}
          hasChevron
          onPress={() => navigation.navigate('AssignHost', { pairingId })}
        />
      )}
      {isManageable && (
        <ListRow
          icon="activity"
          title={t('computers.sendTest')}
          isLoading={testDelivery.isPending}
          disabled={testDelivery.isPending}
          onPress={() => testDelivery.runAction(pairing)}
        />
      )}
      {isManageable && (
        <ListRow
          icon="refresh-cw"
          tone={isHelperOutdated(pairing) ? 'warning' : undefined}
          title={t('computers.updateHelper')}
          subtitle={isHelperOutdated(pairing) && t('computers.updateAvailable')}
          isLoading={helperUpdate.isPending}
          disabled={helperUpdate.isPending}
          onPress={() => helperUpdate.runAction(pairing)}
        />
      )}
      {isManageable && (
        <ListRow icon="cpu" title={t('computers.chooseAgents')} hasChevron onPress={openPairing} />
      )}
      <ListRow
        icon="x"
        tone="danger"
        title={t('computers.unpair')}
        titleProps={{ color: 'danger' }}
        onPress={() => onUnpair(pairing)}
      />
    </ListGroup>
  );
}

function ComputerHeading({ pairing: { id, computerName, state } }: ComputerHeadingProps) {
  const { t, i18n } = useTranslation('pairing');
  const now = useNow();
  const lastActivityAt = useInboxStore(
    ({ items }) => items.find(({ pairingId }) => pairingId === id)?.createdAt,
  );
  const activity = lastActivityAt
    ? t('computers.lastActivity', { time: formatRelativeTime(i18n, lastActivityAt, now) })
    : t('computers.noActivity');
  const hasEnded = state === 'revoked' || state === 'stale';

  return (
    <ListRow
      icon="monitor"
      tone="violet"
      title={computerName}
      titleProps={{ variant: 'headline', role: 'heading' }}
      subtitle={hasEnded ? t(`computers.${state}`) : activity}
      status={
        <StatusPill
          tone={hasEnded ? 'warning' : 'success'}
          label={t(hasEnded ? 'computers.notPaired' : 'computers.paired')}
        />
      }
    />
  );
}
