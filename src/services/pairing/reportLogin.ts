import { isEqual, noop } from 'es-toolkit';
import type { DeviceLogin } from '../../protocols/envelope/helperApi';
import { helperStatusSchema } from '../../protocols/envelope/helperApi';
import type { Host } from '../../types/host.types';
import type { CredentialService } from '../credential.service';
import { callHelper } from './helperClient';
import type { PairingDependencies } from './pairingService.types';

export function getDeviceLogin(credentialService: CredentialService, host: Host): DeviceLogin {
  const sshKey = credentialService.listCredentials().find(({ id }) => id === host.keyId);
  return { clientId: host.id, ...(sshKey && { sshPublicKey: sshKey.publicKey }) };
}

/**
 * Tells the host helper which key and sessions `revoke-device` should offer to remove, after a
 * pairing by QR code or a change of key. A failure is retried on the host's next connection.
 */
export function reportLogin(
  { connectionService, credentialService, hostRepository, pairingRegistry }: PairingDependencies,
  hostId: string,
): void {
  const host = hostRepository.findById(hostId);
  if (!host) {
    return;
  }
  const login = getDeviceLogin(credentialService, host);
  const outdatedPairings = pairingRegistry
    .listPairings()
    .filter((pairing) => pairing.hostId === hostId && pairing.state === 'active')
    .filter(({ reportedLogin }) => !isEqual(reportedLogin, login));

  for (const { id: pairingId } of outdatedPairings) {
    const { runCommand } = connectionService.getRemoteHost(hostId, { canPrompt: false });
    callHelper(runCommand, { method: 'recordLogin', pairingId, login }, helperStatusSchema)
      .then(({ version }) =>
        pairingRegistry.updatePairing(pairingId, { reportedLogin: login, helperVersion: version }),
      )
      .catch(noop);
  }
}
