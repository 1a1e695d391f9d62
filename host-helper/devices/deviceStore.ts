import { compact, uniq } from 'es-toolkit';
import * as z from 'zod';
import {
  deviceRegistrationSchema,
  smartNoticesSchema,
} from '../../src/protocols/envelope/helperApi';
import { HelperError } from '../errors';
import {
  createPrivateDirectory,
  readJsonFile,
  runWithStateLock,
  writePrivateJsonFile,
} from '../files';
import { CONFIG_PATH, STATE_DIRECTORY } from '../paths';

const deviceSchema = deviceRegistrationSchema.extend({
  pairingId: z.string(),
  pairedAt: z.iso.datetime(),
  smartNotices: smartNoticesSchema.optional(),
  /** The values that `sshPublicKey` has had. The phone may still hold those keys. */
  previousSshPublicKeys: z.array(z.string()).optional(),
});
const configSchema = z.object({ devices: z.array(deviceSchema) });

/** A paired phone. */
export type Device = z.infer<typeof deviceSchema>;

export function listSshPublicKeys({ previousSshPublicKeys = [], sshPublicKey }: Device): string[] {
  return uniq(compact([...previousSshPublicKeys, sshPublicKey]));
}

/** Reads the file on every call, so that a revocation by another process applies at once. */
export function listDevices(): Device[] {
  return readJsonFile(CONFIG_PATH, configSchema)?.devices ?? [];
}

export function findDevice(pairingId: string): Device | undefined {
  return listDevices().find((device) => device.pairingId === pairingId);
}

export function requireDevice(pairingId: string): Device {
  const device = findDevice(pairingId);
  if (!device) {
    throw new HelperError('helperNotPaired', `pairingId ${pairingId} is not paired`);
  }
  return device;
}

export async function updateDevices(
  transformDevices: (devices: Device[]) => Device[],
): Promise<void> {
  createPrivateDirectory(STATE_DIRECTORY);
  await runWithStateLock(() => {
    writePrivateJsonFile(CONFIG_PATH, { devices: transformDevices(listDevices()) });
  });
}
