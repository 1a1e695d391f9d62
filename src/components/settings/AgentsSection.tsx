import { useTranslation } from 'react-i18next';
import { DictationRow } from '../dictation/DictationRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { PairedComputersRow } from '../pairing/PairedComputersRow';
import { SmartNoticesRow } from '../smartNotices/SmartNoticesRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';

export function AgentsSection() {
  const { t } = useTranslation('settings');

  return (
    <Section title={t('sections.agents')}>
      <ListGroup>
        <PairedComputersRow />
        <NotificationsRow />
        <DictationRow />
        <SmartNoticesRow />
      </ListGroup>
    </Section>
  );
}
