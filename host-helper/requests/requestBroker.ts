import { randomUUID } from 'node:crypto';
import type { AgentEvent, Outcome } from '../../src/protocols/envelope/payloads';
import { getAnsweredStatus, getItemKind } from '../../src/protocols/envelope/payloads';
import type { Device } from '../devices/deviceStore';
import { listDevices } from '../devices/deviceStore';
import { logError } from '../errors';
import type { RelayClient } from '../relay/relayClient';
import type { RunWithRetry } from '../relay/relayRetrier';
import { buildEvent } from './buildEvent';
import type { Delivery } from './delivery';
import { createDelivery, getRemainingMs, putOutcome } from './delivery';
import { listJournalEntries, removeJournalEntry, writeJournalEntry } from './journal';
import type { AgentRequest } from './request.types';

/** How long an outcome or a `done` item is retried. A pending request is retried until it ends. */
const REPORT_TIMEOUT_MS = 30 * 60_000;

interface OpenRequest extends AgentRequest {
  itemId: string;
  controller: AbortController;
}

export type RequestBroker = ReturnType<typeof createRequestBroker>;

function recordOutcome(request: OpenRequest, status: Outcome['status'], device?: Device): Outcome {
  const decidedBy = device && { pairingId: device.pairingId, deviceName: device.deviceName };
  const outcome = { status, decidedBy, resolvedAt: new Date().toISOString() };
  writeJournalEntry({ itemId: request.itemId, kind: getItemKind(request.content), outcome });
  return outcome;
}

/** Sends each request to every paired phone, and passes the first valid answer to the agent. */
export function createRequestBroker(runWithRetry: RunWithRetry) {
  const openRequests = new Set<OpenRequest>();

  function sendReport(device: Device, operation: (relay: RelayClient) => Promise<unknown>) {
    return runWithRetry(device, AbortSignal.timeout(REPORT_TIMEOUT_MS), operation).catch(logError);
  }

  /** Resolves with undefined if the request is withdrawn or expires, or no phone is paired. */
  async function waitForFirstAnswer(
    { controller }: OpenRequest,
    event: AgentEvent,
    deliveries: Delivery[],
  ) {
    const { signal } = controller;
    const expiryTimer = setTimeout(() => controller.abort('expired'), getRemainingMs(event));
    const decisions = deliveries.map(async ({ device, waitForAnswer }) => ({
      device,
      answer: await runWithRetry(device, signal, (relay) => waitForAnswer(relay, signal)),
    }));
    const firstDecision = await Promise.any(decisions).catch(() => undefined);
    const wasWithdrawn = signal.aborted;
    clearTimeout(expiryTimer);
    controller.abort();
    return wasWithdrawn ? undefined : firstDecision;
  }

  async function resolveRequest(
    request: OpenRequest,
    event: AgentEvent,
    deliveries: Delivery[],
  ): Promise<Outcome> {
    recordOutcome(request, 'expired');
    const decision = await waitForFirstAnswer(request, event, deliveries);
    const isExpired = request.controller.signal.reason === 'expired';
    // This records the request as consumed before the agent is answered.
    const unansweredOutcome = recordOutcome(request, isExpired ? 'expired' : 'resolvedExternally');
    if (!decision || !(await request.responder?.applyAnswer(decision.answer))) {
      return unansweredOutcome;
    }
    const status = getAnsweredStatus(getItemKind(event.content), decision.answer);
    return recordOutcome(request, status, decision.device);
  }

  async function deliverRequest(request: OpenRequest): Promise<void> {
    const event = buildEvent(request, await request.pane);
    const deliveries = listDevices().map((device) => createDelivery(device, request.itemId, event));
    if (getItemKind(event.content) === 'done') {
      await Promise.all(deliveries.map(({ device, postEvent }) => sendReport(device, postEvent)));
      return;
    }
    const outcome = await resolveRequest(request, event, deliveries);
    request.responder?.close?.();
    await Promise.all(
      deliveries.map(({ device, postOutcome }) =>
        sendReport(device, (relay) => postOutcome(relay, outcome)),
      ),
    );
    removeJournalEntry(request.itemId);
  }

  return {
    /** Resolves once the request has ended and the phones have its outcome. */
    async sendRequest(agentRequest: AgentRequest): Promise<void> {
      const request = { ...agentRequest, itemId: randomUUID(), controller: new AbortController() };
      request.signal?.addEventListener('abort', () => request.controller.abort());
      openRequests.add(request);
      try {
        await deliverRequest(request);
      } finally {
        openRequests.delete(request);
      }
    },

    withdrawRequests(keyPrefix: string[]): void {
      for (const { key, controller } of openRequests) {
        if (keyPrefix.every((segment, index) => key[index] === segment)) {
          controller.abort();
        }
      }
    },

    /** Clears from the phones the requests that were open when the previous daemon ended. */
    async reportInterruptedRequests(): Promise<void> {
      for (const entry of listJournalEntries()) {
        await Promise.all(
          listDevices().map((device) =>
            sendReport(device, (relay) => putOutcome(relay, device, entry)),
          ),
        );
        removeJournalEntry(entry.itemId);
      }
    },

    hasOpenRequests: () => openRequests.size > 0,
  };
}
