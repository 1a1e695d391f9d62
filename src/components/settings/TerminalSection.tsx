import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCredentialStore } from '../../hooks/useCredentialStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function TerminalSection() {
  const { t } = useTranslation(['settings', 'keys']);
  const navigation = useAppNavigation();
  const keyCount = useCredentialStore((state) => state.keys.length);

  return (
    <Section title={t('sections.terminal')}>
      <ListGroup>
        <ListRow
          icon="key"
          tone="success"
          title={t('keys:title')}
          value={String(keyCount)}
          hasChevron
          onPress={() => navigation.navigate('Keys')}
        />
      </ListGroup>
    </Section>
  );
}
