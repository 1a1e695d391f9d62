import { execFileSync, spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, realpath, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { findProgram } from './findProgram';
import { generateKeyFile } from './generateKeyFile';

/** Whether this process may create a mount namespace, which needs root on Linux. */
export const hasPrivateAccounts = spawnSync('unshare', ['--mount', 'true']).status === 0;

/** Also hides the login records in /var and /run, and supplies sshd's empty directories. */
const MOUNT_SCRIPT = `
mount --bind "$1/passwd" /etc/passwd
mount --bind "$1/shadow" /etc/shadow
mount --bind "$1/pam.d" /etc/pam.d
mount -t tmpfs -o mode=755 tmpfs /var
mount -t tmpfs -o mode=755 tmpfs /run
mkdir -m 755 /run/sshd /var/empty /var/log
touch /var/log/lastlog
shift
exec "$@"`;

export const PAM_NOTICE = 'This is a test account';
const PAM_CONFIG = `auth optional pam_echo.so ${PAM_NOTICE}
auth required pam_unix.so nodelay
account required pam_permit.so
session required pam_permit.so
`;

export interface LoginSandboxOptions {
  shell?: 'bash' | 'zsh' | 'fish' | 'sh';
  /** Requires `hasPrivateAccounts`. */
  password?: string;
  /** ssh-keygen arguments that select the type of the authorized key. */
  userKeyArgs?: string[];
  /** Added to the environment of each login. */
  environment?: Record<string, string>;
}

export type LoginSandbox = Awaited<ReturnType<typeof createLoginSandbox>>;

function hashPassword(password: string): string {
  const options = { input: password, encoding: 'utf8' } as const;
  return execFileSync('openssl', ['passwd', '-6', '-stdin'], options).trim();
}

/**
 * Creates a temporary home directory with one authorized key. With `hasPrivateAccounts`, a server
 * started behind `commandPrefix` sees only an account that has this process's uid and that home.
 */
export async function createLoginSandbox(options: LoginSandboxOptions) {
  const { shell = 'bash', password } = options;
  const shellPath = findProgram(shell);
  if (!shellPath) {
    throw new Error(`shell ${shell} is not on PATH`);
  }
  const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'sshd-')));
  const homeDirectory = path.join(directory, 'home');
  const authorizedKeysPath = path.join(homeDirectory, '.ssh', 'authorized_keys');
  const username = hasPrivateAccounts ? 'tester' : userInfo().username;
  const userKey = await generateKeyFile(path.join(directory, 'user_key'), options.userKeyArgs);

  await mkdir(path.dirname(authorizedKeysPath), { recursive: true, mode: 0o700 });
  await writeFile(authorizedKeysPath, `${userKey.publicKeyLine}\n`, { mode: 0o600 });
  // Without this file, zsh starts its first-run wizard.
  await writeFile(path.join(homeDirectory, '.zshrc'), '');
  await writeFile(
    path.join(directory, 'passwd'),
    `${username}:x:0:0::${homeDirectory}:${shellPath}\nsshd:x:74:74::/run/sshd:/bin/false\n`,
  );
  await writeFile(
    path.join(directory, 'shadow'),
    `${username}:${password === undefined ? '*' : hashPassword(password)}:20000::::::\n`,
  );
  await mkdir(path.join(directory, 'pam.d'));
  await writeFile(path.join(directory, 'pam.d', 'sshd'), PAM_CONFIG);

  return {
    ...userKey,
    directory,
    homeDirectory,
    authorizedKeysPath,
    username,
    environment: {
      HOME: homeDirectory,
      SHELL: shellPath,
      TMUX_TMPDIR: directory,
      ZELLIJ_SOCKET_DIR: path.join(directory, 'zellij'),
      ...options.environment,
    },
    commandPrefix: hasPrivateAccounts
      ? ['unshare', '--mount', 'sh', '-ec', MOUNT_SCRIPT, 'sh', directory]
      : [],
  };
}
