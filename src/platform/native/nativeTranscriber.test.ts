import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { nativeTranscriber } from './nativeTranscriber';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'zh-Hans-CN' }] }));
jest.mock('expo-speech-recognition', () => {
  const events = jest.requireActual('nanoevents').createNanoEvents();
  return {
    ExpoSpeechRecognitionModule: {
      addListener: (eventName, listener) => ({ remove: events.on(eventName, listener) }),
      emit: (eventName, event) => events.emit(eventName, event),
      supportsOnDeviceRecognition: jest.fn(),
      start: jest.fn(),
      stop: () => events.emit('end'),
    },
  };
});

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
});

function startTranscription() {
  const stopController = new AbortController();
  const result = nativeTranscriber.transcribeSpeech({
    stopSignal: stopController.signal,
    cancelSignal: new AbortController().signal,
    onLevel: jest.fn(),
  });
  return () => {
    stopController.abort();
    return result;
  };
}

const emitResult = (transcript, isFinal) =>
  recognizer.emit('result', { isFinal, results: [{ transcript }] });

it('requires on-device recognition, in the language of the phone', async () => {
  await startTranscription()();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'zh-CN' }),
  );
});

it('does not start without an on-device recognizer', async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  await expect(startTranscription()()).rejects.toMatchObject({ code: 'recognizerUnavailable' });
  expect(recognizer.start).not.toHaveBeenCalled();
});

it('does not start on an Android version that may use the network', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  await expect(startTranscription()()).rejects.toMatchObject({ code: 'recognizerUnavailable' });
});

it('joins the final segments and the last interim one', async () => {
  const finishTranscription = startTranscription();

  emitResult('Run', false);
  emitResult('Run the tests.', true);
  emitResult(' Then commit', false);

  expect(await finishTranscription()).toBe('Run the tests. Then commit');
});

it('keeps what was heard before an interruption', async () => {
  const finishTranscription = startTranscription();

  emitResult('Run the tests', false);
  recognizer.emit('error', { error: 'interrupted', message: '' });

  expect(await finishTranscription()).toBe('Run the tests');
});

it.each([
  ['no-speech', 'noSpeechDetected'],
  ['language-not-supported', 'recognizerUnavailable'],
  ['audio-capture', 'recordingFailed'],
])('reports the error %s as %s', async (error, code) => {
  const finishTranscription = startTranscription();

  recognizer.emit('error', { error, message: '' });

  await expect(finishTranscription()).rejects.toMatchObject({ code });
});
