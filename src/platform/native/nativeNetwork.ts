import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';
import { isEqual, noop } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { AppStateMonitor, NetworkMonitor } from '../device.types';

/** Leaves out signal strength, which changes often, and internet reachability: a LAN is enough. */
function describeLink({ isConnected, type, details }: NetInfoState) {
  const address = details && 'ipAddress' in details ? details.ipAddress : undefined;
  return { isOnline: isConnected !== false, type, address };
}

/** Listens for the life of the process, and reports online until the OS has answered. */
export function createNativeNetwork(appState: AppStateMonitor): NetworkMonitor {
  const events = createNanoEvents<{ change: (isOnline: boolean) => void }>();
  let currentLink: ReturnType<typeof describeLink> | undefined;

  // By default NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const link = describeLink(state);
    const hasChanged = currentLink ? !isEqual(link, currentLink) : !link.isOnline;
    currentLink = link;
    if (hasChanged) {
      events.emit('change', link.isOnline);
    }
  });
  // iOS sends no network event to a suspended app. A failed refresh keeps the last known link.
  appState.onChange((state) => {
    if (state === 'active') {
      NetInfo.refresh().catch(noop);
    }
  });

  return {
    isOnline: () => currentLink?.isOnline ?? true,
    onChange: (listener) => events.on('change', listener),
  };
}
