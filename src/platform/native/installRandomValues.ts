import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto, and @noble and uuid take their random bytes from this global.
Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { getRandomValues } });
