import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePairingStore } from '../../hooks/usePairingStore';
import type { RestorePlan } from '../../services/backup/planRestore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

interface RestoredStepProps {
  plan: RestorePlan;
}

export function RestoredStep({ plan }: RestoredStepProps) {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useAppNavigation();
  const pairings = usePairingStore((state) => state.pairings);
  const isPaired = (hostId: string) =>
    pairings.some((pairing) => pairing.hostId === hostId && pairing.state === 'active');
  const hostOffers = plan.hosts
    .filter(({ entry, host }) => entry.wasPaired && !isPaired(host.id))
    .map(({ host }) => ({ hostId: host.id, title: t('restore.pairHost', { name: host.name }) }));
  const offers =
    hostOffers.length > 0 ? hostOffers : [{ hostId: undefined, title: t('restore.pair') }];
  useAnnouncement(t('restore.doneTitle'));

  return (
    <Screen footer={<Button label={t('common:done')} onPress={() => navigation.popToTop()} />}>
      <EmptyState
        icon="check"
        tone="success"
        title={t('restore.doneTitle')}
        message={t('restore.doneMessage')}
      />
      <ListGroup>
        {offers.map(({ hostId, title }) => (
          <ListRow
            key={hostId ?? title}
            icon="monitor"
            tone="cyan"
            title={title}
            hasChevron
            onPress={() => navigation.navigate('PairComputer', { hostId })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
