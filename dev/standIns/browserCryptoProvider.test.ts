import { generateKeyPairSync } from 'node:crypto';
import { randomBytes } from '@noble/hashes/utils.js';
import { nodeCryptoProvider } from '../../test/support/nodeCryptoProvider';
import { browserCryptoProvider } from './browserCryptoProvider';

const KEY = randomBytes(32);
const MESSAGE = randomBytes(100);
const CHUNKS = [MESSAGE.subarray(0, 5), MESSAGE.subarray(5, 37), MESSAGE.subarray(37)];
const GCM_PARAMETERS = { key: KEY, nonce: randomBytes(12), associatedData: randomBytes(4) };
const SEALED_MESSAGE = nodeCryptoProvider.encryptAesGcm(GCM_PARAMETERS, MESSAGE);
const SCRYPT_PARAMETERS = { salt: KEY, cost: 16, blockSize: 8, parallelization: 1, keyLength: 32 };
const { publicKey, privateKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  publicKeyEncoding: { type: 'spki', format: 'der' },
  privateKeyEncoding: { type: 'pkcs8', format: 'der' },
});

function digestChunks(hash) {
  CHUNKS.forEach((chunk) => hash.update(chunk));
  return hash.digest();
}

it.each(
  Object.entries({
    'SHA-384': (crypto) => digestChunks(crypto.createHash('sha384')),
    'HMAC-SHA-512': (crypto) => digestChunks(crypto.createHmac('sha512', KEY)),
    'AES-CTR over unaligned chunks and a counter overflow': (crypto) =>
      CHUNKS.map(crypto.createAesCtrCipher(KEY, new Uint8Array(16).fill(255)).update),
    'AES-GCM encryption': (crypto) => crypto.encryptAesGcm(GCM_PARAMETERS, MESSAGE),
    'AES-GCM decryption': (crypto) => crypto.decryptAesGcm(GCM_PARAMETERS, SEALED_MESSAGE),
    'RSA signing': (crypto) => crypto.signRsa('sha512', privateKey, MESSAGE),
    'RSA verification': async (crypto) => {
      const signature = await nodeCryptoProvider.signRsa('sha256', privateKey, MESSAGE);
      return crypto.verifyRsa('sha256', publicKey, MESSAGE, signature);
    },
    scrypt: (crypto) => crypto.deriveScryptKey(MESSAGE, SCRYPT_PARAMETERS),
  }),
)('agrees with node:crypto on %s', async (_title, runOperation) => {
  expect(await runOperation(browserCryptoProvider)).toEqual(await runOperation(nodeCryptoProvider));
});
