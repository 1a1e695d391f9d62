import { randomBytes } from 'node:crypto';
import net from 'node:net';
import { noop } from 'es-toolkit';
import { listenOnLoopback } from '../../dev/loopback';
import { generateKeyPair } from '../../src/protocols/ssh/keys/generateKeyPair';
import { formatPublicKeyLine } from '../../src/protocols/ssh/keys/publicKey';
import { openSshTerminal, TERMINAL_WINDOW_BYTES } from '../../src/protocols/ssh/openSshTerminal';
import { encodeUtf8 } from '../../src/utils/encoding';
import { connectToSshServer, executeCommandLine } from '../support/connectToSshServer';
import { createUnreliableTcp } from '../support/et/createUnreliableTcp';
import { recordTransportEvents } from '../support/recordTransportEvents';
import { reservePort } from '../support/reservePort';
import { describeSshServers, describeWithPrivateAccounts } from '../support/ssh/describeSshServers';
import { expectEcho } from '../support/ssh/expectEcho';
import type { SshServer } from '../support/startSshServer';
import { waitUntil } from '../support/waitUntil';

const KEYGEN_ARGUMENTS = [
  '-t ed25519',
  '-t ecdsa -b 256',
  '-t ecdsa -b 384',
  '-t ecdsa -b 521',
  '-t rsa -b 2048',
];

async function openTerminal(server: SshServer, commandLine?: string) {
  const { events, handlers } = recordTransportEvents();
  const connection = await connectToSshServer(server);
  const terminal = await openSshTerminal(
    connection,
    { commandLine, size: { columns: 80, rows: 24 } },
    handlers,
  );
  return { events, terminal, connection };
}

describeSshServers((startServer) => {
  it.each(KEYGEN_ARGUMENTS)('verifies a host key made with %s', async (keygenArguments) => {
    const server = await startServer({ hostKeyArgs: keygenArguments.split(' ') });
    const verifyHostKey = jest.fn();

    await connectToSshServer(server, { verifyHostKey });

    const [{ blob }] = verifyHostKey.mock.lastCall;
    expect(formatPublicKeyLine(blob, 'test key')).toBe(server.hostPublicKeyLine);
  });

  it.each(KEYGEN_ARGUMENTS)('logs in with a key made with %s', async (keygenArguments) => {
    const server = await startServer({ userKeyArgs: keygenArguments.split(' ') });

    await expectEcho(await connectToSshServer(server));
  });

  it('reports a key that is not authorized', async () => {
    const connectPromise = connectToSshServer({ ...(await startServer()), ...generateKeyPair('') });

    await expect(connectPromise).rejects.toMatchObject({ code: 'keyRefused' });
  });

  it.each(['curve25519-sha256', 'ecdh-sha2-nistp256'])(
    'accepts the key share of %s together with KEXINIT',
    async (knownKeyExchange) => {
      await expectEcho(await connectToSshServer(await startServer(), { knownKeyExchange }));
    },
  );

  describeWithPrivateAccounts('with a password', () => {
    it('logs in at the second attempt', async () => {
      const server = await startServer({ password: 'pässword 密码' });
      const getPassword = async (attemptIndex: number) => ['wrong', 'pässword 密码'][attemptIndex];

      await expectEcho(
        await connectToSshServer(server, { privateKeyText: undefined, getPassword }),
      );
    });
  });

  it('separates stdout, stderr and the exit status', async () => {
    const connection = await connectToSshServer(await startServer());

    const result = await executeCommandLine(connection, 'echo out; echo err >&2; exit 3');

    expect(result).toEqual({
      stdout: Buffer.from('out\n'),
      stderr: Buffer.from('err\n'),
      exitStatus: 3,
    });
  });

  it('reports a signal as 128 plus its number', async () => {
    const connection = await connectToSshServer(await startServer());

    expect(await executeCommandLine(connection, 'kill -TERM $$')).toMatchObject({
      exitStatus: 143,
    });
  });

  it('runs a command exactly once while another session exits', async () => {
    const server = await startServer();
    const stream = await createUnreliableTcp(40).connectTcp({ ...server, timeoutMs: 30_000 });
    const connection = await connectToSshServer(server, { stream });
    const handlers = { onData: noop, onClose: noop };
    const otherSession = await connection.openSession({ commandLine: 'cat' }, handlers);

    const execution = executeCommandLine(connection, 'echo ran >> log; cat log');
    otherSession.endInput();

    expect((await execution).stdout.toString()).toBe('ran\n');
  });

  it('carries several windows of data across rekeys that the client starts', async () => {
    const connection = await connectToSshServer(await startServer(), { rekeyLimitBytes: 2 ** 20 });

    await expectEcho(connection, 5 * 2 ** 20);
  });

  it('forwards a TCP connection until its target closes', async () => {
    const response = randomBytes(100_000);
    const target = net.createServer((socket) => socket.once('data', () => socket.end(response)));
    const port = await listenOnLoopback(target.unref());
    const connection = await connectToSshServer(await startServer());
    const chunks: Uint8Array[] = [];

    const stream = await connection.openForward({ host: '127.0.0.1', port });
    stream.write(encodeUtf8('request'));
    await new Promise((onClose) =>
      stream.setHandlers({ onData: (bytes) => chunks.push(bytes), onClose }),
    );
    target.close();

    expect(Buffer.concat(chunks).equals(response)).toBe(true);
  });

  it('reports a forward to a closed port', async () => {
    const connection = await connectToSshServer(await startServer());

    const openPromise = connection.openForward({ host: '127.0.0.1', port: await reservePort() });

    await expect(openPromise).rejects.toMatchObject({ code: 'forwardFailed' });
  });

  it('reports an unknown subsystem', async () => {
    const connection = await connectToSshServer(await startServer());

    await expect(connection.openSubsystem('unknown')).rejects.toMatchObject({
      code: 'channelRequestRefused',
    });
  });

  describe('terminal', () => {
    it('runs the login shell until it exits', async () => {
      const { events, terminal } = await openTerminal(await startServer());

      terminal.write(encodeUtf8('exit 7\n'));

      expect(await waitUntil(() => events.ends[0])).toEqual({ kind: 'exited', exitStatus: 7 });
    });

    it('resizes the PTY', async () => {
      const { events, terminal } = await openTerminal(await startServer(), 'read line; stty size');

      terminal.resize({ columns: 132, rows: 43 });
      terminal.write(encodeUtf8('\n'));
      await waitUntil(() => events.ends[0]);

      expect(events.output).toContain('43 132');
    });

    it('measures the round-trip time', async () => {
      const { events } = await openTerminal(await startServer());

      expect(await waitUntil(() => events.roundTripsMs.length)).toBeGreaterThan(0);
    });

    it('stops `yes` on Ctrl-C with a bounded backlog', async () => {
      const { events, terminal, connection } = await openTerminal(
        await startServer(),
        'read line; yes',
      );
      terminal.pauseOutput();
      terminal.write(encodeUtf8('\n'));
      await waitUntil(() => events.output.length === TERMINAL_WINDOW_BYTES);

      terminal.write(encodeUtf8('\x03'));
      await executeCommandLine(connection, 'true');
      terminal.resumeOutput();
      await waitUntil(() => events.ends[0]);

      expect(events.output.length).toBeLessThan(2 * TERMINAL_WINDOW_BYTES);
    });

    it('reports a dropped connection as lost', async () => {
      const server = await startServer();
      const { events } = await openTerminal(server);

      server.dropConnections();

      expect(await waitUntil(() => events.ends[0])).toMatchObject({ kind: 'lost' });
    });
  });
});
