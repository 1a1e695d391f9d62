import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { spacing } from '../../theme/tokens';
import { AppLogo } from '../ui/AppLogo';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { ScreenFooter } from '../ui/Screen';
import { KeyInputGuard } from './KeyInputGuard';

const LOGO_SIZE = 88;

interface LockOverlayProps {
  /** If false, only the logo covers the app. */
  isLocked: boolean;
}

export function LockOverlay({ isLocked }: LockOverlayProps) {
  const { t } = useTranslation('privacy');
  const { appLockService } = useAppRuntime();
  const unlockAction = useAction(appLockService.unlockApp);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('appLock.title')}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().background }]}
    >
      {isLocked ? (
        <KeyInputGuard>
          <View style={styles.content}>
            <AppLogo size={LOGO_SIZE} />
            <Hero title={t('appLock.lockedTitle')} message={t('appLock.lockedMessage')} />
          </View>
          <ScreenFooter>
            <Button icon="unlock" label={t('appLock.unlock')} onPress={unlockAction.runAction} />
          </ScreenFooter>
        </KeyInputGuard>
      ) : (
        <View style={styles.content}>
          <AppLogo size={LOGO_SIZE} />
        </View>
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
