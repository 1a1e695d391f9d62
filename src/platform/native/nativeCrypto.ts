import QuickCrypto from 'react-native-quick-crypto';
import { createCryptoProvider } from '../createCryptoProvider';

export const nativeCryptoProvider = createCryptoProvider(QuickCrypto, (bytes: Uint8Array) =>
  QuickCrypto.Buffer.from(bytes),
);
