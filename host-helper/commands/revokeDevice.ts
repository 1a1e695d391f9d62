import { attempt } from 'es-toolkit';
import { SHORT_ID_LENGTH } from '../../src/protocols/envelope/helperApi';
import { isKeyAuthorized, removeAuthorizedKey } from '../devices/authorizedKeys';
import { findConnectionPids } from '../devices/connectionProcesses';
import type { Device } from '../devices/deviceStore';
import { listDevices, listSshPublicKeys } from '../devices/deviceStore';
import { deleteRelayPairing, unpairDevice } from '../devices/pairing';
import type { AskConfirmation } from './prompt';
import { runWithPrompt } from './prompt';

function selectDevice(idOrName: string): Device {
  const query = idOrName.trim().toLowerCase();
  const matches = listDevices().filter(({ pairingId, deviceName }) =>
    [pairingId, pairingId.slice(0, SHORT_ID_LENGTH), deviceName.toLowerCase()].includes(query),
  );
  const [device] = matches;
  if (!device || matches.length > 1) {
    throw new Error(`"${idOrName}" matches ${matches.length} phones; use an id from list-devices`);
  }
  return device;
}

async function offerKeyRemoval(device: Device, askConfirmation: AskConfirmation): Promise<void> {
  const publicKeys = listSshPublicKeys(device).filter(isKeyAuthorized);
  const keyDescription = publicKeys.length === 1 ? 'key' : `${publicKeys.length} keys`;
  if (publicKeys.length === 0) {
    console.log(
      'No SSH key of this phone is known. Check ~/.ssh/authorized_keys, and change the password if it had one.',
    );
  } else if (
    await askConfirmation(
      `Remove its ${keyDescription} from ~/.ssh/authorized_keys? Other devices with the same key lose access too.`,
    )
  ) {
    publicKeys.forEach(removeAuthorizedKey);
    console.log(`Removed its ${keyDescription}.`);
  }
}

/** Returns false if `pid` belongs to another user. A process that has already exited is no error. */
function endProcess(pid: number): boolean {
  const [error] = attempt(() => {
    process.kill(pid, 'SIGTERM');
    // An interactive shell ignores SIGTERM.
    process.kill(pid, 'SIGHUP');
  });
  return !(error instanceof Error && 'code' in error && error.code === 'EPERM');
}

async function offerDisconnection(
  { clientId }: Device,
  askConfirmation: AskConfirmation,
): Promise<void> {
  if (!clientId || findConnectionPids(clientId).length === 0) {
    console.log('Found no open sessions of this phone.');
  } else if (await askConfirmation('End its open sessions? Multiplexer sessions keep running.')) {
    // Listed again because the prompt may have been open for long.
    const remainingPids = findConnectionPids(clientId).filter((pid) => !endProcess(pid));
    console.log('Ended its sessions.');
    if (remainingPids.length > 0) {
      console.log(`It is still logged in. To end that, run: sudo kill ${remainingPids.join(' ')}`);
    }
  }
}

export async function revokeDevice(idOrName: string, options: { yes?: boolean }): Promise<void> {
  const device = selectDevice(idOrName);
  await unpairDevice(device.pairingId);
  console.log(`Revoked ${device.deviceName}. It can no longer receive or answer requests.`);
  await deleteRelayPairing(device);

  await runWithPrompt(async (askUser) => {
    const askConfirmation = options.yes ? () => Promise.resolve(true) : askUser;
    await offerKeyRemoval(device, askConfirmation);
    await offerDisconnection(device, askConfirmation);
  });
}
