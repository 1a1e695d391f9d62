import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

/** Runs ssh-keygen. A `-N` in `keygenArgs` overrides the empty passphrase. */
export async function generateKeyFile(privateKeyPath: string, keygenArgs = ['-t', 'ed25519']) {
  const commonArgs = ['-q', '-N', '', '-C', 'test key', '-f', privateKeyPath];
  await promisify(execFile)('ssh-keygen', [...commonArgs, ...keygenArgs]);
  return {
    privateKeyPath,
    privateKeyText: await readFile(privateKeyPath, 'utf8'),
    publicKeyLine: (await readFile(`${privateKeyPath}.pub`, 'utf8')).trim(),
  };
}
