import type { ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { useIsStable } from './useIsStable';

const TAP_GUARD_DURATION_MS = 600;

/**
 * Returns a style that makes a view ignore taps just after it appears or `layoutKey` changes,
 * because such a tap was aimed at whatever was there before.
 */
export function useTapGuard(layoutKey: string): ViewStyle | undefined {
  return useIsStable(layoutKey, TAP_GUARD_DURATION_MS) ? undefined : styles.inert;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
