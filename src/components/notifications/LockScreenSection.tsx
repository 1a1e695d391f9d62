import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { mustOpenAppToAnswer } from '../../services/notifications/unlockRules';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function LockScreenSection() {
  const { t } = useTranslation('notifications');
  const { device } = useAppRuntime().adapters;
  const opensApp = useSettingsStore((settings) => mustOpenAppToAnswer(device, settings));

  return (
    <Section title={t('lockScreen.title')} footer={t('lockScreen.footer')}>
      <ListGroup>
        <ListRow icon="lock" tone="textSecondary" title={t('lockScreen.deny')} />
        <ListRow
          icon="unlock"
          tone="textSecondary"
          title={t('lockScreen.unlock')}
          subtitle={opensApp && t('lockScreen.opensApp')}
        />
      </ListGroup>
    </Section>
  );
}
