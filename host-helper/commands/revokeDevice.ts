import { attempt } from 'es-toolkit';
import { isKeyAuthorized, removeAuthorizedKey } from '../devices/authorizedKeys';
import { findConnectionPids } from '../devices/connectionProcesses';
import type { Device } from '../devices/deviceStore';
import { listDevices } from '../devices/deviceStore';
import { deleteRelayPairing, unpairDevice } from '../devices/pairing';
import type { AskConfirmation } from './prompt';
import { runWithPrompt } from './prompt';
import { SHORT_ID_LENGTH } from './status';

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

async function offerKeyRemoval(
  { sshPublicKey }: Device,
  askConfirmation: AskConfirmation,
): Promise<void> {
  if (!sshPublicKey || !isKeyAuthorized(sshPublicKey)) {
    console.log(
      'No SSH key of this phone is known. Check ~/.ssh/authorized_keys, and change the password if it had one.',
    );
  } else if (
    await askConfirmation(
      'Remove its key from ~/.ssh/authorized_keys? Other devices with the same key lose access too.',
    )
  ) {
    removeAuthorizedKey(sshPublicKey);
    console.log('Removed its key.');
  }
}

async function offerDisconnection(
  { clientId }: Device,
  askConfirmation: AskConfirmation,
): Promise<void> {
  if (!clientId || findConnectionPids(clientId).length === 0) {
    console.log('Found no open sessions of this phone.');
  } else if (await askConfirmation('End its open sessions? Multiplexer sessions keep running.')) {
    // Listed again because the prompt may have been open for long. A process can still exit first.
    for (const pid of findConnectionPids(clientId)) {
      attempt(() => process.kill(pid));
    }
    console.log('Ended its sessions.');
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
