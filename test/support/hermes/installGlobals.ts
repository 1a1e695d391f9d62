/** Adds the globals that a phone has and this VM lacks, with the phone's own polyfills if any. */
import { AbortController } from 'abort-controller';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { callHost, registerCallback, removeCallback } from './hostBridge';

class TextEncoder {
  encode(text: string): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

function createTimerFunction(functionName: string) {
  return (callback: () => void, delayMs = 0): number => {
    const callbackId = registerCallback(() => callback());
    callHost(functionName, callbackId, delayMs);
    return callbackId;
  };
}

function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256));
  return bytes;
}

Object.assign(globalThis, {
  AbortController,
  TextDecoder,
  TextEncoder,
  crypto: { getRandomValues },
  performance: { now: Date.now },
  queueMicrotask: setImmediate,
  setTimeout: createTimerFunction('setTimeout'),
  setInterval: createTimerFunction('setInterval'),
  clearTimeout: removeCallback,
  clearInterval: removeCallback,
});

// eslint-disable-next-line no-extend-native -- Hermes has had this method since React Native 0.71.
Object.defineProperties(Array.prototype, {
  at: {
    value(this: unknown[], index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  },
});
