import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppLockStatus } from '../../hooks/useAppLock';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { LockOverlay } from './LockOverlay';

interface AppLockGateProps {
  children: ReactNode;
}

/** Covers `children` and keeps them mounted, so terminals and typed text survive the lock. */
export function AppLockGate({ children }: AppLockGateProps) {
  const { adapters, errorReporter } = useAppRuntime();
  const isEnabled = useSettingsStore((settings) => settings.appLockEnabled);
  const status = useAppLockStatus();
  const isHidden = status !== 'unlocked';

  // Android's flag belongs to the activity, which shares this component's lifetime.
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    adapters.deviceLock.setAppSwitcherProtection(true).catch(errorReporter.reportError);
    return () => {
      adapters.deviceLock.setAppSwitcherProtection(false).catch(errorReporter.reportError);
    };
  }, [isEnabled, adapters, errorReporter]);

  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} style={styles.content}>
        {children}
      </View>
      {isHidden && <LockOverlay isLocked={status === 'locked'} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
