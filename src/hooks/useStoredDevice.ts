import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAppRuntime } from './useAppRuntime';
import { useRelayStore } from './useRelayStore';

const REFRESH_INTERVAL_MS = 10_000;

/** Reads everything that the relay stores for this phone. `data` is `null` if it is not registered. */
export function useStoredDevice() {
  const { relayService } = useAppRuntime();
  const relayDeviceId = useRelayStore((state) => state.relayDeviceId);
  return useQuery({
    queryKey: ['storedDevice', relayDeviceId],
    queryFn: ({ signal }) => relayService.fetchStoredDevice(signal),
    initialData: relayDeviceId === undefined ? null : undefined,
    refetchInterval: useIsFocused() && REFRESH_INTERVAL_MS,
  });
}
