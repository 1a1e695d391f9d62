import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AppSection() {
  const { t, i18n } = useTranslation(['settings', 'privacy', 'help']);
  const navigation = useAppNavigation();

  return (
    <Section title={t('sections.app')}>
      <ListGroup>
        <ListRow
          icon="sliders"
          title={t('general.title')}
          value={LANGUAGE_NAMES[i18n.language]}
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
        <ListRow
          icon="book-open"
          tone="primary"
          title={t('help:title')}
          hasChevron
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          icon="info"
          title={t('help:about.title')}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
    </Section>
  );
}
