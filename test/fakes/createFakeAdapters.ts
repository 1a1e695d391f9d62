import { noop } from 'es-toolkit';
import type { PlatformAdapters } from '../../src/platform/platformAdapters.types';
import { AppError } from '../../src/utils/appError';
import { nodeCryptoProvider } from '../support/nodeCryptoProvider';
import {
  createFakeAppState,
  createFakeClipboard,
  createFakeDeviceInfo,
  createFakeExternalApps,
  createFakeHaptics,
  createFakeNetwork,
} from './fakeDevice';
import { createFakeMicrophone, createFakeTranscriber } from './fakeDictation';
import { createFakeEntitlements } from './fakeEntitlements';
import { createFakeFilePicker, createFakeFileStore } from './fakeFiles';
import { createFakeForegroundService } from './fakeForegroundService';
import { fakeImagePicker } from './fakeImagePicker';
import {
  createFakeDeviceLock,
  createFakeTelemetry,
  createFakeTrackingPermission,
  createFakeUncaughtErrors,
} from './fakePrivacy';
import { createFakePushChannel } from './fakePushChannel';
import { createFakeSecureStore, createFakeStorage } from './fakeStorage';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

type SocketAdapters = Pick<
  PlatformAdapters,
  'connectTcp' | 'connectWebSocket' | 'openDatagramSocket' | 'openLoopbackListener'
>;

function rejectConnection(): Promise<never> {
  return Promise.reject(new AppError('hostUnreachable', 'the fake adapters have no sockets'));
}

const unreachableSockets: SocketAdapters = {
  connectTcp: rejectConnection,
  connectWebSocket: rejectConnection,
  openDatagramSocket: rejectConnection,
  openLoopbackListener: rejectConnection,
};

const unreachableHttp: Pick<PlatformAdapters, 'fetch' | 'defaultRelayUrl'> = {
  fetch: () => Promise.reject(new TypeError('the fake adapters have no HTTP client')),
};

/** An in-memory phone that reaches no host. Spread `nodeSockets` over it for real connections. */
export function createFakeAdapters() {
  return {
    ...unreachableSockets,
    ...unreachableHttp,
    crypto: nodeCryptoProvider,
    storage: createFakeStorage(),
    secureStore: createFakeSecureStore(),
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    device: createFakeDeviceInfo(),
    deviceLock: createFakeDeviceLock(),
    trackingPermission: createFakeTrackingPermission(),
    uncaughtErrors: createFakeUncaughtErrors(),
    telemetry: createFakeTelemetry(),
    entitlements: createFakeEntitlements(),
    haptics: createFakeHaptics(),
    hardwareKeyboard: { onKeyCommand: () => noop },
    clipboard: createFakeClipboard(),
    microphone: createFakeMicrophone(),
    deviceTranscriber: createFakeTranscriber(),
    externalApps: createFakeExternalApps(),
    readAsset: (assetId: number) => Promise.resolve(Uint8Array.of(assetId)),
    filePicker: createFakeFilePicker(),
    imagePicker: fakeImagePicker,
    fileStore: createFakeFileStore(),
    foregroundService: createFakeForegroundService(),
    pushChannel: createFakePushChannel(),
  } satisfies PlatformAdapters;
}
