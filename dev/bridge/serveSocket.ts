import { randomUUID } from 'node:crypto';
import type { WebSocket } from 'ws';
import type { ByteStream } from '../../src/protocols/byteStream';
import type { AppError } from '../../src/utils/appError';
import { toAppError } from '../../src/utils/appError';
import type { SocketAdapters, SocketAddresses } from './bridgeProtocol';
import { bridgeRequestSchema, RECEIVE_WINDOW_BYTES } from './bridgeProtocol';

export interface BridgeContext {
  sockets: SocketAdapters;
  /** Incoming connections that the page has yet to accept. */
  pendingStreamsById: Map<string, ByteStream>;
}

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

async function serveListener(client: WebSocket, port: number, context: BridgeContext) {
  const { sockets, pendingStreamsById } = context;
  const connectionIds: string[] = [];
  const listener = await sockets.openLoopbackListener({
    port,
    onConnection(stream) {
      const connectionId = randomUUID();
      connectionIds.push(connectionId);
      pendingStreamsById.set(connectionId, stream);
      client.send(Buffer.from(connectionId));
    },
  });
  client.send(JSON.stringify({ type: 'open', localPort: listener.port }));
  client.on('close', () => {
    listener.close();
    for (const connectionId of connectionIds) {
      pendingStreamsById.get(connectionId)?.close();
      pendingStreamsById.delete(connectionId);
    }
  });
}

function acceptStream(connectionId: string, { pendingStreamsById }: BridgeContext): ByteStream {
  const stream = pendingStreamsById.get(connectionId);
  if (!stream) {
    throw new Error(`no pending connection has connectionId ${connectionId}`);
  }
  pendingStreamsById.delete(connectionId);
  // The page cannot see this socket's queue, so its close waits here for the end of a response.
  return { ...stream, close: () => stream.callWhenDrained(stream.close) };
}

async function openSocket(client: WebSocket, requestText: string, context: BridgeContext) {
  const { sockets } = context;
  const request = bridgeRequestSchema.parse(requestText);
  const abortController = new AbortController();
  const { signal } = abortController;
  client.on('close', () => abortController.abort());

  if (request.kind === 'tcp') {
    forwardStream(client, await sockets.connectTcp({ ...request, signal }));
  } else if (request.kind === 'webSocket') {
    forwardStream(client, await sockets.connectWebSocket({ ...request, signal }));
  } else if (request.kind === 'listen') {
    await serveListener(client, request.port, context);
  } else if (request.kind === 'accept') {
    forwardStream(client, acceptStream(request.connectionId, context));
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
export function serveSocket(client: WebSocket, context: BridgeContext): void {
  client.on('error', () => client.terminate());
  client.once('message', (message: Buffer) => {
    openSocket(client, message.toString(), context).catch((error: unknown) => {
      closeClient(client, toAppError(error, 'hostUnreachable'));
    });
  });
}
