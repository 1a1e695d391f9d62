import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { noop } from 'es-toolkit';
import { downloadFile } from '../../src/protocols/sftp/downloadFile';
import { openSftpClient } from '../../src/protocols/sftp/openSftpClient';
import { uploadFile } from '../../src/protocols/sftp/uploadFile';
import { generateKeyPair } from '../../src/protocols/ssh/keys/generateKeyPair';
import { openSshTerminal } from '../../src/protocols/ssh/openSshTerminal';
import { decodeUtf8, encodeUtf8 } from '../../src/utils/encoding';
import { connectToSshServer, executeCommandLine } from '../../test/support/connectToSshServer';
import { waitUntil } from '../../test/support/waitUntil';
import { HOME_LAB, STUDIO } from './demoHostDefinitions';
import { generateDemoSecrets, loadDemoSecrets } from './demoSecrets';
import { startDemoHost } from './startDemoHost';

/** Larger than an SSH channel window. */
const PAYLOAD = randomBytes(5 * 1024 * 1024);

let host;
let connection;

function logIn({ config }, overrides = {}) {
  const { hostname, password, ...target } = { ...config, ...overrides };
  const getPassword = async (attemptIndex) => (attemptIndex === 0 ? password : undefined);
  return connectToSshServer({ ...target, host: hostname }, { getPassword });
}

function authorizeKey(publicKeyLine) {
  return host.runCommand(`mkdir -p .ssh; echo '${publicKeyLine}' >> .ssh/authorized_keys`);
}

function runOverSsh(commandLine, stdin) {
  return executeCommandLine(connection, commandLine, stdin);
}

beforeAll(async () => {
  host = await startDemoHost(STUDIO, generateDemoSecrets());
  connection = await logIn(host);
});

afterAll(() => host.stop());

describe('login', () => {
  it.each([
    ['a wrong password', { password: 'wrong' }],
    ['another user', { username: 'root' }],
  ])('refuses %s', async (_title, overrides) => {
    await expect(logIn(host, overrides)).rejects.toMatchObject({ code: 'authenticationFailed' });
  });

  it('refuses a key that is not in authorized_keys', async () => {
    const { privateKeyText } = generateKeyPair('phone');
    await authorizeKey(generateKeyPair('other').publicKeyLine);

    const connectPromise = logIn(host, { password: undefined, privateKeyText });

    await expect(connectPromise).rejects.toMatchObject({ code: 'keyRefused' });
  });

  it('accepts a key in authorized_keys', async () => {
    const { privateKeyText, publicKeyLine } = generateKeyPair('phone');
    await authorizeKey(publicKeyLine);

    const keyConnection = await logIn(host, { password: undefined, privateKeyText });

    expect((await executeCommandLine(keyConnection, 'true')).exitStatus).toBe(0);
  });

  it('keeps the secrets of a state directory', () => {
    const stateDirectory = path.join(host.homeDirectory, 'state');

    expect(loadDemoSecrets(stateDirectory)).toEqual(loadDemoSecrets(stateDirectory));
  });
});

describe('commands', () => {
  it('passes stdin to stdout', async () => {
    expect((await runOverSsh('cat', PAYLOAD)).stdout.equals(PAYLOAD)).toBe(true);
  });

  it('reports stderr and the exit status of a command that ignores its input', async () => {
    const { stderr, exitStatus } = await runOverSsh('echo failed >&2; exit 3', PAYLOAD);

    expect([String(stderr), exitStatus]).toEqual(['failed\n', 3]);
  });

  it('inherits no environment variable', async () => {
    expect(String((await runOverSsh('env')).stdout)).not.toContain('JEST_WORKER_ID');
  });

  it('has the demo sessions on its own tmux server', async () => {
    expect(String((await runOverSsh('tmux ls -F "#S"')).stdout)).toBe('api\nweb\nwork\n');
  });

  it('has a repository with an unstaged, a staged and an untracked change', async () => {
    const status = await host.runCommand('git -C code/api status --porcelain');

    expect(status).toBe(' M src/routes/login.ts\nM  src/sessions.ts\n?? src/limit.ts\n');
  });

  it('resizes the PTY of a shell', async () => {
    let output = '';
    const terminal = await openSshTerminal(
      connection,
      { size: { columns: 80, rows: 24 } },
      { onOutput: (bytes) => (output += decodeUtf8(bytes)), onEnd: noop, onRoundTrip: noop },
    );

    terminal.resize({ columns: 50, rows: 40 });
    terminal.write(encodeUtf8('echo size=$(stty size).\r'));

    expect(await waitUntil(() => /size=(\d+ \d+)\./.exec(output)?.[1])).toBe('40 50');
  });

  it('forwards a port to the server of the web session', async () => {
    const readScreen = () => host.runCommand('tmux capture-pane -p -t web');
    const port = await waitUntil(async () =>
      Number(/localhost:(\d+)\//.exec(await readScreen())?.[1]),
    );
    const stream = await connection.openForward({ host: '127.0.0.1', port });
    let response = '';

    stream.write(encodeUtf8('GET / HTTP/1.0\r\n\r\n'));
    await new Promise((onClose) => {
      stream.setHandlers({ onData: (bytes) => (response += decodeUtf8(bytes)), onClose });
    });

    expect(response).toContain('<title>Storefront</title>');
  });
});

describe('SFTP', () => {
  let sftp;

  beforeAll(async () => {
    sftp = openSftpClient(await connection.openSubsystem('sftp'));
  });

  it('starts in the home directory', async () => {
    expect(await sftp.resolvePath('.')).toBe(host.homeDirectory);
  });

  it('lists a directory that needs several replies', async () => {
    await host.runCommand('mkdir many; touch many/{1..250}');

    expect(await sftp.listDirectory('many')).toHaveLength(250);
  });

  it('serves a download', async () => {
    writeFileSync(path.join(host.homeDirectory, 'download'), PAYLOAD);
    const chunks = [];

    await downloadFile(sftp, { path: 'download', onChunk: (bytes) => chunks.push(bytes) });

    expect(Buffer.concat(chunks).equals(PAYLOAD)).toBe(true);
  });

  it('stores an upload', async () => {
    const readBytes = async (offset, length) => PAYLOAD.subarray(offset, offset + length);

    await uploadFile(sftp, { path: 'upload', mode: 0o600, readBytes });

    expect(readFileSync(path.join(host.homeDirectory, 'upload')).equals(PAYLOAD)).toBe(true);
  });

  it('reports a missing file', async () => {
    await expect(sftp.statPath('missing')).rejects.toMatchObject({ code: 'sftpNoSuchFile' });
  });

  it('refuses to create a file that exists', async () => {
    await expect(sftp.createFile('notes.md', 0o600)).rejects.toMatchObject({ code: 'sftpFailure' });
  });
});

describe('stop', () => {
  it('removes the home directory', async () => {
    const otherHost = await startDemoHost(HOME_LAB, generateDemoSecrets());

    await otherHost.stop();

    expect(existsSync(otherHost.homeDirectory)).toBe(false);
  });

  it.each([
    ['the tmux server', 'tmux display -p "#{pid}"'],
    ['a process that outlives its login', 'sleep 600 &>/dev/null & echo $!'],
  ])('ends %s', async (_title, commandLine) => {
    const otherHost = await startDemoHost(HOME_LAB, generateDemoSecrets());
    const pid = Number((await executeCommandLine(await logIn(otherHost), commandLine)).stdout);

    await otherHost.stop();

    // A container may have no init process to reap the zombie.
    const hasEnded = async () =>
      /^\s*(Z|$)/.test(await host.runCommand(`ps -o stat= -p ${pid} || :`));
    expect(await waitUntil(hasEnded)).toBe(true);
  });
});
