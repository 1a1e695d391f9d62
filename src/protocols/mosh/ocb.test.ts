import { createCipheriv } from 'node:crypto';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils.js';
import fc from 'fast-check';
import { createOcbCipher } from './ocb';

const cipher = createOcbCipher(hexToBytes('000102030405060708090a0b0c0d0e0f'));
const keys = fc.uint8Array({ minLength: 16, maxLength: 16 });
const nonces = fc.uint8Array({ minLength: 12, maxLength: 12 });
const plaintexts = fc.uint8Array({ maxLength: 2048, size: 'max' });

it.each([
  ['00', 0, '785407bfffc8ad9edcc5520ac9111ee6'],
  ['03', 8, '45dd69f8f5aae72414054cd1f35d82760b2cd00d2f99bfa9'],
  ['06', 16, '5ce88ec2e0692706a915c00aeb8b2396f40e1c743f52436bdf06d8fa1eca343d'],
])('matches RFC 7253 appendix A for the nonce ending in %s', (nonceSuffix, length, expectedHex) => {
  const nonce = hexToBytes(`bbaa998877665544332211${nonceSuffix}`);
  const plaintext = Uint8Array.from({ length }, (_, index) => index);

  expect(bytesToHex(cipher.encrypt(nonce, plaintext))).toBe(expectedHex);
});

it('encrypts as node:crypto does', () => {
  fc.assert(
    fc.property(keys, nonces, plaintexts, (key, nonce, plaintext) => {
      const referenceCipher = createCipheriv('aes-128-ocb', key, nonce, { authTagLength: 16 });
      const expected = concatBytes(
        referenceCipher.update(plaintext),
        referenceCipher.final(),
        referenceCipher.getAuthTag(),
      );

      expect(bytesToHex(createOcbCipher(key).encrypt(nonce, plaintext))).toBe(bytesToHex(expected));
    }),
  );
});

it('decrypts what it encrypted', () => {
  fc.assert(
    fc.property(nonces, plaintexts, (nonce, plaintext) => {
      expect(cipher.decrypt(nonce, cipher.encrypt(nonce, plaintext))).toEqual(plaintext);
    }),
  );
});

it('rejects a message with any bit inverted', () => {
  fc.assert(
    fc.property(nonces, plaintexts, fc.nat(), (nonce, plaintext, bitIndex) => {
      const sealed = cipher.encrypt(nonce, plaintext);
      sealed[(bitIndex >> 3) % sealed.length]! ^= 1 << (bitIndex & 7);

      expect(cipher.decrypt(nonce, sealed)).toBeUndefined();
    }),
  );
});
