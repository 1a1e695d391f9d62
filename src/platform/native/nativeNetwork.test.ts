import NetInfo from '@react-native-community/netinfo';
import { createFakeAppState } from '../../../test/fakes/fakeDevice';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isConnected: true, details: { ipAddress: '192.0.2.1', strength: 90 } };
const OFFLINE = { type: 'none', isConnected: false, details: null };

function startMonitor() {
  const appState = createFakeAppState();
  const network = createNativeNetwork(appState);
  const changes = [];
  network.onChange((isOnline) => changes.push(isOnline));
  return { network, appState, changes, emitState: NetInfo.addEventListener.mock.lastCall[0] };
}

it('is online before the OS has answered', () => {
  expect(startMonitor().network.isOnline()).toBe(true);
});

it('is offline without a link', () => {
  const { network, emitState } = startMonitor();

  emitState(OFFLINE);

  expect(network.isOnline()).toBe(false);
});

it.each([
  ['reports a lost link', OFFLINE, [false]],
  ['reports another interface', { type: 'cellular', isConnected: true, details: {} }, [true]],
  ['reports a new address', { ...WIFI, details: { ipAddress: '192.0.2.2' } }, [true]],
  ['ignores signal strength', { ...WIFI, details: { ...WIFI.details, strength: 20 } }, []],
  ['ignores internet reachability', { ...WIFI, isInternetReachable: false }, []],
])('%s', (_title, nextState, expectedChanges) => {
  const { changes, emitState } = startMonitor();
  emitState(WIFI);

  emitState(nextState);

  expect(changes).toEqual(expectedChanges);
});

it('turns off the reachability request', () => {
  startMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('asks the OS again on return to the foreground', () => {
  startMonitor().appState.setState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
