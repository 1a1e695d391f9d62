import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRelayStore } from '../../hooks/useRelayStore';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

export function PrivacyControls() {
  const { t } = useTranslation(['privacy', 'backup', 'common']);
  const { appLockService, attributionService, adapters } = useAppRuntime();
  const navigation = useAppNavigation();
  const appLockEnabled = useSettingsStore((settings) => settings.appLockEnabled);
  const attributionAllowed = useSettingsStore((settings) => settings.attributionAllowed);
  const relayUrl = useRelayStore((state) => state.relayUrl);
  const [isPermissionRefused, setIsPermissionRefused] = useState(false);
  const appLockChange = useAction(appLockService.setEnabled);
  const attributionChange = useAction(async (isAllowed: boolean) => {
    setIsPermissionRefused(
      (await attributionService.setAllowed(isAllowed)) === 'permissionRefused',
    );
  });
  const settingsLaunch = useAction(adapters.externalApps.openAppSettings);

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="shield"
          tone="success"
          title={t('appLock.title')}
          isOn={appLockEnabled}
          onChange={appLockChange.runAction}
        />
        <ListRow
          icon="archive"
          tone="cyan"
          title={t('backup:title')}
          subtitle={t('backup:hint')}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="cloud"
          tone="primary"
          title={t('relay.title')}
          value={relayUrl?.replace(/^\w+:\/\//, '') ?? t('relay.notSet')}
          hasChevron
          onPress={() => navigation.navigate('Relay')}
        />
        <SwitchRow
          icon="bar-chart-2"
          title={t('attribution.title')}
          subtitle={t('attribution.hint')}
          isOn={attributionAllowed}
          onChange={attributionChange.runAction}
        />
      </ListGroup>
      {isPermissionRefused && (
        <Notice
          icon="info"
          tone="primary"
          message={t('attribution.refused')}
          action={{ label: t('common:openSettings'), onPress: settingsLaunch.runAction }}
        />
      )}
    </>
  );
}
