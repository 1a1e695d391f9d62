import { clamp } from 'es-toolkit';
import type { AudioRecorder } from 'expo-audio';
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { AppError } from '../../utils/appError';
import { waitForAbort } from '../../utils/waitForAbort';
import type { ListeningOptions, Microphone } from '../dictation.types';

const LEVEL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -50;

/** The constructor, unlike `useAudioRecorder`, expects the platform's options at the top level. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

async function recordUntilStopped(
  recorder: AudioRecorder,
  { stopSignal, onLevel }: ListeningOptions,
): Promise<void> {
  recorder.record();
  const timer = setInterval(() => {
    const { metering = SILENCE_DECIBELS } = recorder.getStatus();
    onLevel(clamp(1 - metering / SILENCE_DECIBELS, 0, 1));
  }, LEVEL_INTERVAL_MS);
  await waitForAbort(stopSignal);
  clearInterval(timer);
  await recorder.stop();
}

export const nativeMicrophone: Microphone = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  async recordAudio(options) {
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    let file: File | undefined;
    try {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      if (!recorder.uri) {
        throw new AppError('recordingFailed', 'the prepared recorder has no uri');
      }
      file = new File(recorder.uri);
      await recordUntilStopped(recorder, options);
      return await file.bytes();
    } finally {
      recorder.release();
      if (file?.exists) {
        file.delete();
      }
      await setAudioModeAsync({ allowsRecording: false });
    }
  },
};
