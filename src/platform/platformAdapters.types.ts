import type { CryptoProvider } from '../protocols/cryptoProvider.types';
import type {
  ConnectTcp,
  ConnectWebSocket,
  OpenDatagramSocket,
  OpenLoopbackListener,
} from '../protocols/socket.types';
import type { ReadAsset } from './assets.types';
import type {
  AppStateMonitor,
  Clipboard,
  DeviceInfo,
  ExternalApps,
  Haptics,
  NetworkMonitor,
} from './device.types';
import type { Microphone, Transcriber } from './dictation.types';
import type { Entitlements } from './entitlements.types';
import type { FilePicker, FileStore } from './files.types';
import type { ForegroundService } from './foregroundService.types';
import type { HardwareKeyboard } from './hardwareKeyboard.types';
import type { Fetch } from './http.types';
import type { ImagePicker } from './imagePicker.types';
import type {
  DeviceLock,
  Telemetry,
  TrackingPermission,
  UncaughtErrorMonitor,
} from './privacy.types';
import type { NotificationResponder, PushChannel } from './push.types';
import type { KeyValueStorage, SecureStore } from './storage.types';

/** Everything that services know about the device. An entry point supplies it. */
export interface PlatformAdapters {
  connectTcp: ConnectTcp;
  connectWebSocket: ConnectWebSocket;
  openDatagramSocket: OpenDatagramSocket;
  openLoopbackListener: OpenLoopbackListener;
  fetch: Fetch;
  /** The relay address of this build, if it has one. */
  defaultRelayUrl?: string;
  crypto: CryptoProvider;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  device: DeviceInfo;
  deviceLock: DeviceLock;
  trackingPermission: TrackingPermission;
  uncaughtErrors: UncaughtErrorMonitor;
  telemetry: Telemetry;
  entitlements: Entitlements;
  haptics: Haptics;
  hardwareKeyboard: HardwareKeyboard;
  clipboard: Clipboard;
  microphone: Microphone;
  /** The OS's speech recognizer. It never uses the network. */
  deviceTranscriber: Transcriber;
  externalApps: ExternalApps;
  readAsset: ReadAsset;
  filePicker: FilePicker;
  imagePicker: ImagePicker;
  fileStore: FileStore;
  foregroundService: ForegroundService;
  pushChannel: PushChannel;
  /** Absent on Android, where a background task runs the JavaScript services. */
  notificationResponder?: NotificationResponder;
}
