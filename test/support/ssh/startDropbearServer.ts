import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findProgram } from '../findProgram';
import { generateKeyFile } from '../generateKeyFile';
import { createLoginSandbox, hasPrivateAccounts } from '../loginSandbox';
import { reservePort } from '../reservePort';
import { startLoginServer } from '../startLoginServer';
import type { SshServer, SshServerOptions } from '../startSshServer';

/** Dropbear takes the home directory from the account, so this requires `hasPrivateAccounts`. */
export async function startDropbearServer(
  options: Pick<SshServerOptions, 'password' | 'hostKeyArgs' | 'userKeyArgs'> = {},
): Promise<SshServer> {
  if (!hasPrivateAccounts) {
    throw new Error('without a mount namespace, Dropbear would use the real home directory');
  }
  const sandbox = await createLoginSandbox(options);
  const hostKey = await generateKeyFile(
    path.join(sandbox.directory, 'host_key'),
    options.hostKeyArgs,
  );
  const convertedKeyPath = `${hostKey.privateKeyPath}.dropbear`;
  const convertArgs = ['openssh', 'dropbear', hostKey.privateKeyPath, convertedKeyPath];
  execFileSync('dropbearconvert', convertArgs, { stdio: 'pipe' });

  const host = '127.0.0.1';
  const port = await reservePort();
  const args = ['-F', '-E', '-m', '-r', convertedKeyPath, '-p', `${host}:${port}`];
  const command = [...sandbox.commandPrefix, findProgram('dropbear') ?? 'dropbear', ...args];
  const server = await startLoginServer(sandbox, command, /Not backgrounding/);
  return { ...sandbox, ...server, host, port, hostPublicKeyLine: hostKey.publicKeyLine };
}
