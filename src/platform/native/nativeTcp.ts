import TcpSockets from 'react-native-tcp-socket';
import type { ByteStream } from '../../protocols/byteStream';
import { createByteStream } from '../../protocols/byteStream';
import type { ConnectTcp, OpenLoopbackListener } from '../../protocols/socket.types';
import { createConnectError } from '../../protocols/socketErrors';
import { waitForConnect } from '../../protocols/waitForConnect';
import type { AppError } from '../../utils/appError';
import { toAppError } from '../../utils/appError';

/** iOS rounds the library's own timeout down to whole seconds, and ours has to fire first. */
const NATIVE_TIMEOUT_MARGIN_MS = 1_000;

function wrapSocket(socket: InstanceType<typeof TcpSockets.Socket>): ByteStream {
  // Android throws on a call to a socket that it has released, so only closeSocket releases it.
  socket.allowHalfOpen = true;
  const drainCallbacks: (() => void)[] = [];
  let pendingWriteCount = 0;
  let isOpen = true;

  function reportIfDrained(): void {
    while (pendingWriteCount === 0 && drainCallbacks.length > 0) {
      drainCallbacks.shift()?.();
    }
  }

  function closeSocket(error?: AppError): void {
    isOpen = false;
    // Android can miss a destroy during the connect, so a pending socket waits for its result.
    if (!socket.pending && !socket.destroyed) {
      // Delivers the bytes that the library held back during a pause.
      socket.resume();
      socket.destroy();
    }
    emitClose(error);
  }

  const { stream, emitData, emitClose } = createByteStream({
    write(bytes) {
      pendingWriteCount += 1;
      socket.write(bytes, undefined, () => {
        pendingWriteCount -= 1;
        reportIfDrained();
      });
    },
    callWhenDrained(callback) {
      drainCallbacks.push(callback);
      reportIfDrained();
    },
    pause: () => isOpen && socket.pause(),
    resume: () => isOpen && socket.resume(),
    close: closeSocket,
  });
  socket.on('data', (data) => {
    if (typeof data !== 'string') {
      emitData(new Uint8Array(data.buffer, data.byteOffset, data.byteLength));
    }
  });
  socket.on('error', (error) => closeSocket(toAppError(error, 'connectionLost')));
  // A close by the peer is `end` on Android and `close` on iOS.
  socket.on('end', () => closeSocket()).on('close', () => closeSocket());
  socket.on('connect', () => (isOpen ? socket.setNoDelay(true) : closeSocket()));
  return stream;
}

export const connectTcp: ConnectTcp = async ({ host, port, ...limits }) => {
  const socket = new TcpSockets.Socket();
  const stream = wrapSocket(socket);
  const connectPromise = new Promise<void>((resolve, reject) => {
    const connectTimeout = limits.timeoutMs + NATIVE_TIMEOUT_MARGIN_MS;
    socket.once('error', (error) => reject(createConnectError(error.message)));
    socket.connect({ host, port, connectTimeout }, resolve);
  });
  await waitForConnect(connectPromise, limits, stream.close);
  const { remoteAddress = host, localAddress } = socket;
  return { ...stream, remoteAddress, localAddress };
};

export const openLoopbackListener: OpenLoopbackListener = async ({ port, onConnection }) => {
  const server = TcpSockets.createServer({ noDelay: true }, (socket) => {
    onConnection(wrapSocket(socket));
  });
  await new Promise<void>((resolve, reject) => {
    server.on('error', (error) => reject(toAppError(error, 'listenFailed')));
    server.listen({ host: '127.0.0.1', port }, resolve);
  });
  return {
    port: server.address()?.port ?? port,
    // Android throws on a second close, and the library closes the server itself after an error.
    close: () => server.listening && server.close(),
  };
};
