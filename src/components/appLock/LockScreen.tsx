import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/tokens';
import { AppLogo } from '../ui/AppLogo';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { ScreenFooter } from '../ui/Screen';

interface LockScreenProps {
  /** If false, only the logo covers the app. */
  isLocked: boolean;
}

export function LockScreen({ isLocked }: LockScreenProps) {
  const { t } = useTranslation('privacy');
  const { appLockService, errorReporter } = useAppRuntime();
  const unlocking = useAction(appLockService.unlockApp);

  // Neither the keyboard nor Android's back button may reach the screens underneath.
  useEffect(() => {
    if (!isLocked) {
      return;
    }
    function dismissKeyboard(): void {
      KeyboardController.dismiss().catch(errorReporter.reportError);
    }
    dismissKeyboard();
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', dismissKeyboard),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isLocked, errorReporter]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('appLock.title')}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().background }]}
    >
      <View style={styles.content}>
        <AppLogo size={88} />
        {isLocked && <Hero title={t('appLock.lockedTitle')} message={t('appLock.lockedMessage')} />}
      </View>
      {isLocked && (
        <ScreenFooter>
          <Button icon="unlock" label={t('appLock.unlock')} onPress={unlocking.runAction} />
        </ScreenFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
