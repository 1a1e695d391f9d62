import { pickSessionTarget } from '../services/sessions/sessionTarget';
import type { SessionTarget } from '../types/session.types';
import { useAppNavigation } from './useAppNavigation';
import { useAppRuntime } from './useAppRuntime';

/** Returns a function that attaches to `target`, or selects its tab, and shows the terminal. */
export function useOpenSession(): (target: SessionTarget) => void {
  const { sessionService } = useAppRuntime();
  const navigation = useAppNavigation();

  return (target) => {
    sessionService.openSession(pickSessionTarget(target));
    navigation.navigate('Terminal', undefined, { pop: true });
  };
}
