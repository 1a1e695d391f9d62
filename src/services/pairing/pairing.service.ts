import { difference } from 'es-toolkit';
import { hostHelperVersion } from '../../generated/hostHelperBundle';
import type { HelperRequest, HelperStatus } from '../../protocols/envelope/helperApi';
import { helperStatusSchema, sentTestSchema } from '../../protocols/envelope/helperApi';
import type { Agent } from '../../protocols/envelope/payloads';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { Pairing } from '../../types/pairing.types';
import { AppError } from '../../utils/appError';
import { callHelper, installHelper } from './helperClient';
import { pairByQrCode } from './pairByQrCode';
import { toPairedComputer } from './pairedHosts';
import type { PairingDependencies, PairingService } from './pairingService.types';
import { pairOverSsh } from './pairOverSsh';
import { reportLogin } from './reportLogin';

export function isHelperOutdated({ helperVersion }: Pairing): boolean {
  return helperVersion !== undefined && helperVersion !== hostHelperVersion;
}

export function listHookedAgents({ agents }: HelperStatus): Agent[] {
  return agents.filter(({ hookState }) => hookState === 'installed').map(({ agent }) => agent);
}

export function createPairingService(dependencies: PairingDependencies): PairingService {
  const { connectionService, inboxService, pairingRegistry, pairingSync } = dependencies;

  function getRunCommand(pairingId: string): RunCommand {
    const hostId = pairingRegistry.findPairing(pairingId)?.hostId;
    if (hostId === undefined) {
      throw new AppError('pairingHasNoHost', `pairing ${pairingId} has no hostId`);
    }
    return connectionService.getRemoteHost(hostId).runCommand;
  }

  function sendHelperRequest(pairingId: string, request: HelperRequest): Promise<HelperStatus> {
    return callHelper(getRunCommand(pairingId), request, helperStatusSchema);
  }

  return {
    pairOverSsh: (hostId, options) => pairOverSsh(dependencies, hostId, options),
    pairByQrCode: (offer, options) => pairByQrCode(dependencies, offer, options),
    refreshPairings: pairingSync.syncLoop.runNow,

    async assignHost(pairingId, host) {
      for (const { id, hostId, state } of pairingRegistry.listPairings()) {
        if (hostId === host.id && state !== 'active') {
          await pairingRegistry.removePairing(id);
        }
      }
      await pairingRegistry.updatePairing(pairingId, toPairedComputer(host));
      pairingSync.syncLoop.startAttempts();
      reportLogin(dependencies, host.id);
    },

    async setHookedAgents(pairingId, agents) {
      const status = await sendHelperRequest(pairingId, { method: 'installHooks', agents });
      const deselectedAgents = difference(listHookedAgents(status), agents);
      return deselectedAgents.length === 0
        ? status
        : sendHelperRequest(pairingId, { method: 'removeHooks', agents: deselectedAgents });
    },

    async sendTest(pairingId) {
      const request: HelperRequest = { method: 'sendTest', pairingId };
      const { itemId } = await callHelper(getRunCommand(pairingId), request, sentTestSchema);
      await inboxService.refreshInbox();
      if (!inboxService.readItem(itemId)) {
        throw new AppError('testNotReceived', `item ${itemId} is not in the inbox`);
      }
    },

    async updateHelper(pairingId) {
      await installHelper(getRunCommand(pairingId));
      const agents = listHookedAgents(await sendHelperRequest(pairingId, { method: 'getStatus' }));
      const { version } = await sendHelperRequest(pairingId, { method: 'installHooks', agents });
      await pairingRegistry.updatePairing(pairingId, { helperVersion: version });
    },

    async unpairComputer(pairingId) {
      const hostId = pairingRegistry.findPairing(pairingId)?.hostId;
      await pairingSync.removePairing(pairingId);
      if (hostId === undefined) {
        return { wasComputerReached: false };
      }
      const { runCommand } = connectionService.getRemoteHost(hostId);
      return callHelper(runCommand, { method: 'unpair', pairingId }, helperStatusSchema).then(
        () => ({ wasComputerReached: true }),
        () => ({ wasComputerReached: false }),
      );
    },
  };
}
