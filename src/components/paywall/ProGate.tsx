import type { ReactNode } from 'react';
import { useLayoutEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEntitlement } from '../../hooks/useEntitlement';
import { Paywall } from './Paywall';

interface ProGateProps {
  children: ReactNode;
}

/** Shows the Paywall in place of a screen until Pro is bought, and again once it expires. */
export function ProGate({ children }: ProGateProps) {
  const navigation = useAppNavigation();
  const { isPro } = useEntitlement();

  useLayoutEffect(() => {
    navigation.setOptions({ headerShown: isPro });
  }, [navigation, isPro]);

  return isPro ? children : <Paywall />;
}
