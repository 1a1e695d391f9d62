import { isEqual } from 'es-toolkit';
import type { Host } from '../../types/host.types';
import type { PairedComputer } from './pairingRegistry';
import type { PairingDependencies } from './pairingService.types';

const MAX_COMPUTER_NAME_LENGTH = 100;

/** The relay accepts a name of limited length, without control characters. */
export function toPairedComputer(host: Host): PairedComputer {
  const characters = Array.from(host.name.replace(/\p{Cc}/gu, ' '));
  return {
    hostId: host.id,
    computerName: characters.slice(0, MAX_COMPUTER_NAME_LENGTH).join(''),
    hasHostnameInName: host.name.includes(host.hostname),
  };
}

/** Renames the pairing of a renamed host. That of a deleted host keeps working without one. */
export async function applyHostChanges({
  hostRepository,
  pairingRegistry,
  pairingSync,
}: PairingDependencies): Promise<void> {
  for (const { id, hostId, computerName, hasHostnameInName } of pairingRegistry.listPairings()) {
    const host = hostId === undefined ? undefined : hostRepository.findById(hostId);
    if (hostId !== undefined && !host) {
      await pairingRegistry.updatePairing(id, { hostId: undefined });
    } else if (
      host &&
      !isEqual(toPairedComputer(host), { hostId, computerName, hasHostnameInName })
    ) {
      await pairingRegistry.updatePairing(id, toPairedComputer(host));
      pairingSync.syncLoop.startAttempts();
    }
  }
}
