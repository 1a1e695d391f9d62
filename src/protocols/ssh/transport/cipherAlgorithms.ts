import type { HashAlgorithm } from '../../cryptoProvider.types';

export const CHACHA_KEY_BYTES = 32;

export interface MacAlgorithm {
  name: string;
  hash: HashAlgorithm;
  digestBytes: number;
  isEncryptThenMac: boolean;
}

type AeadAlgorithm = { mode: 'gcm' | 'chacha'; name: string; keyBytes: number };
type CtrAlgorithm = { mode: 'ctr'; name: string; keyBytes: number };

/** An AEAD cipher needs no MAC, so it works with a server that has none in common. */
export type CipherSuite = AeadAlgorithm | (CtrAlgorithm & { mac: MacAlgorithm });

/** In order of preference: AES runs natively on the phone, and ChaCha20 in JavaScript. */
export const CIPHER_ALGORITHMS: readonly (AeadAlgorithm | CtrAlgorithm)[] = [
  { name: 'aes256-gcm@openssh.com', mode: 'gcm', keyBytes: 32 },
  { name: 'aes128-gcm@openssh.com', mode: 'gcm', keyBytes: 16 },
  { name: 'aes256-ctr', mode: 'ctr', keyBytes: 32 },
  { name: 'aes128-ctr', mode: 'ctr', keyBytes: 16 },
  { name: 'chacha20-poly1305@openssh.com', mode: 'chacha', keyBytes: 2 * CHACHA_KEY_BYTES },
];

export const MAC_ALGORITHMS: readonly MacAlgorithm[] = [
  {
    name: 'hmac-sha2-256-etm@openssh.com',
    hash: 'sha256',
    digestBytes: 32,
    isEncryptThenMac: true,
  },
  {
    name: 'hmac-sha2-512-etm@openssh.com',
    hash: 'sha512',
    digestBytes: 64,
    isEncryptThenMac: true,
  },
  { name: 'hmac-sha2-256', hash: 'sha256', digestBytes: 32, isEncryptThenMac: false },
  { name: 'hmac-sha2-512', hash: 'sha512', digestBytes: 64, isEncryptThenMac: false },
];
