import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { range } from 'es-toolkit';
import { WebSocket } from 'ws';
import { startPortForward } from '../../src/services/preview/portForward';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { startDevServer } from '../support/preview/startDevServer';
import { reservePort } from '../support/reservePort';
import { stopAfterEachTest } from '../support/ssh/describeSshServers';
import { startRuntimeWithHost } from '../support/ssh/startRuntimeWithHost';
import { startSshServer } from '../support/startSshServer';
import { waitUntil } from '../support/waitUntil';

const hasIpv6Loopback = Object.values(networkInterfaces())
  .flat()
  .some((entry) => entry?.address === '::1');

describeWithPrograms('a port forward through sshd', ['sshd'], () => {
  const cleanups: (() => void)[] = [];
  afterEach(() => cleanups.splice(0).forEach((cleanup) => cleanup()));
  const startServer = stopAfterEachTest(startSshServer);

  async function startSite(host?: string, port?: number) {
    const devServer = await startDevServer(host, port);
    cleanups.push(devServer.stop);
    return devServer;
  }

  async function startForward(
    remotePort: number,
    { preferredLocalPort = 0, configLines = [] as string[] } = {},
  ) {
    const server = await startServer({ configLines });
    const runtime = await startRuntimeWithHost(server);
    const localPorts: number[] = [];
    const errorCodes: string[] = [];
    const stopForward = startPortForward(runtime, {
      openForward: runtime.connectionService.getRemoteHost(runtime.host.id).openForward,
      remotePort,
      preferredLocalPort,
      onReady: (localPort) => localPorts.push(localPort),
      onError: ({ code }) => errorCodes.push(code),
    });
    cleanups.unshift(stopForward);
    await waitUntil(() => localPorts.length + errorCodes.length);
    const getUrl = () => `http://127.0.0.1:${localPorts[0]}/`;
    const fetchPage = async () => (await fetch(getUrl())).text();
    return { server, localPorts, errorCodes, getUrl, fetchPage, stop: stopForward };
  }

  it('delivers a WebSocket update when a source file changes', async () => {
    const site = await startSite();
    const forward = await startForward(site.port);
    const updates: string[] = [];
    await once(
      new WebSocket(forward.getUrl()).on('message', (data) => updates.push(String(data))),
      'open',
    );

    site.editSource('Second version');

    expect(await waitUntil(() => updates.at(-1))).toBe('Second version');
  });

  (hasIpv6Loopback ? it : it.skip)('reaches a server that is bound only to ::1', async () => {
    const forward = await startForward((await startSite('::1')).port);

    expect(await forward.fetchPage()).toContain('First version');
  });

  it('serves more parallel requests than sshd allows sessions', async () => {
    const forward = await startForward((await startSite()).port);

    const pages = await Promise.all(range(40).map(forward.fetchPage));

    expect(pages.filter((page) => page.includes('First version'))).toHaveLength(40);
  });

  it('carries a body larger than the SSH windows in both directions', async () => {
    const forward = await startForward((await startSite()).port);
    const body = randomBytes(12 * 1024 * 1024);

    const response = await fetch(forward.getUrl(), { method: 'POST', body });

    expect(body.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('returns on the same local port after the SSH connection drops', async () => {
    const forward = await startForward((await startSite()).port);
    await once(new WebSocket(forward.getUrl()), 'open');

    await forward.server.dropConnections();
    await waitUntil(() => forward.localPorts.length === 2);

    expect(await forward.fetchPage()).toContain('First version');
  });

  it('becomes ready by itself once the server starts', async () => {
    const port = await reservePort();
    const forward = await startForward(port);

    await startSite('127.0.0.1', port);
    await waitUntil(() => forward.localPorts.length);

    expect(forward.errorCodes[0]).toBe('forwardFailed');
    expect(await forward.fetchPage()).toContain('First version');
  });

  it('uses an ephemeral port if the preferred one is taken', async () => {
    const { port } = await startSite();

    const forward = await startForward(port, { preferredLocalPort: port });

    expect(forward.localPorts).not.toContain(port);
    expect(await forward.fetchPage()).toContain('First version');
  });

  it('reports a server that prohibits forwarding', async () => {
    const forward = await startForward((await startSite()).port, {
      configLines: ['AllowTcpForwarding no'],
    });

    expect(forward.errorCodes).toEqual(['forwardProhibited']);
  });

  it('closes the listener when it stops', async () => {
    const forward = await startForward((await startSite()).port);

    forward.stop();

    await expect(forward.fetchPage()).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  });
});
