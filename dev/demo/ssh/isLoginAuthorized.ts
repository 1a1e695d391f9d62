import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { equalBytes } from '@noble/ciphers/utils.js';
import type { AuthContext, PublicKeyAuthContext } from 'ssh2';
import { utils } from 'ssh2';
import { encodeUtf8 } from '../../../src/utils/encoding';
import type { DemoEnvironment } from '../createDemoHome';

/** A request with no signature only asks whether the key would be accepted (RFC 4252, section 7). */
function matchesKeyLine({ key, blob, signature, hashAlgo }: PublicKeyAuthContext, line: string) {
  const authorizedKey = utils.parseKey(line);
  if (authorizedKey instanceof Error || !authorizedKey.getPublicSSH().equals(key.data)) {
    return false;
  }
  if (!signature) {
    return true;
  }
  // Despite its declared type, verify returns an Error for a malformed signature.
  const result: unknown = blob && authorizedKey.verify(blob, signature, hashAlgo);
  return result === true;
}

function readAuthorizedKeyLines(homeDirectory: string): string[] {
  const filePath = path.join(homeDirectory, '.ssh', 'authorized_keys');
  return existsSync(filePath) ? readFileSync(filePath, 'utf8').split('\n') : [];
}

/** Synchronous, because ssh2 refuses a channel that is pipelined behind an undecided login. */
export function isLoginAuthorized(
  login: AuthContext,
  environment: DemoEnvironment,
  password: string,
): boolean {
  if (login.username !== environment.USER) {
    return false;
  }
  if (login.method === 'publickey') {
    return readAuthorizedKeyLines(environment.HOME).some((line) => matchesKeyLine(login, line));
  }
  return (
    login.method === 'password' && equalBytes(encodeUtf8(login.password), encodeUtf8(password))
  );
}
