import { useTranslation } from 'react-i18next';
import { LockScreenSection } from '../../components/notifications/LockScreenSection';
import { NotificationKindsSection } from '../../components/notifications/NotificationKindsSection';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { PushDeliveryNotice } from '../../components/notifications/PushDeliveryNotice';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const pushEnabled = useSettingsStore((settings) => settings.pushEnabled);
  const updateSettings = useUpdateSettings();

  return (
    <Screen>
      <Section footer={pushEnabled ? undefined : t('permission.deniedMessage')}>
        <ListGroup>
          <SwitchRow
            icon="bell"
            tone="warning"
            title={t('enabled')}
            isOn={pushEnabled}
            onChange={(isOn) => updateSettings({ pushEnabled: isOn })}
          />
        </ListGroup>
      </Section>
      {pushEnabled && (
        <>
          <NotificationPermissionNotice />
          <PushDeliveryNotice />
          <NotificationKindsSection />
          <LockScreenSection />
        </>
      )}
    </Screen>
  );
}
