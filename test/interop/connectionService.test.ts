import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routeTunnelHostname } from '../../dev/tunnel/routeTunnelHostname';
import { startTunnelStandIn } from '../../dev/tunnel/startTunnelStandIn';
import { generateKeyPair } from '../../src/protocols/ssh/keys/generateKeyPair';
import { requireSuccess } from '../../src/services/remoteCommand/requireSuccess';
import { connectToSshServer } from '../support/connectToSshServer';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { nodeSockets } from '../support/nodeSockets';
import { reservePort } from '../support/reservePort';
import { describeWithPrivateAccounts, stopAfterEachTest } from '../support/ssh/describeSshServers';
import { expectEcho } from '../support/ssh/expectEcho';
import { startRuntimeWithHost } from '../support/ssh/startRuntimeWithHost';
import type { SshServer } from '../support/startSshServer';
import { startSshServer } from '../support/startSshServer';

describeWithPrograms('the connection service against sshd', ['sshd', 'tmux'], () => {
  const startServer = stopAfterEachTest(startSshServer);

  it('runs more commands at once than MaxSessions allows', async () => {
    const server = await startServer({ configLines: ['MaxSessions 2'] });
    const { connectionService, host } = await startRuntimeWithHost(server);
    const { runCommand } = connectionService.getRemoteHost(host.id);
    const words = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

    const results = await Promise.all(
      words.map((word) => runCommand({ script: 'printf %s "$1"', args: [word] })),
    );

    expect(results.map(requireSuccess)).toEqual(words);
  });

  it('dials again when the server no longer offers the cached key exchange', async () => {
    const server = await startServer({ configLines: ['KexAlgorithms ecdh-sha2-nistp256'] });
    const { connectionService, hostKeyService, host } = await startRuntimeWithHost(server);
    await hostKeyService.saveKeyExchange(host.id, 'mlkem768x25519-sha256');

    await expectEcho((await connectionService.getConnection(host.id)).connection);
  });

  it('reaches a host with a closed port through its tunnel', async () => {
    const server = await startServer();
    const tunnel = await startTunnelStandIn({ targetPort: server.port });
    const connectWebSocket = routeTunnelHostname(nodeSockets.connectWebSocket, tunnel.port);
    const runtime = await startRuntimeWithHost(server, { ...nodeSockets, connectWebSocket });
    const secret = await runtime.credentialService.saveCredential(
      { kind: 'tunnelSecret' },
      tunnel.clientSecret,
    );
    await runtime.hostRepository.updateRecord(runtime.host.id, {
      port: await reservePort(),
      tunnelHostname: tunnel.hostname,
      tunnelClientId: tunnel.clientId,
      tunnelSecretRef: secret.id,
    });

    try {
      await expectEcho((await runtime.connectionService.getConnection(runtime.host.id)).connection);
    } finally {
      await tunnel.stop();
    }
  });

  it('reports what each step of a connection test found', async () => {
    const server = await startServer();
    const { connectionService, host } = await startRuntimeWithHost(server);
    const onProgress = jest.fn();

    await connectionService.testConnection({ host }, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith({
      nameLookup: { state: 'passed', detail: '127.0.0.1' },
      port: { state: 'passed', detail: String(server.port) },
      hostKey: { state: 'passed', detail: expect.stringMatching(/^SHA256:/) },
      login: { state: 'passed', detail: server.username },
      multiplexer: { state: 'passed', detail: expect.stringMatching(/^tmux \d/) },
    });
  });

  describeWithPrivateAccounts('installPublicKey', () => {
    const keyPair = generateKeyPair(`Dev's "phone" $(exit) 手机`);
    const line = keyPair.publicKeyLine;

    async function installKey(server: SshServer, publicKeyLine = line) {
      const { connectionService, host } = await startRuntimeWithHost(server);
      await connectionService.installPublicKey({ host, password: 'secret' }, publicKeyLine);
    }

    it('lets the key log in', async () => {
      const server = await startServer({ password: 'secret' });

      await installKey(server);

      await expectEcho(await connectToSshServer({ ...server, ...keyPair }));
    });

    it('creates the directory and the file for their owner only', async () => {
      const server = await startServer({ password: 'secret' });
      const sshDirectory = path.dirname(server.authorizedKeysPath);
      await rm(sshDirectory, { recursive: true });

      await installKey(server);

      const entries = await Promise.all([stat(sshDirectory), stat(server.authorizedKeysPath)]);
      expect(entries.map(({ mode }) => mode & 0o777)).toEqual([0o700, 0o600]);
    });

    it.each([
      ['adds a missing final newline first', 'other', `other\n${line}\n`],
      ['adds no second copy', `no-pty ${line}\n`, `no-pty ${line}\n`],
      ['does not count a copy that is commented out', `# ${line}\n`, `# ${line}\n${line}\n`],
    ])('%s', async (_title, content, expectedContent) => {
      const server = await startServer({ password: 'secret' });
      await writeFile(server.authorizedKeysPath, content);

      await installKey(server);

      expect(await readFile(server.authorizedKeysPath, 'utf8')).toBe(expectedContent);
    });

    it('refuses more than one line', async () => {
      const installPromise = installKey(
        await startServer({ password: 'secret' }),
        `${line}\n${line}`,
      );

      await expect(installPromise).rejects.toMatchObject({ code: 'keyDamaged' });
    });
  });
});
