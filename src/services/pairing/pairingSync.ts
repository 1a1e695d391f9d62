import type { i18n as I18n } from 'i18next';
import type { Pairing } from '../../types/pairing.types';
import type { RelayService } from '../relay/relay.service';
import type { StoredDevice } from '../relay/relaySchemas';
import type { RetryLoopDependencies } from '../retryLoop';
import { createRetryLoop } from '../retryLoop';
import type { PairedComputer, PairingRegistry } from './pairingRegistry';

/** A pairing that is still `pending` after this time was interrupted, and is removed. */
const MAX_PENDING_DURATION_MS = 15 * 60_000;

interface PairingSyncDependencies extends RetryLoopDependencies {
  i18n: I18n;
  relayService: RelayService;
  pairingRegistry: PairingRegistry;
}

export type PairingSync = ReturnType<typeof createPairingSync>;

/** Keeps the relay's list of this phone's pairings equal to the registry's. */
export function createPairingSync(dependencies: PairingSyncDependencies) {
  const { i18n, relayService, pairingRegistry } = dependencies;

  function getNameForRelay({ computerName, hasHostnameInName }: Pairing): string {
    return hasHostnameInName ? i18n.t('pairing:unnamedComputer') : computerName;
  }

  async function putPairing(pairing: Pairing): Promise<void> {
    const pairingId = pairing.id;
    const computerName = getNameForRelay(pairing);
    const body = { helperToken: pairingRegistry.requireKeys(pairingId).helperToken, computerName };
    let relayDeviceId: string | undefined;
    await relayService.sendDeviceRequest((api, id) => {
      relayDeviceId = id;
      const params = { path: { id, pairingId } };
      return api.PUT('/devices/{id}/pairings/{pairingId}', { params, body });
    });
    await pairingRegistry.updatePairing(pairingId, { relayDeviceId });
  }

  async function deleteUnknownPairings(device: StoredDevice): Promise<void> {
    for (const { id: pairingId } of device.pairings) {
      if (!pairingRegistry.findPairing(pairingId)) {
        await relayService.sendDeviceRequest((api, id) =>
          api.DELETE('/devices/{id}/pairings/{pairingId}', { params: { path: { id, pairingId } } }),
        );
      }
    }
  }

  async function syncPairing(pairing: Pairing, device: StoredDevice): Promise<void> {
    const storedPairing = device.pairings.find(({ id }) => id === pairing.id);
    // If the relay accepted it under another device, the relay has lost it instead.
    const wasRemovedByComputer = !storedPairing && pairing.relayDeviceId === device.id;

    if (pairing.state === 'pending') {
      const hasTimedOut = Date.now() - Date.parse(pairing.pairedAt) > MAX_PENDING_DURATION_MS;
      if (storedPairing?.confirmedAt) {
        await pairingRegistry.updatePairing(pairing.id, { state: 'active' });
      } else if (wasRemovedByComputer || hasTimedOut) {
        await pairingRegistry.removePairing(pairing.id);
      }
    } else if (wasRemovedByComputer) {
      await pairingRegistry.updatePairing(pairing.id, { state: 'revoked' });
    } else if (storedPairing?.computerName !== getNameForRelay(pairing)) {
      await putPairing(pairing);
    }
  }

  const syncLoop = createRetryLoop(dependencies, async (signal) => {
    const pairings = pairingRegistry.listPairings();
    const device = await relayService.fetchStoredDevice(signal);
    if (!device) {
      return 'done';
    }
    // A pairing that was added during the request is missing from `device`, but is not revoked.
    if (pairings !== pairingRegistry.listPairings()) {
      return 'continue';
    }
    for (const pairing of pairings) {
      if (pairing.state === 'pending' || pairing.state === 'active') {
        await syncPairing(pairing, device);
      }
    }
    await deleteUnknownPairings(device);
    return 'done';
  });

  /** Takes effect on this phone at once. The relay follows when it can be reached. */
  async function removePairing(pairingId: string): Promise<void> {
    await pairingRegistry.removePairing(pairingId);
    syncLoop.startAttempts();
  }

  /** Stores a `pending` pairing here and on the relay, and removes it if `shareSecret` fails. */
  async function createPairing<Result>(
    pairingSecret: string,
    computer: PairedComputer,
    shareSecret: (pairingId: string) => Promise<Result>,
  ): Promise<Result> {
    await relayService.ensureRegistered();
    const pairing = await pairingRegistry.addPairing(pairingSecret, computer);
    try {
      await putPairing(pairing);
      return await shareSecret(pairing.id);
    } catch (error) {
      await removePairing(pairing.id);
      throw error;
    }
  }

  return { syncLoop, createPairing, putPairing, removePairing };
}
