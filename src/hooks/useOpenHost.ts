import type { Host } from '../types/host.types';
import { useAppNavigation } from './useAppNavigation';
import { useOpenSession } from './useOpenSession';

/** Returns a function that shows a host's sessions, or its shell if it has no multiplexer. */
export function useOpenHost(): (host: Host) => void {
  const navigation = useAppNavigation();
  const openSession = useOpenSession();

  return (host) => {
    if (host.multiplexer === 'none') {
      openSession({ hostId: host.id, multiplexerName: '' });
    } else {
      navigation.navigate('SessionPicker', { hostId: host.id });
    }
  };
}
