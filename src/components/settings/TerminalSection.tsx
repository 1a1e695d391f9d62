import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSshKeys } from '../../hooks/useCredentials';
import { useTheme } from '../../hooks/useThemeStore';
import { DownloadsSettingsRow } from '../downloads/DownloadsSettingsRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function TerminalSection() {
  const { t } = useTranslation(['settings', 'keys', 'themes', 'shortcuts']);
  const navigation = useAppNavigation();
  const themeName = useTheme().name;
  const keyCount = useSshKeys().length;

  return (
    <Section title={t('sections.terminal')}>
      <ListGroup>
        <ListRow
          icon="droplet"
          tone="violet"
          title={t('themes:title')}
          value={themeName}
          hasChevron
          onPress={() => navigation.navigate('Themes')}
        />
        <ListRow
          icon="command"
          tone="primary"
          title={t('shortcuts:title')}
          hasChevron
          onPress={() => navigation.navigate('Shortcuts')}
        />
        <ListRow
          icon="key"
          tone="success"
          title={t('keys:title')}
          value={keyCount > 0 ? String(keyCount) : undefined}
          hasChevron
          onPress={() => navigation.navigate('Keys')}
        />
        <DownloadsSettingsRow />
      </ListGroup>
    </Section>
  );
}
