import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import { utils } from 'ssh2';
import type { DemoSecrets } from './demo.types';

const PASSWORD_BYTES = 12;

export function generateDemoSecrets(): DemoSecrets {
  return {
    password: randomBytes(PASSWORD_BYTES).toString('hex'),
    hostKey: utils.generateKeyPairSync('ed25519').private,
  };
}

/** Reads each secret from its file in `stateDirectory`, which the first call creates. */
export function loadDemoSecrets(stateDirectory: string): DemoSecrets {
  mkdirSync(stateDirectory, { recursive: true, mode: 0o700 });
  return mapValues(generateDemoSecrets(), (generatedSecret, secretName) => {
    const secretPath = path.join(stateDirectory, secretName);
    if (!existsSync(secretPath)) {
      writeFileSync(secretPath, generatedSecret, { mode: 0o600 });
    }
    return readFileSync(secretPath, 'utf8');
  });
}
