import './installRandomValues';
import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { nativeCryptoProvider } from './nativeCrypto';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock('react-native-quick-crypto', () => jest.requireActual('react-native-quick-crypto/jest'));

const MESSAGE = Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4);

it('gives @noble the random bytes of expo-crypto', () => {
  expect(randomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

it('hashes only the bytes of a view', () => {
  const hash = nativeCryptoProvider.createHash('sha256');

  hash.update(MESSAGE);

  expect(hash.digest()).toEqual(sha256(MESSAGE));
});

it('passes AES-GCM its key, nonce and associated data', () => {
  const parameters = {
    key: new Uint8Array(16),
    nonce: new Uint8Array(12),
    associatedData: MESSAGE,
  };

  const sealed = nativeCryptoProvider.encryptAesGcm(parameters, MESSAGE);

  expect(gcm(parameters.key, parameters.nonce, MESSAGE).decrypt(sealed)).toEqual(MESSAGE);
});
