import { noop } from 'es-toolkit';
import type { ByteStreamHandlers } from '../../src/protocols/byteStream';
import { createByteStream } from '../../src/protocols/byteStream';
import type {
  DatagramSocket,
  DatagramSocketOptions,
  LoopbackListener,
  LoopbackListenerOptions,
} from '../../src/protocols/socket.types';
import { waitForConnect } from '../../src/protocols/waitForConnect';
import { AppError } from '../../src/utils/appError';
import { decodeUtf8 } from '../../src/utils/encoding';
import type {
  BridgeRequest,
  SocketAdapters,
  SocketAddresses,
  StreamRequest,
} from '../bridge/bridgeProtocol';
import { bridgeReplySchema, RECEIVE_WINDOW_BYTES } from '../bridge/bridgeProtocol';
import type { StandInNetwork } from './standInNetwork';

type BridgeNetwork = Pick<StandInNetwork, 'isOnline' | 'runWhenOnline'>;

const ACCEPT_TIMEOUT_MS = 30_000;
/** Airplane mode does not affect the loopback interface. */
const LOOPBACK_NETWORK: BridgeNetwork = { isOnline: () => true, runWhenOnline: (task) => task() };

interface BridgeClient {
  createWebSocket: () => WebSocket;
  network: BridgeNetwork;
}

/** The result of the request, and a close from either side, wait for the network. */
function openChannel(
  { createWebSocket, network }: BridgeClient,
  request: BridgeRequest,
  { onData, onClose }: ByteStreamHandlers,
) {
  const socket = createWebSocket();
  socket.binaryType = 'arraybuffer';
  socket.onopen = () => socket.send(JSON.stringify(request));

  const openPromise = new Promise<SocketAddresses>((resolve, reject) => {
    let handleClose = (error?: AppError) => {
      reject(error ?? new AppError('hostUnreachable', 'the socket bridge closed the connection'));
    };
    let reportedError: AppError | undefined;
    socket.onclose = () => network.runWhenOnline(() => handleClose(reportedError));
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data !== 'string') {
        onData(new Uint8Array(data));
        return;
      }
      const reply = bridgeReplySchema.parse(data);
      if (reply.type === 'open') {
        handleClose = onClose;
        network.runWhenOnline(() => resolve(reply));
      } else {
        reportedError = new AppError(reply.code, reply.message, { parameters: reply.parameters });
      }
    };
  });

  return {
    opened: openPromise,
    close: () => network.runWhenOnline(() => socket.close()),
    send: (message: string | Uint8Array) => {
      if (socket.readyState === socket.OPEN) {
        socket.send(typeof message === 'string' ? message : new Uint8Array(message));
      }
    },
  };
}

function requireOnline(network: BridgeNetwork): void {
  if (!network.isOnline()) {
    throw new AppError('hostUnreachable', 'ENETUNREACH: the stand-in network is off');
  }
}

async function connectStream(client: BridgeClient, request: StreamRequest, signal?: AbortSignal) {
  const { runWhenOnline } = client.network;
  requireOnline(client.network);
  let isPaused = false;
  let unacknowledgedBytes = 0;

  function acknowledgeBytes(): void {
    if (!isPaused && unacknowledgedBytes >= RECEIVE_WINDOW_BYTES / 2) {
      channel.send(String(unacknowledgedBytes));
      unacknowledgedBytes = 0;
    }
  }

  function setPaused(shouldPause: boolean): void {
    isPaused = shouldPause;
    acknowledgeBytes();
  }

  function receiveBytes(bytes: Uint8Array): void {
    unacknowledgedBytes += bytes.length;
    emitData(bytes);
    acknowledgeBytes();
  }

  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => runWhenOnline(() => channel.send(bytes)),
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    close: () => channel.close(),
  });
  const channel = openChannel(client, request, {
    onData: (bytes) => runWhenOnline(() => receiveBytes(bytes)),
    onClose: emitClose,
  });
  const limits = { timeoutMs: request.timeoutMs, signal };
  await waitForConnect(channel.opened.then(noop), limits, stream.close);
  const { remoteAddress, localAddress } = await channel.opened;
  return { ...stream, remoteAddress, localAddress };
}

async function openDatagramSocket(
  client: BridgeClient,
  { address, port, onMessage, onError }: DatagramSocketOptions,
): Promise<DatagramSocket> {
  requireOnline(client.network);
  const dropWhenOffline =
    (deliverDatagram: (datagram: Uint8Array) => void) => (datagram: Uint8Array) => {
      if (client.network.isOnline()) {
        deliverDatagram(datagram);
      }
    };
  let isClosed = false;
  const handlers: ByteStreamHandlers = {
    onData: dropWhenOffline(onMessage),
    onClose(error = new AppError('connectionLost', 'the socket bridge closed the UDP socket')) {
      if (!isClosed) {
        onError(error);
      }
    },
  };
  const channel = openChannel(client, { kind: 'udp', address, port }, handlers);
  await channel.opened;
  return {
    send: dropWhenOffline(channel.send),
    close() {
      isClosed = true;
      channel.close();
    },
  };
}

async function openLoopbackListener(
  client: BridgeClient,
  { port, onConnection }: LoopbackListenerOptions,
): Promise<LoopbackListener> {
  function acceptConnection(idBytes: Uint8Array): void {
    const connectionId = decodeUtf8(idBytes);
    connectStream(client, { kind: 'accept', connectionId, timeoutMs: ACCEPT_TIMEOUT_MS })
      .then(onConnection)
      .catch(console.warn);
  }

  const handlers = { onData: acceptConnection, onClose: noop };
  const channel = openChannel(client, { kind: 'listen', port }, handlers);
  const { localPort = port } = await channel.opened;
  return { port: localPort, close: channel.close };
}

/** Real sockets for the browser, opened by dev/bridge on the developer's computer. */
export function createBridgeSockets(client: BridgeClient): SocketAdapters {
  return {
    async connectTcp({ signal, ...options }) {
      const stream = await connectStream(client, { kind: 'tcp', ...options }, signal);
      return { ...stream, remoteAddress: stream.remoteAddress ?? options.host };
    },
    connectWebSocket: ({ signal, ...options }) =>
      connectStream(client, { kind: 'webSocket', ...options }, signal),
    openDatagramSocket: (options) => openDatagramSocket(client, options),
    openLoopbackListener: (options) =>
      openLoopbackListener({ ...client, network: LOOPBACK_NETWORK }, options),
  };
}
