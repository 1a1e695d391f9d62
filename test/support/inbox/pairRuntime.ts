import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';
import type { AppRuntime } from '../../../src/createAppRuntime';
import {
  openDecision,
  sealDecision,
  sealEvent,
  sealOutcome,
} from '../../../src/protocols/envelope/envelope';
import {
  createPairingSecret,
  derivePairingKeys,
} from '../../../src/protocols/envelope/pairingKeys';
import type { AgentEvent, Answer, Outcome } from '../../../src/protocols/envelope/payloads';
import { getItemKind } from '../../../src/protocols/envelope/payloads';
import type { components, paths } from '../../../src/types/relayApi.generated';
import { buildAgentEvent } from '../../builders/buildAgentEvent';
import { buildHost } from '../../builders/buildHost';
import type { HostHelper } from '../createHostHelper';

/** The computer's side of the relay protocol, one step at a time. */
export function createScriptedComputer(relayUrl: string, pairingSecret: string) {
  const keys = derivePairingKeys(pairingSecret);
  const headers = { Authorization: `Bearer ${keys.helperToken}` };
  const client = createClient<paths>({ baseUrl: relayUrl, headers });

  async function postEvent(
    overrides: Partial<AgentEvent> = {},
    bodyOverrides: Partial<components['schemas']['EventRequest']> = {},
  ) {
    const event = buildAgentEvent(overrides);
    const context = { keys, itemId: randomUUID(), kind: getItemKind(event.content) };
    const { envelope, requestHash } = sealEvent(context, event);
    const params = { path: { id: context.itemId } };
    const body = { kind: context.kind, envelope, ...bodyOverrides };
    const putEvent = () => client.PUT('/helper/events/{id}', { params, body });
    await putEvent();

    return {
      itemId: context.itemId,
      putEvent,
      sealAnswer: (answer: Answer) => sealDecision(context, requestHash, answer),
      async waitForAnswer() {
        const pollParams = { ...params, query: { timeoutSeconds: 50 } };
        const { data } = await client.GET('/helper/events/{id}/decision', { params: pollParams });
        return openDecision(context, requestHash, data!.envelope);
      },
      async postOutcome(outcome: Omit<Outcome, 'resolvedAt'>) {
        const sealedOutcome = sealOutcome(context, {
          ...outcome,
          resolvedAt: new Date().toISOString(),
        });
        await client.PUT('/helper/events/{id}/outcome', {
          params,
          body: { envelope: sealedOutcome },
        });
      },
    };
  }

  return {
    postEvent,
    isAccepted: async () => (await client.GET('/helper/pairing')).response.ok,
    revokePairing: () => client.DELETE('/helper/pairing'),
  };
}

/** Uses only its parameters, so that `app.runInPage` can run it too. Resolves with the `pairingId`. */
export async function addActivePairing(
  { runtime }: { runtime: AppRuntime },
  { secret, ...computer }: { secret: string; hostId: string; computerName: string },
) {
  await runtime.relayService.ensureRegistered();
  const { id } = await runtime.pairingRegistry.addPairing(secret, computer);
  await runtime.pairingRegistry.updatePairing(id, { state: 'active' });
  await runtime.pairingService.refreshPairings();
  return id;
}

/** Saves the host "Studio" and pairs it without SSH: with `helper` if given, and with a script. */
export async function pairRuntime(runtime: AppRuntime, helper?: HostHelper) {
  const { hostRepository, relayService } = runtime;
  const host = buildHost();
  const pairingSecret = createPairingSecret();
  const relayUrl = relayService.requireRelayUrl();
  await hostRepository.saveRecord(host);
  const pairing = { secret: pairingSecret, hostId: host.id, computerName: host.name };
  const pairingId = await addActivePairing({ runtime }, pairing);
  await helper?.callApi({
    method: 'pair',
    device: { pairingSecret, relayUrl, deviceName: 'iPhone' },
  });
  return { host, pairingId, ...createScriptedComputer(relayUrl, pairingSecret) };
}
