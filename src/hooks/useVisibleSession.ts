import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SessionTarget } from '../types/session.types';
import { useAppRuntime } from './useAppRuntime';

/** While the calling screen is focused, the items of `target` have no notifications. */
export function useVisibleSession(target: SessionTarget | undefined): void {
  const { notificationService } = useAppRuntime();
  const { hostId, multiplexerKind, multiplexerName } = target ?? {};

  useFocusEffect(
    useCallback(() => {
      if (hostId === undefined || multiplexerKind === undefined || multiplexerName === undefined) {
        return undefined;
      }
      return notificationService.addVisibleSession({ hostId, multiplexerKind, multiplexerName });
    }, [notificationService, hostId, multiplexerKind, multiplexerName]),
  );
}
