import crypto from 'node:crypto';
import { createCryptoProvider } from '../../src/platform/createCryptoProvider';

export const nodeCryptoProvider = createCryptoProvider(crypto, (bytes: Uint8Array) =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
);
