import type { WebSocket } from 'ws';
import type { ByteStream } from '../../src/protocols/byteStream';
import type { AppError } from '../../src/utils/appError';
import { toAppError } from '../../src/utils/appError';
import type { SocketAdapters, SocketAddresses } from './bridgeProtocol';
import { bridgeRequestSchema, RECEIVE_WINDOW_BYTES } from './bridgeProtocol';

function closeClient(client: WebSocket, error?: AppError): void {
  if (error) {
    const { code, message, parameters } = error;
    client.send(JSON.stringify({ type: 'error', code, message, parameters }));
  }
  client.close();
}

function forwardStream(client: WebSocket, stream: ByteStream & SocketAddresses): void {
  const { remoteAddress, localAddress } = stream;
  let unacknowledgedBytes = 0;

  client.send(JSON.stringify({ type: 'open', remoteAddress, localAddress }));
  client.on('close', stream.close);
  client.on('message', (message: Buffer, isBinary) => {
    if (isBinary) {
      stream.write(message);
      return;
    }
    unacknowledgedBytes -= Number(message.toString());
    if (unacknowledgedBytes < RECEIVE_WINDOW_BYTES) {
      stream.resume();
    }
  });
  stream.setHandlers({
    onData(bytes) {
      client.send(bytes);
      unacknowledgedBytes += bytes.length;
      if (unacknowledgedBytes >= RECEIVE_WINDOW_BYTES) {
        stream.pause();
      }
    },
    onClose: (error) => closeClient(client, error),
  });
}

async function openSocket(client: WebSocket, requestText: string, sockets: SocketAdapters) {
  const request = bridgeRequestSchema.parse(requestText);
  const abortController = new AbortController();
  const { signal } = abortController;
  client.on('close', () => abortController.abort());

  if (request.kind === 'tcp') {
    forwardStream(client, await sockets.connectTcp({ ...request, signal }));
  } else if (request.kind === 'webSocket') {
    forwardStream(client, await sockets.connectWebSocket({ ...request, signal }));
  } else {
    const socket = await sockets.openDatagramSocket({
      ...request,
      onMessage: (datagram) => client.send(datagram),
      onError: (error) => closeClient(client, error),
    });
    client.send(JSON.stringify({ type: 'open' }));
    client.on('message', (datagram: Buffer) => socket.send(datagram));
    client.on('close', socket.close);
  }
}

/** Opens the socket that the first message of `client` requests, and forwards in both directions. */
export function serveSocket(client: WebSocket, sockets: SocketAdapters): void {
  client.on('error', () => client.terminate());
  client.once('message', (message: Buffer) => {
    openSocket(client, message.toString(), sockets).catch((error: unknown) => {
      closeClient(client, toAppError(error, 'hostUnreachable'));
    });
  });
}
