import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { noop, sumBy } from 'es-toolkit';
import { routeTunnelHostname } from '../../../dev/tunnel/routeTunnelHostname';
import { startTunnelStandIn } from '../../../dev/tunnel/startTunnelStandIn';
import { nodeSockets } from '../../../test/support/nodeSockets';
import { waitUntil } from '../../../test/support/waitUntil';
import { AppError } from '../../utils/appError';
import { connectTunnel } from './connectTunnel';

const SETTINGS = {
  hostname: 'ssh.example.test',
  clientId: 'id.access',
  clientSecret: 'secret',
  timeoutMs: 30_000,
};

describe('through the stand-in', () => {
  let echoServer;
  let tunnel;

  async function startTunnel(options = {}) {
    echoServer = net.createServer((socket) => socket.on('error', noop).pipe(socket));
    await once(echoServer.listen(0, '127.0.0.1'), 'listening');
    tunnel = await startTunnelStandIn({ targetPort: echoServer.address().port, ...options });
  }

  function connectToStandIn(overrides = {}) {
    const connectWebSocket = routeTunnelHostname(nodeSockets.connectWebSocket, tunnel.port);
    return connectTunnel({ ...SETTINGS, ...tunnel, connectWebSocket, ...overrides });
  }

  afterEach(async () => {
    await tunnel.stop();
    echoServer.close();
  });

  it('carries a write larger than one message intact', async () => {
    await startTunnel();
    const stream = await connectToStandIn();
    const sentBytes = randomBytes(200_000);
    const chunks = [];
    stream.setHandlers({ onData: (bytes) => chunks.push(bytes), onClose: noop });
    stream.write(sentBytes);
    await waitUntil(() => sumBy(chunks, (chunk) => chunk.length) === sentBytes.length);
    expect(Buffer.concat(chunks).equals(sentBytes)).toBe(true);
  });

  it('ends the stream when the tunnel drops it', async () => {
    await startTunnel();
    const onClose = jest.fn();
    (await connectToStandIn()).setHandlers({ onData: noop, onClose });
    tunnel.dropConnections();
    await waitUntil(() => onClose.mock.calls.length);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([302, 401, 403])('reports status %i as a refused token', async (refusalStatus) => {
    await startTunnel({ refusalStatus });
    await expect(connectToStandIn({ clientSecret: 'wrong' })).rejects.toMatchObject({
      code: 'tunnelTokenRefused',
    });
  });

  it('reports a disconnected daemon as a tunnel that is down', async () => {
    await startTunnel();
    tunnel.setDaemonConnected(false);
    await expect(connectToStandIn()).rejects.toMatchObject({ code: 'tunnelDown' });
  });

  it('reports a closed target port as a tunnel that is down', async () => {
    await startTunnel();
    await once(echoServer.close(), 'close');
    await expect(connectToStandIn()).rejects.toMatchObject({ code: 'tunnelDown' });
  });
});

it('requests wss with trimmed settings', async () => {
  const connectWebSocket = jest.fn(async () => ({}));
  const settings = { ...SETTINGS, hostname: ' SSH.Example.test ', clientSecret: 'secret\r\n' };
  await connectTunnel({ ...settings, connectWebSocket });
  expect(connectWebSocket).toHaveBeenCalledWith({
    url: 'wss://ssh.example.test/',
    headers: { 'Cf-Access-Client-Id': 'id.access', 'Cf-Access-Client-Secret': 'secret' },
    timeoutMs: 30_000,
  });
});

it.each([
  { clientSecret: 'secret\r\nCookie: value' },
  { clientId: 'id\naccess' },
  { clientId: '' },
  { hostname: 'ssh.example.test@other.test' },
  { hostname: 'ws://ssh.example.test' },
])('refuses %j without connecting', async (overrides) => {
  const connectWebSocket = jest.fn();
  const connectPromise = connectTunnel({ ...SETTINGS, ...overrides, connectWebSocket });
  await expect(connectPromise).rejects.toMatchObject({ code: 'tunnelSettingsInvalid' });
  expect(connectWebSocket).not.toHaveBeenCalled();
});

it.each([
  [200, 'tunnelTokenRefused'],
  [404, 'webSocketUpgradeRefused'],
])('reports status %i as %s', async (status, code) => {
  const error = new AppError('webSocketUpgradeRefused', 'refused', { parameters: { status } });
  const connectWebSocket = () => Promise.reject(error);
  await expect(connectTunnel({ ...SETTINGS, connectWebSocket })).rejects.toMatchObject({ code });
});
