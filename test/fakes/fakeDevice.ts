import { createNanoEvents } from 'nanoevents';
import type { AppState, DeviceInfo, HapticKind } from '../../src/platform/device.types';

function createFakeSignal<Value>(initialValue: Value) {
  const events = createNanoEvents<{ change: (value: Value) => void }>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value: Value) => {
      currentValue = value;
      events.emit('change', value);
    },
    onChange: (listener: (value: Value) => void) => events.on('change', listener),
  };
}

export function createFakeNetwork() {
  const { getValue, setValue, onChange } = createFakeSignal(true);
  return { isOnline: getValue, setOnline: setValue, onChange };
}

export function createFakeAppState() {
  const { getValue, setValue, onChange } = createFakeSignal<AppState>('active');
  return { getState: getValue, setState: setValue, onChange };
}

export function createFakeDeviceInfo(overrides: Partial<DeviceInfo> = {}): DeviceInfo {
  return {
    operatingSystem: 'ios',
    modelName: 'iPhone',
    appVersion: '1.0.0',
    getLanguageTags: () => ['en-US'],
    ...overrides,
  };
}

export function createFakeHaptics() {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: createRecorder(playedKinds) };
}

export function createFakeClipboard() {
  const writtenTexts: string[] = [];
  return {
    readText: () => Promise.resolve(writtenTexts.at(-1) ?? ''),
    writeText: createRecorder(writtenTexts),
  };
}

export function createFakeExternalApps() {
  const openedUrls: string[] = [];
  const sharedTexts: string[] = [];
  const openUrl = createRecorder(openedUrls);
  return {
    openedUrls,
    sharedTexts,
    openUrl,
    openAppSettings: () => openUrl('app-settings:'),
    shareText: createRecorder(sharedTexts),
  };
}

function createRecorder<Value>(values: Value[]) {
  return (value: Value) => {
    values.push(value);
    return Promise.resolve();
  };
}
