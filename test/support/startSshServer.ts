import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findProgram } from './findProgram';
import { generateKeyFile } from './generateKeyFile';
import type { LoginSandbox, LoginSandboxOptions } from './loginSandbox';
import { createLoginSandbox, hasPrivateAccounts } from './loginSandbox';
import { reservePort } from './reservePort';
import { startLoginServer } from './startLoginServer';

const FIRST_VERSION_WITH_PENALTIES = 9.8;
const SFTP_SERVER_DIRECTORIES = ['libexec', 'lib/openssh', 'libexec/openssh', 'lib/ssh'];

/** Moves a login to the real account into the sandbox's home directory and shell. */
const LOGIN_SCRIPT = `
cd "$HOME" || exit
[ -n "$SSH_ORIGINAL_COMMAND" ] && exec "$SHELL" -c "$SSH_ORIGINAL_COMMAND"
exec "$SHELL" -l`;

export interface SshServerOptions extends LoginSandboxOptions {
  /** Defaults to the first sshd on PATH. */
  sshdPath?: string;
  /** sshd_config lines that override the defaults, such as `MaxSessions 1`. */
  configLines?: string[];
  /** ssh-keygen arguments that select the host key type. */
  hostKeyArgs?: string[];
  host?: string;
  port?: number;
  /** For example `['ip', 'netns', 'exec', name]`. It has to exec the command that follows it. */
  commandPrefix?: string[];
}

export type SshServer = Awaited<ReturnType<typeof startSshServer>>;

export function getSshdVersion(sshdPath: string): number {
  const { stderr } = spawnSync(sshdPath, ['-V'], { encoding: 'utf8' });
  return Number(/OpenSSH_(\d+\.\d+)/.exec(stderr)?.[1]);
}

async function prepareLoginConfig(sandbox: LoginSandbox, sshdPath: string): Promise<string[]> {
  if (hasPrivateAccounts) {
    return ['Subsystem sftp internal-sftp'];
  }
  const scriptPath = path.join(sandbox.directory, 'login.sh');
  await writeFile(scriptPath, LOGIN_SCRIPT);
  const sftpServerPath = SFTP_SERVER_DIRECTORIES.map((directory) =>
    path.resolve(sshdPath, '../..', directory, 'sftp-server'),
  ).find((candidatePath) => existsSync(candidatePath));
  return [`ForceCommand exec sh ${scriptPath}`, `Subsystem sftp ${sftpServerPath}`];
}

/** Starts OpenSSH's sshd with generated keys. Its logins never use the real home directory. */
export async function startSshServer(options: SshServerOptions = {}) {
  const { sshdPath = findProgram('sshd') ?? 'sshd', host = '127.0.0.1' } = options;
  const sandbox = await createLoginSandbox(options);
  const hostKeyPath = path.join(sandbox.directory, 'host_key');
  const hostKey = await generateKeyFile(hostKeyPath, options.hostKeyArgs);
  const assignments = Object.entries(sandbox.environment).map(
    ([name, value]) => `"${name}=${value}"`,
  );
  const defaultConfigLines = [
    `ListenAddress ${host}`,
    `HostKey ${hostKeyPath}`,
    `AuthorizedKeysFile ${sandbox.authorizedKeysPath}`,
    `SetEnv ${assignments.join(' ')}`,
    `PasswordAuthentication ${options.password === undefined ? 'no' : 'yes'}`,
    'KbdInteractiveAuthentication no',
    'PermitRootLogin yes',
    'PermitUserRC no',
    'PidFile none',
    'PrintLastLog no',
    'PrintMotd no',
    'StrictModes no',
    'MaxStartups 100',
    ...(getSshdVersion(sshdPath) >= FIRST_VERSION_WITH_PENALTIES ? ['PerSourcePenalties no'] : []),
    ...(await prepareLoginConfig(sandbox, sshdPath)),
  ];
  const configPath = path.join(sandbox.directory, 'sshd_config');
  await writeFile(configPath, `${defaultConfigLines.join('\n')}\n`);

  const port = options.port ?? (await reservePort());
  const command = [
    ...(options.commandPrefix ?? []),
    ...sandbox.commandPrefix,
    ...[sshdPath, '-D', '-e', '-f', configPath, '-p', String(port)],
    ...(options.configLines ?? []).flatMap((line) => ['-o', line]),
  ];
  const server = await startLoginServer(sandbox, command, /Server listening on/);
  return { ...sandbox, ...server, host, port, hostPublicKeyLine: hostKey.publicKeyLine };
}
