import { ed25519 } from '@noble/curves/ed25519.js';
import type { SshKeyPair } from './key.types';
import { encodeKeyPair } from './openSshKeyFormat';
import { createEd25519Key } from './privateKey';

/** Generates an Ed25519 key. */
export function generateKeyPair(comment: string): SshKeyPair {
  return encodeKeyPair(createEd25519Key(ed25519.utils.randomSecretKey()), comment);
}
