import { spawnSync } from 'node:child_process';
import type { KeyboardInteractiveChallenge } from '../../src/protocols/ssh/ssh.types';
import {
  CIPHER_ALGORITHMS,
  MAC_ALGORITHMS,
} from '../../src/protocols/ssh/transport/cipherAlgorithms';
import { connectToSshServer } from '../support/connectToSshServer';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { findProgramPaths } from '../support/findProgram';
import { PAM_NOTICE } from '../support/loginSandbox';
import {
  describeOpenSshServers,
  describeWithPrivateAccounts,
  stopAfterEachTest,
} from '../support/ssh/describeSshServers';
import { expectEcho } from '../support/ssh/expectEcho';
import { startSshServer } from '../support/startSshServer';

const FIRST_VERSION_WITH_ML_KEM = 9.9;

function hasPamSupport(sshdPath: string): boolean {
  const args = ['-t', '-f', '/dev/null', '-h', '/dev/null', '-o', 'UsePAM yes'];
  return !spawnSync(sshdPath, args, { encoding: 'utf8' }).stderr.includes('UsePAM');
}

describeOpenSshServers((startServer) => {
  it.each([undefined, 'mlkem768x25519-sha256'])(
    'uses ML-KEM with knownKeyExchange %s',
    async (knownKeyExchange) => {
      const server = await startServer({ configLines: ['KexAlgorithms mlkem768x25519-sha256'] });

      await expectEcho(await connectToSshServer(server, { knownKeyExchange }));
    },
  );
}, FIRST_VERSION_WITH_ML_KEM);

describeOpenSshServers((startServer) => {
  it.each([
    'KexAlgorithms curve25519-sha256',
    'KexAlgorithms curve25519-sha256@libssh.org',
    'KexAlgorithms ecdh-sha2-nistp256',
    ...CIPHER_ALGORITHMS.map(({ name }) => `Ciphers ${name}`),
    ...MAC_ALGORITHMS.map(({ name }) => `Ciphers aes128-ctr; MACs ${name}`),
    'Ciphers aes256-gcm@openssh.com; MACs hmac-sha1',
  ])('connects with %s', async (config) => {
    const server = await startServer({ configLines: config.split('; ') });

    await expectEcho(await connectToSshServer(server));
  });

  it('signs and verifies with rsa-sha2-512 when the server has no other', async () => {
    const keygenArgs = ['-t', 'rsa', '-b', '2048'];
    const configLines = ['HostKeyAlgorithms rsa-sha2-512', 'PubkeyAcceptedAlgorithms rsa-sha2-512'];
    const server = await startServer({
      configLines,
      hostKeyArgs: keygenArgs,
      userKeyArgs: keygenArgs,
    });

    await expectEcho(await connectToSshServer(server));
  });

  it.each([
    { configLines: ['KexAlgorithms diffie-hellman-group14-sha1'] },
    { configLines: ['Ciphers aes128-ctr', 'MACs hmac-sha1'] },
    { configLines: ['HostKeyAlgorithms ssh-rsa'], hostKeyArgs: ['-t', 'rsa', '-b', '2048'] },
  ])('refuses $configLines', async (options) => {
    const connectPromise = connectToSshServer(await startServer(options));

    await expect(connectPromise).rejects.toMatchObject({ code: 'noCommonAlgorithm' });
  });

  it('negotiates strict key exchange', async () => {
    const server = await startServer({ configLines: ['LogLevel DEBUG3'] });

    await expectEcho(await connectToSshServer(server));

    expect(server.readLog()).toContain('will use strict KEX ordering');
  });

  it.each([
    ['server', ['RekeyLimit 256K'], undefined],
    ['client', [], 256 * 1024],
  ])('completes the rekeys that the %s starts', async (_side, configLines, rekeyLimitBytes) => {
    const server = await startServer({ configLines: ['LogLevel DEBUG1', ...configLines] });

    await expectEcho(await connectToSshServer(server, { rekeyLimitBytes }), 3 * 2 ** 20);

    expect(server.readLog().match(/SSH2_MSG_NEWKEYS received/g)?.length).toBeGreaterThan(2);
  });

  it('reports that forwarding is turned off', async () => {
    const server = await startServer({ configLines: ['AllowTcpForwarding no'] });
    const connection = await connectToSshServer(server);

    await expect(connection.openForward(server)).rejects.toMatchObject({
      code: 'forwardProhibited',
    });
  });

  describeWithPrivateAccounts('with two required methods', () => {
    it.each(['publickey,password', 'password,publickey'])('logs in with %s', async (methods) => {
      const server = await startServer({
        password: 'secret',
        configLines: [`AuthenticationMethods ${methods}`],
      });

      await expectEcho(await connectToSshServer(server, { getPassword: async () => 'secret' }));
    });
  });
});

const pamSshdPath = findProgramPaths('sshd').find(hasPamSupport);

describeWithPrograms('OpenSSH with PAM', [pamSshdPath ?? 'sshd with PAM'], () => {
  describeWithPrivateAccounts('keyboard-interactive', () => {
    const startServer = stopAfterEachTest(startSshServer);

    it("shows PAM's notice and logs in after the key", async () => {
      const server = await startServer({
        sshdPath: pamSshdPath,
        password: 'secret',
        configLines: [
          'UsePAM yes',
          'KbdInteractiveAuthentication yes',
          'AuthenticationMethods publickey,keyboard-interactive',
        ],
      });
      const answerChallenge = jest.fn(async ({ prompts }: KeyboardInteractiveChallenge) =>
        prompts.map(() => 'secret'),
      );

      await connectToSshServer(server, { answerChallenge });

      expect(JSON.stringify(answerChallenge.mock.calls)).toContain(PAM_NOTICE);
    });
  });
});
