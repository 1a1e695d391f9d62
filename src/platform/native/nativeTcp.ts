import TcpSockets from 'react-native-tcp-socket';
import { createByteStream } from '../../protocols/byteStream';
import type { ConnectTcp } from '../../protocols/socket.types';
import { createConnectError } from '../../protocols/socketErrors';
import { waitForConnect } from '../../protocols/waitForConnect';
import type { AppError } from '../../utils/appError';
import { toAppError } from '../../utils/appError';

/** iOS rounds the library's own timeout down to whole seconds, and ours has to fire first. */
const NATIVE_TIMEOUT_MARGIN_MS = 1_000;

export const connectTcp: ConnectTcp = async ({ host, port, ...limits }) => {
  const socket = new TcpSockets.Socket();
  // Android throws on a call to a socket that it has released, so only closeSocket releases it.
  socket.allowHalfOpen = true;
  let isOpen = true;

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
    write: (bytes) => socket.write(bytes),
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

  const connecting = new Promise<void>((resolve, reject) => {
    const connectTimeout = limits.timeoutMs + NATIVE_TIMEOUT_MARGIN_MS;
    socket.once('error', (error) => reject(createConnectError(error.message)));
    socket.connect({ host, port, connectTimeout }, resolve);
  });
  await waitForConnect(connecting, limits, stream.close);
  const { remoteAddress = host, localAddress } = socket;
  return { ...stream, remoteAddress, localAddress };
};
