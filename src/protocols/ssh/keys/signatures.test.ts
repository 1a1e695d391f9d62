import { generateKeyPairSync } from 'node:crypto';
import { nodeCryptoProvider } from '../../../../test/support/nodeCryptoProvider';
import { parseDerKey } from './derKeyFormats';
import { encodePublicKey, getKeyType } from './publicKey';
import { createSignature, SIGNATURE_ALGORITHMS, verifySignature } from './signatures';

const data = Uint8Array.of(1, 2, 3);
const keys = [
  generateKeyPairSync('ed25519'),
  ...['P-256', 'P-384', 'P-521'].map((namedCurve) => generateKeyPairSync('ec', { namedCurve })),
  generateKeyPairSync('rsa', { modulusLength: 1024 }),
].map(({ privateKey }) =>
  parseDerKey({ label: 'PRIVATE KEY', bytes: privateKey.export({ format: 'der', type: 'pkcs8' }) }),
);

describe.each(SIGNATURE_ALGORITHMS)('$name', (algorithm) => {
  const key = keys.find((candidate) => getKeyType(candidate) === algorithm.keyType)!;
  const signedData = { algorithm, publicKeyBlob: encodePublicKey(key), data };
  const otherAlgorithm = SIGNATURE_ALGORITHMS.filter((candidate) => candidate !== algorithm).at(
    -1,
  )!;

  it.each([
    ['accepts the signed data', signedData, true],
    ['rejects other data', { ...signedData, data: Uint8Array.of(1, 2, 4) }, false],
    [
      'rejects an algorithm that was not negotiated',
      { ...signedData, algorithm: otherAlgorithm },
      false,
    ],
    [
      'rejects a truncated key',
      { ...signedData, publicKeyBlob: signedData.publicKeyBlob.subarray(0, -1) },
      false,
    ],
  ])('%s', async (_title, verifiedData, isExpectedValid) => {
    const signature = await createSignature(nodeCryptoProvider, key, algorithm, data);

    expect(await verifySignature(nodeCryptoProvider, verifiedData, signature)).toBe(
      isExpectedValid,
    );
  });
});
