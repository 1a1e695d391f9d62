import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import { noop } from 'es-toolkit';
import { createByteStream } from '../../src/protocols/byteStream';
import type {
  ConnectTcp,
  ConnectWebSocket,
  OpenDatagramSocket,
  OpenLoopbackListener,
} from '../../src/protocols/socket.types';
import { createConnectError } from '../../src/protocols/socketErrors';
import { waitForConnect } from '../../src/protocols/waitForConnect';
import { AppError, toAppError } from '../../src/utils/appError';

/** Buffer's `slice` and equality differ from Uint8Array's, and the phone has no Buffer. */
function toPlainBytes(buffer: Buffer): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

function toConnectError(error: NodeJS.ErrnoException): AppError {
  return createConnectError(`${error.code ?? error.name}: ${error.message}`);
}

function wrapSocket(socket: net.Socket) {
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => socket.write(bytes),
    callWhenDrained: (callback) => socket.write('', callback),
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    close: () => socket.destroy(),
  });
  socket.on('data', (buffer) => emitData(toPlainBytes(buffer)));
  socket.on('error', (error) => emitClose(toAppError(error, 'connectionLost')));
  socket.on('close', () => emitClose());
  return stream;
}

const openLoopbackListener: OpenLoopbackListener = async ({ port, onConnection }) => {
  const server = net.createServer({ noDelay: true }, (socket) => onConnection(wrapSocket(socket)));
  await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: unknown) => {
    throw toAppError(error, 'listenFailed');
  });
  return { port: (server.address() as net.AddressInfo).port, close: () => server.close() };
};

const connectTcp: ConnectTcp = async ({ host, port, ...limits }) => {
  const socket = net.connect({ host, port, noDelay: true });
  const stream = wrapSocket(socket);
  const connectPromise = new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('error', (error) => reject(toConnectError(error)));
  });
  await waitForConnect(connectPromise, limits, stream.close);
  const { remoteAddress = host, localAddress } = socket;
  return { ...stream, remoteAddress, localAddress };
};

const connectWebSocket: ConnectWebSocket = async ({ url, headers, ...limits }) => {
  // ws loads Node's HTTP and TLS modules, which a client on the direct route never needs.
  const { WebSocket } = await import('ws');
  const socket = new WebSocket(url, { headers, perMessageDeflate: false });
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => socket.send(bytes),
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    close: () => socket.terminate(),
  });
  socket.on('message', (buffer: Buffer) => emitData(toPlainBytes(buffer)));
  socket.on('error', (error) => emitClose(toAppError(error, 'connectionLost')));
  socket.on('close', () => emitClose());
  const connectPromise = new Promise<void>((resolve, reject) => {
    socket.once('open', resolve).once('error', (error) => reject(toConnectError(error)));
    socket.once('unexpected-response', (_request, { statusCode: status = 0 }) => {
      const message = `upgrade of ${url} returned status ${status}`;
      reject(new AppError('webSocketUpgradeRefused', message, { parameters: { status } }));
    });
  });
  await waitForConnect(connectPromise, limits, stream.close);
  return stream;
};

const openDatagramSocket: OpenDatagramSocket = async ({ address, port, onMessage, onError }) => {
  const socket = dgram.createSocket(net.isIPv6(address) ? 'udp6' : 'udp4');
  let isClosed = false;
  socket.on('message', (buffer) => onMessage(toPlainBytes(buffer)));
  socket.on('error', (error) => onError(toAppError(error, 'connectionLost')));
  await new Promise<void>((resolve) => socket.bind(resolve));
  return {
    send(datagram) {
      if (!isClosed) {
        socket.send(datagram, port, address, noop);
      }
    },
    close() {
      if (!isClosed) {
        isClosed = true;
        socket.close();
      }
    },
  };
};

/** Real sockets with the PlatformAdapters interfaces, for tests, benchmarks and the dev bridge. */
export const nodeSockets = {
  connectTcp,
  connectWebSocket,
  openDatagramSocket,
  openLoopbackListener,
};
