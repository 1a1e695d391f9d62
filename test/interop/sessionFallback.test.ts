import { routeTunnelHostname } from '../../dev/tunnel/routeTunnelHostname';
import { startTunnelStandIn } from '../../dev/tunnel/startTunnelStandIn';
import { AppError } from '../../src/utils/appError';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { nodeSockets } from '../support/nodeSockets';
import { reservePort } from '../support/reservePort';
import { setUpSessionHost } from '../support/sessions/setUpSessionHost';
import type { TestPhone } from '../support/sessions/startTestPhone';
import { waitUntil } from '../support/waitUntil';

describeWithPrograms('a mosh session', ['sshd', 'mosh-server', 'tmux'], () => {
  const { getHost, startPhone, createSession, startAttachedPhone } = setUpSessionHost();
  const listServerIds = (phone: TestPhone) => getHost().listMoshServerIds(phone.host.id);
  const countLogins = () => getHost().sshServer.readLog().split('Accepted publickey').length;

  async function waitForNoServer(phone: TestPhone): Promise<void> {
    await waitUntil(async () => (await listServerIds(phone)).length === 0);
  }

  async function killServer(phone: TestPhone, signal = 'SIGKILL'): Promise<void> {
    const [serverId] = await listServerIds(phone);
    process.kill(serverId!, signal);
  }

  it('resumes one plain shell through five relaunches, with no SSH login', async () => {
    const { phone } = await startAttachedPhone('mosh');
    phone.typeText('answer=42; echo before-$answer\r');
    await phone.waitForText(/before-42/);
    const [serverId] = await listServerIds(phone);
    const loginCount = countLogins();

    for (let launchIndex = 0; launchIndex < 5; launchIndex += 1) {
      await phone.killAndRelaunch();
      await phone.waitForText(/before-42/);
    }
    phone.typeText('echo after-$answer\r');

    await phone.waitForText(/after-42/);
    expect(await listServerIds(phone)).toEqual([serverId]);
    expect(countLogins()).toBe(loginCount);
  });

  it('starts a new server and reattaches if the old one exited before a relaunch', async () => {
    const { phone } = await startAttachedPhone('mosh', 'tmux');
    await killServer(phone);

    await phone.killAndRelaunch();

    expect(await phone.waitForState('live')).toMatchObject({ activeProtocol: 'mosh' });
  });

  it('replaces its server if a relaunch cannot reserve sequence numbers', async () => {
    const { phone } = await startAttachedPhone('mosh', 'tmux');
    const [firstServerId] = await listServerIds(phone);

    await phone.killAndRelaunch((secureStore) => {
      jest.spyOn(secureStore, 'setItem').mockRejectedValueOnce(new Error('write refused'));
    });

    expect(await phone.waitForState('live')).toMatchObject({ activeProtocol: 'mosh' });
    expect((await listServerIds(phone)).filter((id) => id !== firstServerId)).toHaveLength(1);
  });

  it('keeps its plain shell if a relaunch cannot open a socket at first', async () => {
    const openDatagramSocket = jest.fn(nodeSockets.openDatagramSocket);
    const phone = await startPhone({ protocol: 'mosh' }, { openDatagramSocket });
    await phone.openShell();
    const serverIds = await listServerIds(phone);
    openDatagramSocket.mockRejectedValueOnce(new AppError('hostUnreachable', 'ENETDOWN'));

    await phone.killAndRelaunch();
    await phone.waitForState('live');

    expect(await listServerIds(phone)).toEqual(serverIds);
  });

  it('reattaches if its server is terminated, which is not a detach', async () => {
    const { phone } = await startAttachedPhone('mosh', 'tmux');

    await killServer(phone, 'SIGTERM');

    await waitUntil(() => phone.getTransportCount() === 2);
    expect(phone.getSession()).toMatchObject({ state: 'live', activeProtocol: 'mosh' });
  });

  it.each([
    ['a plain shell', undefined],
    ['a tmux session', 'tmux'],
  ] as const)('reports %s as ended after a reboot', async (_title, kind) => {
    const { phone, name } = await startAttachedPhone('mosh', kind);

    await killServer(phone);
    await getHost().endSession('tmux', name);
    getHost().sshServer.dropConnections();
    phone.getAdapters().appState.setState('active');

    expect(await phone.waitForState('detached')).toMatchObject({ detachReason: 'ended' });
  });

  it('continues over SSH if mosh-server is missing', async () => {
    const phone = await startPhone({ protocol: 'mosh', moshServerPath: '~/missing' });

    await phone.openShell();

    expect(phone.getSession()).toMatchObject({
      activeProtocol: 'ssh',
      fallbackReason: { code: 'moshServerMissing' },
    });
  });

  it('continues over SSH if the socket cannot use the address family', async () => {
    const fallbackReason = new AppError('addressFamilyUnsupported', 'no udp6');
    const phone = await startPhone(
      { protocol: 'mosh' },
      { openDatagramSocket: () => Promise.reject(fallbackReason) },
    );

    await phone.openShell();

    expect(phone.getSession()).toMatchObject({ activeProtocol: 'ssh', fallbackReason });
  });

  it('continues over SSH and ends its server if UDP is blocked', async () => {
    const phone = await startPhone({ protocol: 'mosh' });
    phone.network.setUdpBlocked(true);

    await phone.openShell('tmux', await createSession('tmux'));

    await waitForNoServer(phone);
    expect(phone.getSession()).toMatchObject({
      activeProtocol: 'ssh',
      fallbackReason: { code: 'moshUdpBlocked' },
    });
  });

  it('moves to SSH on a new network that blocks UDP', async () => {
    const { phone } = await startAttachedPhone('mosh', 'tmux');

    phone.network.setUdpBlocked(true);
    await phone.network.changeAddress();
    phone.emitNetworkChange();

    await waitUntil(() => phone.getSession().activeProtocol === 'ssh');
    expect(phone.getSession()).toMatchObject({
      state: 'live',
      fallbackReason: { code: 'moshUdpBlocked' },
    });
  });

  it('ends its server and erases its key on disconnect', async () => {
    const { phone, sessionId } = await startAttachedPhone('mosh');
    const { sessionService, secretStorage } = phone.getRuntime();

    await sessionService.disconnectSession(sessionId);

    await waitForNoServer(phone);
    expect(await secretStorage.listSecretIds()).not.toContainEqual(
      expect.stringContaining(sessionId),
    );
  });

  it('uses SSH through the tunnel when the direct route fails', async () => {
    const tunnel = await startTunnelStandIn({ targetPort: getHost().sshServer.port });
    const phone = await startPhone(
      {
        protocol: 'mosh',
        port: await reservePort(),
        tunnelHostname: tunnel.hostname,
        tunnelClientId: tunnel.clientId,
      },
      { connectWebSocket: routeTunnelHostname(nodeSockets.connectWebSocket, tunnel.port) },
    );
    const { credentialService, hostRepository } = phone.getRuntime();
    const secret = await credentialService.saveCredential(
      { kind: 'tunnelSecret', hostId: phone.host.id },
      tunnel.clientSecret,
    );
    await hostRepository.updateRecord(phone.host.id, { tunnelSecretRef: secret.id });

    const session = await phone.openShell().then(phone.getSession).finally(tunnel.stop);

    expect(session).toMatchObject({ state: 'live', activeProtocol: 'ssh', isViaTunnel: true });
  });
});

describeWithPrograms('an Eternal Terminal session', ['sshd', 'tmux'], () => {
  const { getHost, startPhone, startAttachedPhone } = setUpSessionHost();

  it('continues over SSH and names the port if etserver is missing', async () => {
    const port = await reservePort();
    const phone = await startPhone({ protocol: 'et', etPort: port });

    await phone.openShell();

    expect(phone.getSession()).toMatchObject({
      activeProtocol: 'ssh',
      fallbackReason: { code: 'etServerUnavailable', parameters: { port } },
    });
  });

  it('starts a new etterminal and reattaches if its key is rejected', async () => {
    const { phone } = await startAttachedPhone('et', 'tmux');

    getHost()
      .etServer.listTerminalProcessIds()
      .forEach((processId) => process.kill(processId, 'SIGKILL'));

    await waitUntil(() => phone.getTransportCount() === 2);
    expect(phone.getSession()).toMatchObject({ state: 'live', activeProtocol: 'et' });
  });

  it('leaves no etterminal after a relaunch and a disconnect', async () => {
    const { listTerminalProcessIds } = getHost().etServer;
    const { phone, sessionId } = await startAttachedPhone('et');
    await phone.killAndRelaunch();
    const { activeProtocol } = await phone.waitForState('live');

    await phone.getRuntime().sessionService.disconnectSession(sessionId);

    await waitUntil(() => listTerminalProcessIds().length === 0);
    expect(activeProtocol).toBe('et');
  });
});

describeWithPrograms('an Eternal Terminal session whose etserver stops', ['sshd', 'tmux'], () => {
  const { getHost, startAttachedPhone } = setUpSessionHost();

  it('reattaches over SSH', async () => {
    const { phone } = await startAttachedPhone('et', 'tmux');

    await getHost().etServer.stop();

    await waitUntil(() => phone.getSession().activeProtocol === 'ssh');
    expect(phone.getSession()).toMatchObject({
      state: 'live',
      fallbackReason: { code: 'etServerUnavailable' },
    });
  });
});
