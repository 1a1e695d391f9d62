import { randomBytes } from 'node:crypto';
import type { SshChannelOpener } from '../../../src/protocols/ssh/ssh.types';
import { executeCommandLine } from '../connectToSshServer';

/** Asserts that `byteCount` random bytes return unchanged from `cat`. */
export async function expectEcho(connection: SshChannelOpener, byteCount = 100_000): Promise<void> {
  const input = randomBytes(byteCount);
  const { stdout } = await executeCommandLine(connection, 'cat', input);
  expect(stdout.equals(input)).toBe(true);
}
