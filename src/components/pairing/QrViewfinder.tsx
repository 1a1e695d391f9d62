import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { usePlatformComponents } from '../../hooks/usePlatformComponents';
import { darkColors, radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

const VIEWFINDER_HEIGHT = 260;
const FRAME_SIZE = 212;

interface QrViewfinderProps {
  onScan: (text: string) => void;
}

/** Says why the camera is needed, and mounts it, which asks for the permission, only after a tap. */
export function QrViewfinder({ onScan }: QrViewfinderProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const { QrCamera } = usePlatformComponents();
  const { adapters } = useAppRuntime();
  const [cameraState, setCameraState] = useState<'off' | 'on' | 'unavailable'>('off');
  const settings = useAction(async () => {
    await adapters.externalApps.openAppSettings();
    setCameraState('off');
  });

  if (cameraState === 'on') {
    return (
      <Card isPadded={false} style={styles.viewfinder}>
        <View style={StyleSheet.absoluteFill}>
          <QrCamera onScan={onScan} onUnavailable={() => setCameraState('unavailable')} />
        </View>
        <View style={styles.frame} />
      </Card>
    );
  }
  const isOff = cameraState === 'off';
  return (
    <Card style={styles.viewfinder}>
      <IconTile
        icon={isOff ? 'maximize' : 'camera-off'}
        tone={isOff ? 'primary' : 'warning'}
        size={56}
        isRound
      />
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t(isOff ? 'qr.cameraReason' : 'qr.cameraUnavailable')}
      </AppText>
      {isOff ? (
        <Button icon="camera" label={t('qr.useCamera')} onPress={() => setCameraState('on')} />
      ) : (
        <Button variant="secondary" label={t('common:openSettings')} onPress={settings.runAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  viewfinder: { minHeight: VIEWFINDER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderWidth: 2,
    borderRadius: radius.sheet,
    borderColor: darkColors.text,
    pointerEvents: 'none',
  },
  message: { paddingHorizontal: spacing.sm },
});
