import { AudioModule } from 'expo-audio';
import { File } from 'expo-file-system';
import { nativeMicrophone } from './nativeMicrophone';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a', ios: { audioQuality: 127 } } },
  setAudioModeAsync: jest.fn(),
}));

const AUDIO_BYTES = Uint8Array.of(1, 2, 3);
let file;
let recorder;

beforeEach(() => {
  file = { exists: true, bytes: async () => AUDIO_BYTES, delete: jest.fn() };
  recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: () => ({ metering: -25 }),
    stop: jest.fn(),
    release: jest.fn(),
  };
  File.mockImplementation(() => file);
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
});

function recordUntilFirstLevel(onLevel = jest.fn()) {
  const controller = new AbortController();
  onLevel.mockImplementation(() => controller.abort());
  return nativeMicrophone.recordAudio({ stopSignal: controller.signal, onLevel });
}

it('resolves with the recording', async () => {
  expect(await recordUntilFirstLevel()).toBe(AUDIO_BYTES);
});

it('deletes the file of a finished recording', async () => {
  await recordUntilFirstLevel();

  expect(file.delete).toHaveBeenCalled();
});

it('deletes the file when the recorder fails', async () => {
  recorder.stop.mockRejectedValue(new Error('stop failed'));

  await expect(recordUntilFirstLevel()).rejects.toThrow('stop failed');
  expect(file.delete).toHaveBeenCalled();
});

it('converts decibels to a level', async () => {
  const onLevel = jest.fn();

  await recordUntilFirstLevel(onLevel);

  expect(onLevel).toHaveBeenCalledWith(0.5);
});

it('passes the options of the platform at the top level', async () => {
  await recordUntilFirstLevel();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ audioQuality: 127, isMeteringEnabled: true }),
  );
});
