import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import { noop } from 'es-toolkit';
import { WebSocket } from 'ws';
import { createByteStream } from '../../src/protocols/byteStream';
import { connectTunnel } from '../../src/protocols/tunnel/connectTunnel';
import { nodeSockets } from '../../test/support/nodeSockets';
import { waitUntil } from '../../test/support/waitUntil';
import { listenOnLoopback, LOOPBACK_ADDRESS, reserveClosedPort } from '../loopback';
import { createBridgeSockets } from '../standIns/bridgeSockets';
import { createStandInNetwork } from '../standIns/standInNetwork';
import { routeTunnelHostname } from '../tunnel/routeTunnelHostname';
import { startTunnelStandIn } from '../tunnel/startTunnelStandIn';
import { RECEIVE_WINDOW_BYTES } from './bridgeProtocol';
import { startBridge } from './startBridge';

const ORIGIN = 'http://preview.test';
const TARGET = { host: LOOPBACK_ADDRESS, timeoutMs: 45_000 };
const resources = [];

afterEach(() => Promise.all(resources.splice(0).map((resource) => resource.stop())));

async function startClient(bridgeSockets = nodeSockets) {
  const bridge = await startBridge({ allowedOrigins: [ORIGIN], sockets: bridgeSockets });
  resources.push(bridge);
  const network = createStandInNetwork({ getItem: () => null, setItem: noop });
  const createWebSocket = () => new WebSocket(bridge.url, { origin: ORIGIN });
  return { url: bridge.url, network, ...createBridgeSockets({ createWebSocket, network }) };
}

function startTcpEchoServer() {
  const server = net.createServer((socket) => socket.on('error', noop).pipe(socket));
  resources.push({ stop: () => server.close() });
  return listenOnLoopback(server);
}

async function startUdpEchoServer() {
  const server = dgram.createSocket('udp4', (bytes, peer) => {
    server.send(bytes, peer.port, peer.address);
  });
  resources.push({ stop: () => server.close() });
  await once(server.bind(0, LOOPBACK_ADDRESS), 'listening');
  return server.address().port;
}

function recordStream(stream) {
  const chunks = [];
  const onClose = jest.fn();
  stream.setHandlers({ onData: (bytes) => chunks.push(bytes), onClose });
  return { readBytes: () => Buffer.concat(chunks), onClose };
}

/** Connects through the bridge to a peer that the test controls. */
async function connectToFakePeer() {
  const backend = { write: jest.fn(), pause: jest.fn(), resume: jest.fn(), close: jest.fn() };
  const source = createByteStream(backend);
  const client = await startClient({ connectTcp: async () => source.stream });
  const stream = await client.connectTcp({ ...TARGET, port: 22 });
  return { ...client, ...recordStream(stream), stream, peer: { ...source, ...backend } };
}

describe('authorization', () => {
  it.each([
    ['another Origin', 'http://other.test', (url) => url],
    ['no Origin', undefined, (url) => url],
    ['a wrong token', ORIGIN, (url) => url.replace(/.$/, 'x')],
    ['no token', ORIGIN, (url) => new URL(url).origin],
  ])('refuses %s', async (_title, origin, changeUrl) => {
    const { url } = await startClient();

    const socket = new WebSocket(changeUrl(url), { origin });

    await expect(once(socket, 'open')).rejects.toThrow('403');
  });
});

describe('streams', () => {
  it('carries more than a receive window of TCP data in both directions', async () => {
    const { connectTcp } = await startClient();
    const stream = await connectTcp({ ...TARGET, port: await startTcpEchoServer() });
    const { readBytes } = recordStream(stream);
    const payload = Buffer.alloc(4 * RECEIVE_WINDOW_BYTES, 'pattern');

    stream.write(payload);

    await waitUntil(() => readBytes().length >= payload.length);
    expect(readBytes().equals(payload)).toBe(true);
  });

  it('forwards the code of a failed connect', async () => {
    const { connectTcp } = await startClient();
    const closedPort = await reserveClosedPort();
    resources.push(closedPort);

    const connectPromise = connectTcp({ ...TARGET, port: closedPort.port });

    await expect(connectPromise).rejects.toMatchObject({ code: 'connectionRefused' });
  });

  it('forwards the status of a refused WebSocket upgrade', async () => {
    const client = await startClient();
    const tunnel = await startTunnelStandIn({ targetPort: await startTcpEchoServer() });
    resources.push(tunnel);
    const connectWebSocket = routeTunnelHostname(client.connectWebSocket, tunnel.port);

    const connectPromise = connectTunnel({
      ...TARGET,
      ...tunnel,
      connectWebSocket,
      clientSecret: 'x',
    });

    await expect(connectPromise).rejects.toMatchObject({ code: 'tunnelTokenRefused' });
  });

  it('stops reading from the peer while the page is paused', async () => {
    const { stream, peer, readBytes } = await connectToFakePeer();
    stream.pause();

    peer.emitData(new Uint8Array(RECEIVE_WINDOW_BYTES));
    await waitUntil(() => readBytes().length);
    // This write follows any acknowledgement that the page sent.
    stream.write(Uint8Array.of(1));
    await waitUntil(() => peer.write.mock.lastCall);

    expect(peer.pause).toHaveBeenCalled();
    expect(peer.resume).not.toHaveBeenCalled();
  });

  it('reports a close by the peer', async () => {
    const { peer, onClose } = await connectToFakePeer();

    peer.emitClose();

    expect(await waitUntil(() => onClose.mock.lastCall)).toEqual([undefined]);
  });
});

describe('with the network off', () => {
  it('fails a new connect', async () => {
    const { connectTcp, network } = await startClient();
    network.setOnline(false);

    const connectPromise = connectTcp({ ...TARGET, port: await startTcpEchoServer() });

    await expect(connectPromise).rejects.toMatchObject({ code: 'hostUnreachable' });
  });

  it('times out a connect that was in progress', async () => {
    const { connectTcp, network } = await startClient();
    const connectPromise = connectTcp({
      ...TARGET,
      port: await startTcpEchoServer(),
      timeoutMs: 300,
    });

    network.setOnline(false);

    await expect(connectPromise).rejects.toMatchObject({ code: 'connectTimeout' });
  });

  it('delivers the stream data of the outage afterwards, in order', async () => {
    const { connectTcp, network } = await startClient();
    const stream = await connectTcp({ ...TARGET, port: await startTcpEchoServer() });
    const { readBytes } = recordStream(stream);
    network.setOnline(false);
    stream.write(Uint8Array.of(1));
    network.onChange(() => stream.write(Uint8Array.of(2)));

    network.setOnline(true);

    await waitUntil(() => readBytes().length === 2);
    expect([...readBytes()]).toEqual([1, 2]);
  });

  it('loses the datagrams of the outage', async () => {
    const { openDatagramSocket, network } = await startClient();
    const onMessage = jest.fn();
    const peer = { address: LOOPBACK_ADDRESS, port: await startUdpEchoServer() };
    const socket = await openDatagramSocket({ ...peer, onMessage, onError: noop });
    network.setOnline(false);
    socket.send(Uint8Array.of(1));

    network.setOnline(true);
    socket.send(Uint8Array.of(2));

    expect(await waitUntil(() => onMessage.mock.calls[0])).toEqual([Uint8Array.of(2)]);
  });
});
