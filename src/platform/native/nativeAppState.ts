import type { AppStateStatus } from 'react-native';
import { AppState as ReactNativeAppState } from 'react-native';
import type { AppState, AppStateMonitor } from '../device.types';

function toAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeAppState: AppStateMonitor = {
  getState: () => toAppState(ReactNativeAppState.currentState),
  onChange(listener) {
    const subscription = ReactNativeAppState.addEventListener('change', (status) => {
      listener(toAppState(status));
    });
    return () => subscription.remove();
  },
};
