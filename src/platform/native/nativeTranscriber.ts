import { clamp, compact } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
} from 'expo-speech-recognition';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { ErrorCode } from '../../types/error.types';
import { AppError } from '../../utils/appError';
import type { Transcriber, TranscriptionOptions } from '../dictation.types';

/** Below this API level the library only prefers offline recognition, and may use the network. */
const MIN_ANDROID_API_LEVEL = 33;
const MAX_VOLUME = 10;
const SCRIPT_SUBTAG_PATTERN = /-[A-Z][a-z]{3}/;

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, ErrorCode>> = {
  'not-allowed': 'microphoneDenied',
  'no-speech': 'noSpeechDetected',
  'speech-timeout': 'noSpeechDetected',
  'language-not-supported': 'recognizerUnavailable',
  'service-not-allowed': 'recognizerUnavailable',
  network: 'recognizerUnavailable',
};

/**
 * iOS ignores `requiresOnDeviceRecognition` for a language without an offline model, and reports
 * support only for the phone's own language. That language is therefore the only one requested.
 */
function canRecognizeOffline(): boolean {
  const isOldAndroid = Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL;
  return !isOldAndroid && recognizer.supportsOnDeviceRecognition();
}

function recognizeSpeech({
  stopSignal,
  cancelSignal,
  onLevel,
}: TranscriptionOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    const finalSegments: string[] = [];
    let interimSegment = '';
    let failure: ExpoSpeechRecognitionErrorEvent | undefined;
    const stopRecognizer = () => (cancelSignal.aborted ? recognizer.abort() : recognizer.stop());

    const subscriptions = [
      recognizer.addListener('volumechange', ({ value }) =>
        onLevel(clamp(value / MAX_VOLUME, 0, 1)),
      ),
      recognizer.addListener('result', ({ isFinal, results }) => {
        interimSegment = results[0]?.transcript.trim() ?? '';
        if (isFinal) {
          finalSegments.push(interimSegment);
          interimSegment = '';
        }
      }),
      recognizer.addListener('error', (event) => {
        failure = event;
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        stopSignal.removeEventListener('abort', stopRecognizer);
        const text = compact([...finalSegments, interimSegment]).join(' ');
        if (failure && text === '') {
          reject(
            new AppError(
              ERROR_CODES[failure.error] ?? 'recordingFailed',
              `${failure.error}: ${failure.message}`,
            ),
          );
        } else {
          resolve(text);
        }
      }),
    ];
    stopSignal.addEventListener('abort', stopRecognizer);
    recognizer.start({
      lang: getLocales()[0].languageTag.replace(SCRIPT_SUBTAG_PATTERN, ''),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      volumeChangeEventOptions: { enabled: true },
    });
  });
}

export const nativeTranscriber: Transcriber = {
  async transcribeSpeech(options) {
    if (!canRecognizeOffline()) {
      throw new AppError('recognizerUnavailable', 'the OS has no on-device speech recognizer');
    }
    return recognizeSpeech(options);
  },
};
