import type { Transcriber } from '../../platform/dictation.types';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import { AppError, toAppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';

export const MAX_DICTATION_DURATION_MS = 5 * 60_000;

interface DictationListeners {
  onLevel: (level: number) => void;
  /** Listening has ended, by `stopListening`, by the time limit or by leaving the app. */
  onStop: () => void;
}

export interface Dictation {
  /** The spoken text, which is never empty. Rejects with `cancelled` after `cancelDictation`. */
  result: Promise<string>;
  stopListening: () => void;
  cancelDictation: () => void;
}

interface DictationService {
  startDictation: (listeners: DictationListeners) => Dictation;
}

export function createDictationService(
  { microphone, appState }: Pick<PlatformAdapters, 'microphone' | 'appState'>,
  getTranscriber: () => Transcriber,
): DictationService {
  return {
    startDictation({ onLevel, onStop }) {
      const stopController = new AbortController();
      const cancelController = new AbortController();
      const options = {
        stopSignal: stopController.signal,
        cancelSignal: cancelController.signal,
        onLevel,
      };
      const stopListening = () => stopController.abort();
      options.stopSignal.addEventListener('abort', onStop);

      async function transcribeWithinLimits(): Promise<string> {
        const timer = setTimeout(stopListening, MAX_DICTATION_DURATION_MS);
        const unsubscribe = appState.onChange((state) => state === 'background' && stopListening());
        try {
          return await getTranscriber().transcribeSpeech(options);
        } catch (error) {
          throw toAppError(error, 'recordingFailed');
        } finally {
          clearTimeout(timer);
          unsubscribe();
        }
      }

      async function runDictation(): Promise<string> {
        if (!(await microphone.requestPermission())) {
          throw new AppError('microphoneDenied', 'the microphone permission is not granted');
        }
        const text = options.stopSignal.aborted ? '' : (await transcribeWithinLimits()).trim();
        if (text === '') {
          throw new AppError('noSpeechDetected', 'the transcript is empty');
        }
        return text;
      }

      return {
        result: rejectOnAbort(runDictation(), options.cancelSignal),
        stopListening,
        cancelDictation() {
          cancelController.abort();
          stopListening();
        },
      };
    },
  };
}
