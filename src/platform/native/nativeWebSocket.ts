import { noop } from 'es-toolkit';
import { createByteStream } from '../../protocols/byteStream';
import type { ConnectWebSocket, WebSocketConnectOptions } from '../../protocols/socket.types';
import { createConnectError } from '../../protocols/socketErrors';
import { waitForConnect } from '../../protocols/waitForConnect';
import { AppError } from '../../utils/appError';

/** React Native reports a refused upgrade only as OkHttp's or SocketRocket's error text. */
const REFUSAL_STATUS_PATTERN = /(?:response but was|response code)\D*(\d{3})/;

/** The DOM's type lacks React Native's third parameter. */
type WebSocketWithHeaders = new (
  url: string,
  protocols: undefined,
  options: Pick<WebSocketConnectOptions, 'headers'>,
) => WebSocket;

function createUpgradeError(closeReason: string): AppError {
  const status = Number(REFUSAL_STATUS_PATTERN.exec(closeReason)?.[1]);
  return status
    ? new AppError('webSocketUpgradeRefused', closeReason, { parameters: { status } })
    : createConnectError(closeReason);
}

export const connectWebSocket: ConnectWebSocket = async ({ url, headers, ...limits }) => {
  const NativeWebSocket: WebSocketWithHeaders = WebSocket;
  const socket = new NativeWebSocket(url, undefined, { headers });
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => socket.send(bytes.slice()),
    // React Native cannot stop reading. SSH's channel windows bound what the peer sends.
    pause: noop,
    resume: noop,
    close() {
      // Android ignores a close until the upgrade has finished.
      socket.onopen = () => socket.close();
      socket.close();
    },
  });
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data !== 'string') {
      emitData(new Uint8Array(data));
    }
  };

  const connectPromise = new Promise<void>((resolve, reject) => {
    socket.onopen = () => resolve();
    socket.onclose = ({ reason }) => {
      reject(createUpgradeError(reason));
      emitClose();
    };
  });
  await waitForConnect(connectPromise, limits, stream.close);
  return stream;
};
