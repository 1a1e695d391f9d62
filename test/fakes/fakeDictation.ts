import type { ListeningOptions, Microphone, Transcriber } from '../../src/platform/dictation.types';
import { encodeUtf8 } from '../../src/utils/encoding';
import { waitForAbort } from '../../src/utils/waitForAbort';

export const FAKE_TRANSCRIPT = 'Add a test for the sixth login attempt';
export const FAKE_AUDIO_TEXT = 'recorded audio';

const LEVEL_INTERVAL_MS = 100;
const LEVELS = [0.1, 0.45, 0.8, 0.55, 0.95, 0.4, 0.15, 0.05, 0.3, 0.7, 0.6, 0.85, 0.35];

async function emitLevels({ stopSignal, onLevel }: ListeningOptions): Promise<void> {
  let index = 0;
  const timer = setInterval(() => onLevel(LEVELS[index++ % LEVELS.length] ?? 0), LEVEL_INTERVAL_MS);
  await waitForAbort(stopSignal);
  clearInterval(timer);
}

/** Returns FAKE_TRANSCRIPT, whatever is said. */
export function createFakeTranscriber(): Transcriber {
  return { transcribeSpeech: (options) => emitLevels(options).then(() => FAKE_TRANSCRIPT) };
}

export function createFakeMicrophone(): Microphone & { denyPermission: () => void } {
  let isGranted = true;
  return {
    requestPermission: () => Promise.resolve(isGranted),
    recordAudio: (options) => emitLevels(options).then(() => encodeUtf8(FAKE_AUDIO_TEXT)),
    denyPermission() {
      isGranted = false;
    },
  };
}
