import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Describes the request that host-helper/requests/smartNotice.ts makes. Change both together. */
export function SentDataDisclosure() {
  const { t } = useTranslation('smartNotices');

  return (
    <Section title={t('disclosure.title')} footer={t('disclosure.footer')}>
      <ListGroup>
        <ListRow
          icon="file-text"
          tone="primary"
          title={t('disclosure.content')}
          subtitle={t('disclosure.contentDetail')}
        />
        <ListRow
          icon="send"
          tone="cyan"
          title={t('disclosure.destination')}
          subtitle={t('disclosure.destinationDetail')}
        />
        <ListRow
          icon="shield"
          tone="success"
          title={t('disclosure.storage')}
          subtitle={t('disclosure.storageDetail')}
        />
      </ListGroup>
    </Section>
  );
}
