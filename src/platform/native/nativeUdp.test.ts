import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const nativeModule = {
  createSocket: jest.fn(),
  bind: jest.fn(),
  send: jest.fn(),
  close: jest.fn(),
};
NativeModules.UdpSockets = nativeModule;
const { openDatagramSocket } = jest.requireActual('./nativeUdp');

const OPTIONS = { address: '192.0.2.1', port: 60_001, onMessage: jest.fn(), onError: jest.fn() };

function getSocketId() {
  return nativeModule.createSocket.mock.lastCall[0];
}

function setNativeResult(nativeMethod, ...result) {
  nativeMethod.mockImplementation((...args) => args.at(-1)(...result));
}

beforeEach(() => {
  jest.clearAllMocks();
  // The library logs every call in a development build.
  jest.spyOn(console, 'log').mockImplementation();
  setNativeResult(nativeModule.bind, null, { address: '0.0.0.0', port: 50_000 });
});

it('sends a datagram to the peer', async () => {
  const socket = await openDatagramSocket(OPTIONS);

  socket.send(Uint8Array.of(9, 0, 255, 16).subarray(1));

  expect(nativeModule.send.mock.lastCall.slice(1, 4)).toEqual(['AP8Q', 60_001, '192.0.2.1']);
});

it('delivers a datagram as a plain Uint8Array', async () => {
  await openDatagramSocket(OPTIONS);

  DeviceEventEmitter.emit(`udp-${getSocketId()}-data`, { data: 'AP8Q' });

  expect(OPTIONS.onMessage.mock.lastCall[0]).toStrictEqual(Uint8Array.of(0, 255, 16));
});

it('stays open after a failed send', async () => {
  const socket = await openDatagramSocket(OPTIONS);
  setNativeResult(nativeModule.send, 'Network is unreachable');

  socket.send(Uint8Array.of(1));
  socket.send(Uint8Array.of(2));

  expect(nativeModule.send).toHaveBeenCalledTimes(2);
});

it('closes the native socket once', async () => {
  const socket = await openDatagramSocket(OPTIONS);

  socket.close();
  socket.close();

  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

it('releases a socket that cannot bind', async () => {
  setNativeResult(nativeModule.bind, { code: 'socketAlreadyBoundError', message: 'EPERM' });

  await expect(openDatagramSocket(OPTIONS)).rejects.toMatchObject({ code: 'hostUnreachable' });
  expect(nativeModule.close).toHaveBeenCalled();
});

it('refuses an IPv6 peer on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const openPromise = openDatagramSocket({ ...OPTIONS, address: '2001:db8::1' });

  await expect(openPromise).rejects.toMatchObject({ code: 'addressFamilyUnsupported' });
});

it('binds the IPv6 wildcard address for an IPv6 peer on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openDatagramSocket({ ...OPTIONS, address: '2001:db8::1' });

  expect(nativeModule.bind.mock.lastCall.slice(1, 3)).toEqual([0, '::']);
});
