import { randomUUID } from 'node:crypto';
import { sealEvent } from '../../src/protocols/envelope/envelope';
import type { DeviceRegistration } from '../../src/protocols/envelope/helperApi';
import { derivePairingKeys } from '../../src/protocols/envelope/pairingKeys';
import { agentSchema } from '../../src/protocols/envelope/payloads';
import { logError } from '../errors';
import { removeHooks } from '../install/agentHooks';
import { installLauncher } from '../install/launcher';
import { HOME_DIRECTORY } from '../paths';
import { createRelayClient } from '../relay/relayClient';
import { buildEvent } from '../requests/buildEvent';
import type { Device } from './deviceStore';
import {
  findDevice,
  listDevices,
  listSshPublicKeys,
  requireDevice,
  updateDevices,
} from './deviceStore';

function applyChanges(device: Device, changes: Partial<Device>): Device {
  return { ...device, ...changes, previousSshPublicKeys: listSshPublicKeys(device) };
}

/** Adds the phone, or updates the given fields if its secret is already paired. */
export async function pairDevice(registration: DeviceRegistration): Promise<void> {
  const { pairingId } = derivePairingKeys(registration.pairingSecret);
  const newDevice = { pairingId, pairedAt: new Date().toISOString(), ...registration };
  await updateDevices((devices) => [
    ...devices.filter((device) => device.pairingId !== pairingId),
    applyChanges(findDevice(pairingId) ?? newDevice, registration),
  ]);
  installLauncher();
}

/** Erases the phone's secret, and removes the hooks with the last phone. */
export async function unpairDevice(pairingId: string): Promise<void> {
  await updateDevices((devices) => devices.filter((device) => device.pairingId !== pairingId));
  if (listDevices().length === 0) {
    removeHooks(agentSchema.options);
  }
}

/** Expires the phone's items on the relay. Unpairing does not depend on it succeeding. */
export async function deleteRelayPairing(registration: DeviceRegistration): Promise<void> {
  await createRelayClient(registration).deletePairing().catch(logError);
}

export async function updateDevice(pairingId: string, changes: Partial<Device>): Promise<void> {
  requireDevice(pairingId);
  await updateDevices((devices) =>
    devices.map((device) =>
      device.pairingId === pairingId ? applyChanges(device, changes) : device,
    ),
  );
}

/** Returns the id of the test item. It makes one attempt, so that the user sees a failure. */
export async function sendTestEvent(device: Device): Promise<string> {
  const itemId = randomUUID();
  const event = buildEvent({
    source: { agent: 'script', directory: HOME_DIRECTORY },
    content: { type: 'test', text: '' },
  });
  const keys = derivePairingKeys(device.pairingSecret);
  const { envelope } = sealEvent({ keys, itemId, kind: 'done' }, event);
  const relay = createRelayClient(device);
  await relay.probePairing();
  await relay.putEvent(itemId, { kind: 'done', envelope });
  return itemId;
}
