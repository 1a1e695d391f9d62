import { delay } from 'es-toolkit';
import type { PairingOffer } from '../../protocols/envelope/qrPairing';
import { createPairingClaim } from '../../protocols/envelope/qrPairing';
import { AppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import type { RelayService } from '../relay/relay.service';
import { hasRelayCode } from '../relay/relayClient';
import { parseRelayUrl } from '../relay/relayUrl';
import type { PairingDependencies, QrPairingOptions } from './pairingService.types';

const CONFIRMATION_POLL_INTERVAL_MS = 1_000;

/** A scanned code never changes the relay, because that would end every other pairing. */
function requireSameRelay(offer: PairingOffer, relayUrl: string): void {
  if (parseRelayUrl(offer.relayUrl) !== relayUrl) {
    const message = `offer.relayUrl ${offer.relayUrl} differs from relayUrl ${relayUrl}`;
    throw new AppError('pairingRelayMismatch', message, { parameters: { relayUrl } });
  }
}

async function putClaim(relayService: RelayService, claimId: string, payload: string) {
  try {
    await relayService.sendDeviceRequest((api) =>
      api.PUT('/claims/{claimId}', { params: { path: { claimId } }, body: { payload } }),
    );
  } catch (error) {
    throw hasRelayCode(error, 'claim_conflict')
      ? new AppError('pairingCodeUsed', 'the offer has another claim')
      : error;
  }
}

async function waitForConfirmation(
  { pairingRegistry, pairingSync }: PairingDependencies,
  pairingId: string,
  signal?: AbortSignal,
): Promise<void> {
  while (pairingRegistry.findPairing(pairingId)?.state === 'pending') {
    await rejectOnAbort(delay(CONFIRMATION_POLL_INTERVAL_MS), signal);
    await pairingSync.syncLoop.runNow();
  }
  if (pairingRegistry.findPairing(pairingId)?.state !== 'active') {
    throw new AppError('pairingDeclined', `the computer did not confirm pairing ${pairingId}`);
  }
}

export async function pairByQrCode(
  dependencies: PairingDependencies,
  offer: PairingOffer,
  { onConfirmationCode, signal }: QrPairingOptions,
): Promise<string> {
  const { adapters, i18n, relayService, pairingSync } = dependencies;
  requireSameRelay(offer, relayService.requireRelayUrl());
  const claim = createPairingClaim(offer, adapters.device.modelName);
  // The relay stores this name, so it must not be the offer's hostname.
  const computer = { computerName: i18n.t('pairing:unnamedComputer') };

  return pairingSync.createPairing(claim.pairingSecret, computer, async (pairingId) => {
    await putClaim(relayService, claim.claimId, claim.payload);
    onConfirmationCode(claim.confirmationCode);
    await waitForConfirmation(dependencies, pairingId, signal);
    return pairingId;
  });
}
