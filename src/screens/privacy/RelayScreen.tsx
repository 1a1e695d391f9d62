import { useTranslation } from 'react-i18next';
import { CurrentRelayRow } from '../../components/privacy/CurrentRelayRow';
import { PendingDeletionNotices } from '../../components/privacy/PendingDeletionNotices';
import { RelayChangeForm } from '../../components/privacy/RelayChangeForm';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { usePairingStore } from '../../hooks/usePairingStore';
import { useRelayStore } from '../../hooks/useRelayStore';
import type { ScreenProps } from '../../types/navigation.types';

export function RelayScreen({ navigation }: ScreenProps<'Relay'>) {
  const { t } = useTranslation('privacy');
  const relayUrl = useRelayStore((state) => state.relayUrl);
  const hasStalePairings = usePairingStore(({ pairings }) =>
    pairings.some(({ state }) => state === 'stale'),
  );

  return (
    <Screen>
      <Section title={t('relay.current')} footer={t('relay.explanation')}>
        <ListGroup>
          {relayUrl ? (
            <CurrentRelayRow relayUrl={relayUrl} />
          ) : (
            <ListRow icon="cloud-off" title={t('relay.notSet')} />
          )}
        </ListGroup>
      </Section>
      <PendingDeletionNotices />
      {hasStalePairings && (
        <Notice
          icon="monitor"
          message={t('relay.pairAgainMessage')}
          action={{
            label: t('relay.pairAgain'),
            onPress: () => navigation.navigate('PairedComputers'),
          }}
        />
      )}
      <Section title={t('relay.own')}>
        <RelayChangeForm />
      </Section>
    </Screen>
  );
}
