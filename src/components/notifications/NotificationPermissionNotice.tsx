import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNotificationStore } from '../../hooks/useNotificationStore';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { spacing } from '../../theme/tokens';
import type { ButtonProps } from '../ui/Button';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says why before the OS asks for the permission, and what still works if it was refused. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation(['notifications', 'common']);
  const { notificationService, adapters } = useAppRuntime();
  const permission = useNotificationStore((state) => state.permission);
  const pushEnabled = useSettingsStore((settings) => settings.pushEnabled);
  const request = useAction(notificationService.requestPermission);
  const openSettings = useAction(adapters.externalApps.openAppSettings);

  if (!pushEnabled || permission === undefined || permission === 'granted') {
    return null;
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon="bell-off"
        title={t('permission.deniedTitle')}
        message={t('permission.deniedMessage')}
      >
        <PermissionButtons
          label={t('common:openSettings')}
          onPress={() => openSettings.runAction()}
        />
      </Notice>
    );
  }
  return (
    <Notice
      icon="bell"
      tone="primary"
      title={t('permission.askTitle')}
      message={t('permission.askMessage')}
    >
      <PermissionButtons
        label={t('permission.allow')}
        isDisabled={request.isPending}
        onPress={() => request.runAction()}
      />
    </Notice>
  );
}

function PermissionButtons(mainButton: ButtonProps) {
  const { t } = useTranslation('notifications');
  const updateSettings = useUpdateSettings();

  return (
    <View style={styles.buttons}>
      <Button isCompact {...mainButton} />
      <Button
        isCompact
        variant="plain"
        label={t('permission.keepOff')}
        onPress={() => updateSettings({ pushEnabled: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
