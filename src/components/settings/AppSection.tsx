import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AppSection() {
  const { t } = useTranslation(['settings', 'privacy']);
  const navigation = useAppNavigation();

  return (
    <Section title={t('sections.app')}>
      <ListGroup>
        <ListRow
          icon="sliders"
          title={t('general.title')}
          hasChevron
          onPress={() => navigation.navigate('General')}
        />
        <ListRow
          icon="lock"
          tone="success"
          title={t('privacy:title')}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </Section>
  );
}
