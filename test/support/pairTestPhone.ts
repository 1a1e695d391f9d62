import createClient from 'openapi-fetch';
import type { EnvelopeContext } from '../../src/protocols/envelope/envelope';
import { openEvent, openOutcome, sealDecision } from '../../src/protocols/envelope/envelope';
import type { DeviceRegistration } from '../../src/protocols/envelope/helperApi';
import { createPairingSecret, derivePairingKeys } from '../../src/protocols/envelope/pairingKeys';
import type { Answer, ItemKind } from '../../src/protocols/envelope/payloads';
import type { components, paths } from '../../src/types/relayApi.generated';
import type { HostHelper } from './createHostHelper';

const WAIT_TIMEOUT_MS = 100_000;

type RelayItem = components['schemas']['InboxItem'];
type ReceivedItem = EnvelopeContext & ReturnType<typeof openEvent>;
export type TestPhone = ReturnType<typeof createTestPhone>;

/** The phone's side of the relay protocol, without the app. */
export function createTestPhone(relayUrl: string, pairingSecret = createPairingSecret()) {
  const keys = derivePairingKeys(pairingSecret);
  const client = createClient<paths>({ baseUrl: relayUrl });
  const receivedIds = new Set<string>();
  const itemsById = new Map<string, RelayItem>();
  let cursor = 0;
  let id = '';
  let headers = {};

  async function waitForItem(isExpected: (item: RelayItem) => boolean): Promise<RelayItem> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const expectedItem = [...itemsById.values()].find(isExpected);
      if (expectedItem) {
        return expectedItem;
      }
      const params = { query: { since: cursor, timeoutSeconds: 50 } };
      const { data } = await client.GET('/inbox', { headers, params, signal });
      data!.items.forEach((item) => itemsById.set(item.id, item));
      cursor = data!.cursor;
    }
  }

  function postDecision(itemId: string, envelope: string) {
    const params = { path: { id: itemId } };
    return client.POST('/inbox/{id}/decision', { headers, params, body: { envelope } });
  }

  return {
    pairingSecret,
    pairingId: keys.pairingId,
    postDecision,

    /** Registers a new device and puts the pairing, as the app does after `device_not_found`. */
    async registerDevice(): Promise<void> {
      const { data } = await client.POST('/devices');
      id = data!.relayDeviceId;
      cursor = 0;
      headers = { Authorization: `Bearer ${data!.deviceToken}` };
      await client.PUT('/devices/{id}/pairings/{pairingId}', {
        headers,
        params: { path: { id, pairingId: keys.pairingId } },
        body: { helperToken: keys.helperToken, computerName: 'Studio' },
      });
    },

    putClaim: (claimId: string, payload: string) =>
      client.PUT('/claims/{claimId}', {
        headers,
        params: { path: { claimId } },
        body: { payload },
      }),

    deleteDevice: () => client.DELETE('/devices/{id}', { headers, params: { path: { id } } }),

    async getStoredDevice() {
      return (await client.GET('/devices/{id}', { headers, params: { path: { id } } })).data!;
    },

    /** Resolves with the next item, of `expectedKind` if given, that no earlier call returned. */
    async receiveItem(expectedKind?: ItemKind): Promise<ReceivedItem> {
      const item = await waitForItem(
        (candidate) =>
          !receivedIds.has(candidate.id) && (expectedKind ?? candidate.kind) === candidate.kind,
      );
      receivedIds.add(item.id);
      const context = { keys, itemId: item.id, kind: item.kind };
      return { ...context, ...openEvent(context, item.eventEnvelope!) };
    },

    answerItem: (item: ReceivedItem, answer: Answer) =>
      postDecision(item.itemId, sealDecision(item, item.requestHash, answer)),

    async waitForOutcome(item: ReceivedItem) {
      const { outcomeEnvelope } = await waitForItem(
        (candidate) => candidate.id === item.itemId && candidate.status === 'resolved',
      );
      return openOutcome(item, outcomeEnvelope!);
    },
  };
}

export async function pairTestPhone(
  helper: HostHelper,
  relayUrl: string,
  overrides: Partial<DeviceRegistration> = {},
): Promise<TestPhone> {
  const phone = createTestPhone(relayUrl);
  const device = {
    pairingSecret: phone.pairingSecret,
    relayUrl,
    deviceName: 'Phone',
    ...overrides,
  };
  await Promise.all([phone.registerDevice(), helper.callApi({ method: 'pair', device })]);
  return phone;
}
