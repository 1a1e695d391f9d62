import { helperStatusSchema } from '../../protocols/envelope/helperApi';
import { createPairingSecret } from '../../protocols/envelope/pairingKeys';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { Host } from '../../types/host.types';
import { AppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { callHelper, installHelper } from './helperClient';
import { toPairedComputer } from './pairedHosts';
import type {
  PairingDependencies,
  SshPairingOptions,
  SshPairingResult,
} from './pairingService.types';
import { getDeviceLogin } from './reportLogin';

async function shareKey(
  { adapters, credentialService, relayService, pairingRegistry, pairingSync }: PairingDependencies,
  host: Host,
  runCommand: RunCommand,
): Promise<SshPairingResult> {
  const activePairing = pairingRegistry
    .listPairings()
    .find(({ hostId, state }) => hostId === host.id && state === 'active');
  const savedSecret = activePairing && (await pairingRegistry.readSecret(activePairing.id));
  const pairingSecret = savedSecret ?? createPairingSecret();

  async function sendSecret(pairingId: string): Promise<SshPairingResult> {
    const login = getDeviceLogin(credentialService, host);
    const device = {
      pairingSecret,
      relayUrl: relayService.requireRelayUrl(),
      deviceName: adapters.device.modelName,
      ...login,
    };
    const status = await callHelper(runCommand, { method: 'pair', device }, helperStatusSchema);
    await pairingRegistry.updatePairing(pairingId, {
      state: 'active',
      helperVersion: status.version,
      reportedLogin: login,
    });
    return { pairingId, status };
  }

  if (activePairing && savedSecret) {
    await pairingSync.putPairing(activePairing);
    return sendSecret(activePairing.id);
  }
  return pairingSync.createPairing(pairingSecret, toPairedComputer(host), sendSecret);
}

export async function pairOverSsh(
  dependencies: PairingDependencies,
  hostId: string,
  { onStepStart, signal }: SshPairingOptions = {},
): Promise<SshPairingResult> {
  const { connectionService, hostRepository, pairingRegistry, pairingSync } = dependencies;
  const host = hostRepository.findById(hostId);
  if (!host) {
    throw new AppError('pairingHasNoHost', `host ${hostId} does not exist`);
  }

  onStepStart?.('connect');
  const { runCommand } = await connectionService.getConnection(hostId, { signal });
  onStepStart?.('copyHelper');
  await rejectOnAbort(installHelper(runCommand), signal);
  onStepStart?.('shareKey');
  const result = await shareKey(dependencies, host, runCommand);

  // Removed last, because the host helper removes its hooks when no phone is left.
  for (const { id: pairingId, ...pairing } of pairingRegistry.listPairings()) {
    if (pairing.hostId === hostId && pairingId !== result.pairingId) {
      await callHelper(runCommand, { method: 'unpair', pairingId }, helperStatusSchema);
      await pairingSync.removePairing(pairingId);
    }
  }
  return result;
}
