import { useMutation } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useEffect, useEffectEvent } from 'react';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { fontAssets } from '../../theme/fontAssets';
import { ErrorState } from '../ui/ErrorState';

interface StartupGateProps {
  /** Called when the first screen or the error has mounted. */
  onReady?: () => void;
  children: ReactNode;
}

/** Renders no screen until the fonts and the stored records have loaded. */
export function StartupGate({ onReady, children }: StartupGateProps) {
  const { lifecycle } = useAppRuntime();
  const {
    mutate: startApp,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: () => Promise.all([loadFonts(fontAssets), lifecycle.startRuntime()]),
  });
  const isSettled = isSuccess || error !== null;
  const reportReady = useEffectEvent(() => onReady?.());

  useEffect(() => startApp(), [startApp]);
  useEffect(() => {
    if (isSettled) {
      reportReady();
    }
  }, [isSettled]);

  if (error) {
    return <ErrorState error={error} onRetry={startApp} />;
  }
  return isSuccess && children;
}
