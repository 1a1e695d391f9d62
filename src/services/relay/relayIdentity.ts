import { Mutex } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import { AppError } from '../../utils/appError';
import { runExclusive } from '../../utils/runExclusive';
import type { DeviceCredentials, DeviceRegistry } from './deviceRegistry';
import type { RelayAdapters, RelayApi, RelayRequestOptions, RelayResponse } from './relayClient';
import { hasRelayCode, parseRelayData, sendRelayRequest } from './relayClient';
import { registrationSchema } from './relaySchemas';

export type DeviceApiCall = (api: RelayApi, relayDeviceId: string) => Promise<RelayResponse>;

/** Registers this phone on demand, and again whenever the relay has lost it. */
export function createRelayIdentity(adapters: RelayAdapters, registry: DeviceRegistry) {
  const events = createNanoEvents<{ registered: () => void }>();
  /** Guards the registry, and is never held during a request. */
  const mutex = new Mutex();
  let activeRegistration: Promise<DeviceCredentials> | undefined;
  let deletionCount = 0;

  function readCurrentCredentials(): Promise<DeviceCredentials | undefined> {
    return runExclusive(mutex, async () => {
      const device = registry.getCurrentDevice();
      const credentials = device && (await registry.readCredentials(device));
      if (device && !credentials) {
        await registry.removeDevice(device);
      }
      return credentials;
    });
  }

  async function requireCredentials(): Promise<DeviceCredentials> {
    const expectedDeletionCount = deletionCount;
    const credentials = await readCurrentCredentials();
    if (!credentials || deletionCount !== expectedDeletionCount) {
      throw new AppError('relayNotRegistered', 'this phone has no relayDeviceId');
    }
    return credentials;
  }

  async function createDevice(relayUrl: string): Promise<DeviceCredentials> {
    const expectedDeletionCount = deletionCount;
    const data = await sendRelayRequest(adapters, { relayUrl }, (api) => api.POST('/devices'));
    const { relayDeviceId, deviceToken } = parseRelayData(registrationSchema, data);

    return runExclusive(mutex, async () => {
      const isTombstone = deletionCount !== expectedDeletionCount;
      const credentials = { id: relayDeviceId, relayUrl, deviceToken, isTombstone };
      const lostDevice = registry.getCurrentDevice();
      await registry.saveDevice(credentials);
      if (isTombstone) {
        throw new AppError('relayNotRegistered', 'the data was deleted during the registration');
      }
      if (lostDevice) {
        await registry.removeDevice(lostDevice);
      }
      events.emit('registered');
      return credentials;
    });
  }

  /** Concurrent callers share one registration. */
  function registerDevice(relayUrl: string): Promise<DeviceCredentials> {
    activeRegistration ??= createDevice(relayUrl).finally(() => {
      activeRegistration = undefined;
    });
    return activeRegistration;
  }

  async function replaceDevice(lostDevice: DeviceCredentials): Promise<DeviceCredentials> {
    const currentDevice = await requireCredentials();
    return currentDevice.id === lostDevice.id ? registerDevice(lostDevice.relayUrl) : currentDevice;
  }

  async function sendDeviceRequest(callApi: DeviceApiCall, options: RelayRequestOptions = {}) {
    const sendRequest = (device: DeviceCredentials) =>
      sendRelayRequest(adapters, { ...device, ...options }, (api) => callApi(api, device.id));

    const device = await requireCredentials();
    try {
      return await sendRequest(device);
    } catch (error) {
      if (!hasRelayCode(error, 'device_not_found')) {
        throw error;
      }
      return sendRequest(await replaceDevice(device));
    }
  }

  return {
    sendDeviceRequest,
    onRegistered: (listener: () => void) => events.on('registered', listener),

    async ensureRegistered(relayUrl: string): Promise<void> {
      if (!(await readCurrentCredentials())) {
        await registerDevice(relayUrl);
      }
    },

    /** Turns the current device, and one that is being registered, into tombstones. */
    async markDeviceDeleted(): Promise<void> {
      deletionCount += 1;
      await runExclusive(mutex, () => registry.storeTombstones());
    },
  };
}
