import type { SessionTarget } from '../types/session.types';
import { useAppNavigation } from './useAppNavigation';
import { useAppRuntime } from './useAppRuntime';

/** Returns a function that attaches to `target`, or selects its tab, and shows the terminal. */
export function useOpenSession(): (target: SessionTarget) => void {
  const { sessionService } = useAppRuntime();
  const navigation = useAppNavigation();

  return ({ hostId, multiplexerKind, multiplexerName }) => {
    sessionService.openSession({ hostId, multiplexerKind, multiplexerName });
    navigation.navigate('Terminal', undefined, { pop: true });
  };
}
