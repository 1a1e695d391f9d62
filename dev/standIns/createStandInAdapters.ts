import type { PlatformAdapters } from '../../src/platform/platformAdapters.types';
import { createRelayTelemetry } from '../../src/services/telemetry/relayTelemetry';
import { createFakeHaptics } from '../../test/fakes/fakeDevice';
import { createFakeMicrophone, createFakeTranscriber } from '../../test/fakes/fakeDictation';
import { createFakeForegroundService } from '../../test/fakes/fakeForegroundService';
import { createFakeDeviceLock, createFakeTrackingPermission } from '../../test/fakes/fakePrivacy';
import type { BackendConfig } from '../backendConfig';
import { createBridgeSockets } from './bridgeSockets';
import { readBrowserAsset } from './browserAssets';
import { browserCryptoProvider } from './browserCryptoProvider';
import {
  browserClipboard,
  createBrowserAppState,
  createBrowserDeviceInfo,
  createBrowserExternalApps,
} from './browserDevice';
import { browserFilePicker, browserFileStore } from './browserFiles';
import { browserHardwareKeyboard } from './browserHardwareKeyboard';
import { createBrowserImagePicker } from './browserImagePicker';
import {
  createBrowserStorage,
  SECURE_STORE_KEY_PREFIX,
  STORAGE_KEY_PREFIX,
} from './browserStorage';
import { browserUncaughtErrors } from './browserUncaughtErrors';
import { createStandInPushChannel } from './notifications/standInPushChannel';
import { createStandInEntitlements } from './standInEntitlements';
import { createStandInFetch } from './standInFetch';
import { createStandInNetwork } from './standInNetwork';

export type StandInAdapters = ReturnType<typeof createStandInAdapters>;

export function createStandInAdapters(config: BackendConfig) {
  const network = createStandInNetwork(localStorage);
  const fetch = createStandInFetch(network);
  const appState = createBrowserAppState();
  const device = createBrowserDeviceInfo();
  const { shouldShowBanners = false } = config;

  return {
    ...createBridgeSockets({ createWebSocket: () => new WebSocket(config.bridgeUrl), network }),
    fetch,
    defaultRelayUrl: config.relayUrl,
    crypto: browserCryptoProvider,
    storage: createBrowserStorage(STORAGE_KEY_PREFIX),
    secureStore: createBrowserStorage(SECURE_STORE_KEY_PREFIX),
    network,
    appState,
    device,
    deviceLock: createFakeDeviceLock((promptMessage) => confirm(promptMessage)),
    trackingPermission: createFakeTrackingPermission(),
    uncaughtErrors: browserUncaughtErrors,
    telemetry: createRelayTelemetry({ fetch, network }),
    entitlements: createStandInEntitlements(),
    haptics: createFakeHaptics(),
    hardwareKeyboard: browserHardwareKeyboard,
    clipboard: browserClipboard,
    microphone: createFakeMicrophone(),
    deviceTranscriber: createFakeTranscriber(),
    externalApps: createBrowserExternalApps(),
    readAsset: readBrowserAsset,
    filePicker: browserFilePicker,
    imagePicker: createBrowserImagePicker(),
    fileStore: browserFileStore,
    foregroundService: createFakeForegroundService(),
    pushChannel: createStandInPushChannel({ device, appState, shouldShowBanners }),
  } satisfies PlatformAdapters;
}
