import { DeviceEventEmitter, NativeModules } from 'react-native';
import ReactNativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { connectWebSocket } from './nativeWebSocket';

globalThis.WebSocket = ReactNativeWebSocket;

const nativeModule = NativeModules.WebSocketModule;
const OPTIONS = { url: 'wss://tunnel.test/', headers: { 'X-Token': 'secret' }, timeoutMs: 60_000 };

function emitNativeEvent(name, fields = {}) {
  DeviceEventEmitter.emit(name, { id: nativeModule.connect.mock.lastCall.at(-1), ...fields });
}

async function openStream() {
  const connectPromise = connectWebSocket(OPTIONS);
  emitNativeEvent('websocketOpen');
  const stream = await connectPromise;
  const handlers = { onData: jest.fn(), onClose: jest.fn() };
  stream.setHandlers(handlers);
  return { stream, ...handlers };
}

beforeEach(() => jest.clearAllMocks());

it('passes the headers to the upgrade request', async () => {
  await openStream();

  const [url, , options] = nativeModule.connect.mock.lastCall;
  expect({ url, ...options }).toEqual({ url: OPTIONS.url, headers: OPTIONS.headers });
});

it('sends a write as one binary message', async () => {
  const { stream } = await openStream();

  stream.write(Uint8Array.of(9, 0, 255, 16).subarray(1));

  expect(nativeModule.sendBinary.mock.calls).toEqual([['AP8Q', expect.any(Number)]]);
});

it('delivers binary messages only', async () => {
  const { onData } = await openStream();

  emitNativeEvent('websocketMessage', { type: 'text', data: 'ignored' });
  emitNativeEvent('websocketMessage', { type: 'binary', data: 'AP8Q' });

  expect(onData.mock.calls).toEqual([[Uint8Array.of(0, 255, 16)]]);
});

it('treats a connection that ends without a Close frame as the end of the stream', async () => {
  const { onClose } = await openStream();

  emitNativeEvent('websocketFailed', { message: null });

  expect(onClose.mock.calls).toEqual([[undefined]]);
});

it.each([
  ["Expected HTTP 101 response but was '403 Forbidden'", 403],
  ['Received bad response code from server: 302.', 302],
])('reads the status from "%s"', async (message, status) => {
  const connectPromise = connectWebSocket(OPTIONS);

  emitNativeEvent('websocketFailed', { message });

  const expectedError = { code: 'webSocketUpgradeRefused', parameters: { status } };
  await expect(connectPromise).rejects.toMatchObject(expectedError);
});

it('reports a failed name lookup', async () => {
  const connectPromise = connectWebSocket(OPTIONS);

  emitNativeEvent('websocketFailed', { message: 'Unable to resolve host "tunnel.test"' });

  await expect(connectPromise).rejects.toMatchObject({ code: 'dnsLookupFailed' });
});

it('closes a socket that opens after timeoutMs', async () => {
  const connectPromise = connectWebSocket({ ...OPTIONS, timeoutMs: 1 });
  await expect(connectPromise).rejects.toMatchObject({ code: 'connectTimeout' });
  nativeModule.close.mockClear();

  emitNativeEvent('websocketOpen');

  expect(nativeModule.close).toHaveBeenCalled();
});
