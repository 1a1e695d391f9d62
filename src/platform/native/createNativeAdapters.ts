import { createRelayTelemetry } from '../../services/telemetry/relayTelemetry';
import type { PlatformAdapters } from '../platformAdapters.types';
import { nativeAppState } from './nativeAppState';
import { readAsset } from './nativeAssets';
import { nativeCryptoProvider } from './nativeCrypto';
import {
  nativeClipboard,
  nativeDeviceInfo,
  nativeExternalApps,
  nativeHaptics,
} from './nativeDevice';
import { createNativeEntitlements } from './nativeEntitlements';
import { nativeFilePicker, nativeFileStore } from './nativeFiles';
import { createNativeForegroundService } from './nativeForegroundService';
import { createNativeHardwareKeyboard } from './nativeHardwareKeyboard';
import { nativeImagePicker } from './nativeImagePicker';
import { nativeMicrophone } from './nativeMicrophone';
import { createNativeNetwork } from './nativeNetwork';
import { createNativeNotificationResponder } from './nativeNotificationResponder';
import { nativeDeviceLock, nativeTrackingPermission, nativeUncaughtErrors } from './nativePrivacy';
import { createNativePushChannel } from './nativePushChannel';
import { nativeSecureStore, nativeStorage } from './nativeStorage';
import { connectTcp, openLoopbackListener } from './nativeTcp';
import { nativeTranscriber } from './nativeTranscriber';
import { openDatagramSocket } from './nativeUdp';
import { connectWebSocket } from './nativeWebSocket';

export function createNativeAdapters(): PlatformAdapters {
  const network = createNativeNetwork(nativeAppState);

  return {
    connectTcp,
    connectWebSocket,
    openDatagramSocket,
    openLoopbackListener,
    fetch,
    defaultRelayUrl: process.env.EXPO_PUBLIC_RELAY_URL,
    crypto: nativeCryptoProvider,
    storage: nativeStorage,
    secureStore: nativeSecureStore,
    network,
    appState: nativeAppState,
    device: nativeDeviceInfo,
    deviceLock: nativeDeviceLock,
    trackingPermission: nativeTrackingPermission,
    uncaughtErrors: nativeUncaughtErrors,
    telemetry: createRelayTelemetry({ fetch, network }),
    entitlements: createNativeEntitlements(nativeDeviceInfo.operatingSystem),
    haptics: nativeHaptics,
    hardwareKeyboard: createNativeHardwareKeyboard(nativeDeviceInfo.operatingSystem),
    clipboard: nativeClipboard,
    microphone: nativeMicrophone,
    deviceTranscriber: nativeTranscriber,
    externalApps: nativeExternalApps,
    readAsset,
    filePicker: nativeFilePicker,
    imagePicker: nativeImagePicker,
    fileStore: nativeFileStore,
    foregroundService: createNativeForegroundService(),
    pushChannel: createNativePushChannel(nativeDeviceInfo.operatingSystem),
    notificationResponder: createNativeNotificationResponder(),
  };
}
