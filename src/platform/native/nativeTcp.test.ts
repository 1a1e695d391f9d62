import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));

const methodNames = ['connect', 'write', 'pause', 'resume', 'end', 'destroy', 'setNoDelay'];
const nativeModule = Object.fromEntries(
  [...methodNames, 'listen', 'close', 'addListener', 'removeListeners'].map((name) => [
    name,
    jest.fn(),
  ]),
);
NativeModules.TcpSockets = nativeModule;
const { connectTcp, openLoopbackListener } = jest.requireActual('./nativeTcp');

const OPTIONS = { host: 'studio.test', port: 22, timeoutMs: 60_000 };
const ADDRESSES = { remoteAddress: '192.0.2.1', localAddress: '192.0.2.2' };

function getSocketId() {
  return nativeModule.connect.mock.lastCall[0];
}

function emitNativeEvent(name, fields = {}) {
  DeviceEventEmitter.emit(name, { id: getSocketId(), ...fields });
}

async function openStream() {
  const connectPromise = connectTcp(OPTIONS);
  emitNativeEvent('connect', { connection: ADDRESSES });
  const stream = await connectPromise;
  const events = [];
  stream.setHandlers({
    onData: (bytes) => events.push(bytes),
    onClose: (error) => events.push(error?.code ?? 'closed'),
  });
  return { stream, events };
}

beforeEach(() => jest.clearAllMocks());

it('reports the addresses of both ends', async () => {
  expect((await openStream()).stream).toMatchObject(ADDRESSES);
});

it('sets TCP_NODELAY', async () => {
  await openStream();

  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(getSocketId(), true);
});

it('delivers received data as a plain Uint8Array', async () => {
  const { events } = await openStream();

  emitNativeEvent('data', { data: 'AP8Q' });

  expect(events).toStrictEqual([Uint8Array.of(0, 255, 16)]);
});

it('writes only the bytes of a view', async () => {
  const { stream } = await openStream();

  stream.write(Uint8Array.of(9, 0, 255, 16, 9).subarray(1, 4));

  expect(nativeModule.write).toHaveBeenCalledWith(getSocketId(), 'AP8Q', 0);
});

it.each(['end', 'close'])('delivers data held by a pause before the %s event', async (name) => {
  const { stream, events } = await openStream();
  stream.pause();

  emitNativeEvent('data', { data: 'AQ==' });
  emitNativeEvent(name);

  expect(events).toEqual([Uint8Array.of(1), 'closed']);
});

it('reports an error on an open socket once, as connectionLost', async () => {
  const { events } = await openStream();

  emitNativeEvent('error', { error: 'Connection reset' });
  emitNativeEvent('close');

  expect(events).toEqual(['connectionLost']);
});

it.each(['write', 'pause', 'resume'])('does not %s a released socket', async (methodName) => {
  const { stream } = await openStream();
  emitNativeEvent('end');

  stream[methodName](Uint8Array.of(1));

  expect(nativeModule[methodName]).not.toHaveBeenCalled();
});

it.each([
  ['nodename nor servname provided, or not known', 'dnsLookupFailed'],
  ['Unable to resolve host "studio.test": No address associated with hostname', 'dnsLookupFailed'],
  ['isConnected failed: ECONNREFUSED (Connection refused)', 'connectionRefused'],
  ['No route to host', 'hostUnreachable'],
])('rejects "%s" with the code %s', async (error, code) => {
  const connectPromise = connectTcp(OPTIONS);

  emitNativeEvent('error', { error });

  await expect(connectPromise).rejects.toMatchObject({ code });
});

it('rejects after timeoutMs', async () => {
  const connectPromise = connectTcp({ ...OPTIONS, timeoutMs: 1 });

  await expect(connectPromise).rejects.toMatchObject({ code: 'connectTimeout' });
});

it('ends a connection that completes after it was cancelled', async () => {
  const abortController = new AbortController();
  abortController.abort();
  const connectPromise = connectTcp({ ...OPTIONS, signal: abortController.signal });
  await expect(connectPromise).rejects.toMatchObject({ code: 'cancelled' });
  nativeModule.destroy.mockClear();

  emitNativeEvent('connect', { connection: ADDRESSES });

  expect(nativeModule.destroy).toHaveBeenCalledWith(getSocketId());
});

it('reports a drain only once the native side has written every chunk', async () => {
  const { stream } = await openStream();
  const onDrain = jest.fn();
  [Uint8Array.of(1), Uint8Array.of(2)].forEach(stream.write);
  stream.callWhenDrained(onDrain);
  emitNativeEvent('written', { msgId: 0 });
  expect(onDrain).not.toHaveBeenCalled();

  emitNativeEvent('written', { msgId: 1 });

  expect(onDrain).toHaveBeenCalledTimes(1);
});

describe('openLoopbackListener', () => {
  function startListening(eventName = 'listening') {
    const onConnection = jest.fn();
    const listenerPromise = openLoopbackListener({ port: 0, onConnection });
    const [id, options] = nativeModule.listen.mock.lastCall;
    DeviceEventEmitter.emit(eventName, {
      id,
      connection: { localAddress: options.host, localPort: 50_000 },
    });
    return { listening: listenerPromise, onConnection, id, options };
  }

  it('binds only the loopback address', () => {
    expect(startListening().options).toEqual({ host: '127.0.0.1', port: 0 });
  });

  it('reports the ephemeral port', async () => {
    expect(await startListening().listening).toMatchObject({ port: 50_000 });
  });

  it('rejects if the port cannot be bound', async () => {
    await expect(startListening('error').listening).rejects.toMatchObject({ code: 'listenFailed' });
  });

  it('delivers the data of an accepted connection', () => {
    const { id, onConnection } = startListening();
    const onData = jest.fn();
    DeviceEventEmitter.emit('connection', { id, info: { id: -1, connection: ADDRESSES } });
    onConnection.mock.lastCall[0].setHandlers({ onData });

    DeviceEventEmitter.emit('data', { id: -1, data: 'AP8Q' });

    expect(onData).toHaveBeenCalledWith(Uint8Array.of(0, 255, 16));
  });

  it('does not close a server that an error has already closed', async () => {
    const { id, listening: listenerPromise } = startListening();
    DeviceEventEmitter.emit('error', { id, error: 'accept failed' });

    (await listenerPromise).close();

    expect(nativeModule.close).toHaveBeenCalledTimes(1);
  });
});
