import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeviceFrame } from '../../components/preview/DeviceFrame';
import { InterruptionNotice } from '../../components/preview/InterruptionNotice';
import { AppText } from '../../components/ui/AppText';
import { ErrorState } from '../../components/ui/ErrorState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StatusPill } from '../../components/ui/StatusPill';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useHostTask } from '../../hooks/useHostTask';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Frame } from '../../services/mirroring/captureFrame';
import { startFrameStream } from '../../services/mirroring/frameStream';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';
import type { AppError } from '../../utils/appError';

const STATUS_TONES = {
  connecting: 'primary',
  live: 'success',
  paused: 'textSecondary',
  interrupted: 'warning',
} as const;

export function MirrorScreen({ navigation, route }: ScreenProps<'Mirror'>) {
  const { hostId, device } = route.params;
  const { t } = useTranslation('preview');
  const runtime = useAppRuntime();
  const contentStyle = useContentStyle();
  const [isPaused, setIsPaused] = useState(false);
  const [{ frame, error }, setStream] = useState<{ frame?: Frame; error?: AppError }>({});
  const onlineStatus = frame ? 'live' : 'connecting';
  const streamStatus = useIsOnline() && !error ? onlineStatus : 'interrupted';
  const status = isPaused ? 'paused' : streamStatus;

  const retry = useHostTask(
    hostId,
    ({ runCommand }) =>
      startFrameStream(runtime, {
        runCommand,
        device,
        onFrame: (newFrame) => setStream({ frame: newFrame }),
        onError: (newError) => setStream((stream) => ({ ...stream, error: newError })),
      }),
    !isPaused,
  );

  const hasFrame = frame !== undefined;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'mirror.resume' : 'mirror.pause')}
          isDisabled={!hasFrame}
          onPress={() => setIsPaused(!isPaused)}
        />
      ),
    });
  }, [navigation, t, isPaused, hasFrame]);

  if (error && !frame) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={retry.runAction} isRetrying={retry.isPending} />
      </Screen>
    );
  }
  return (
    <>
      {!isPaused && <InterruptionNotice error={error} retry={retry} />}
      <View style={[styles.content, contentStyle]}>
        <DeviceFrame dataUri={frame?.dataUri} label={t('mirror.screen', { name: device.name })} />
        <View style={styles.status}>
          <StatusPill tone={STATUS_TONES[status]} label={t(`mirror.${status}`)} />
          <AppText variant="footnote" color="textSecondary">
            {t('mirror.viewOnly', { system: device.system })}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
