import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePairingStore } from '../../hooks/usePairingStore';
import { useSmartNoticeStore } from '../../hooks/useSmartNoticeStore';
import { getErrorText } from '../../i18n/getErrorText';
import type { Pairing } from '../../types/pairing.types';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StatusPill } from '../ui/StatusPill';

const STATE_TONES = {
  on: 'success',
  off: 'textSecondary',
  updating: 'primary',
  failed: 'warning',
} as const;

interface ComputerStateRowProps {
  pairing: Pairing;
}

function ComputerStateRow({ pairing }: ComputerStateRowProps) {
  const { t, i18n } = useTranslation('smartNotices');
  const { smartNoticeService } = useAppRuntime();
  const status = useSmartNoticeStore(({ statusByPairingId }) => statusByPairingId.get(pairing.id));
  const retry = useAction(() => smartNoticeService.retryComputer(pairing.id));
  const state = retry.isPending ? 'updating' : (status?.state ?? 'off');
  const retryLabel = t('computers.retry', { name: pairing.computerName });

  return (
    <ListRow
      icon="monitor"
      tone="cyan"
      title={pairing.computerName}
      subtitle={status?.state === 'failed' && getErrorText(i18n, status.error).title}
      status={<StatusPill tone={STATE_TONES[state]} label={t(`computers.${state}`)} />}
      accessory={
        state === 'failed' && (
          <IconButton
            icon="refresh-cw"
            size={18}
            color="primary"
            label={retryLabel}
            onPress={retry.runAction}
          />
        )
      }
    />
  );
}

export function ComputerStates() {
  const { t } = useTranslation('smartNotices');
  const navigation = useAppNavigation();
  const pairings = usePairingStore((state) => state.pairings);
  const isEmpty = pairings.length === 0;

  return (
    <Section title={t('computers.title')} footer={isEmpty ? undefined : t('computers.footer')}>
      <ListGroup>
        {pairings.map((pairing) => (
          <ComputerStateRow key={pairing.id} pairing={pairing} />
        ))}
        {isEmpty && (
          <ListRow
            icon="plus"
            tone="primary"
            title={t('computers.pair')}
            hasChevron
            onPress={() => navigation.navigate('PairComputer')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
