import createClient from 'openapi-fetch';
import type { DeviceRegistration } from '../../src/protocols/envelope/helperApi';
import { derivePairingKeys } from '../../src/protocols/envelope/pairingKeys';
import type { components, paths } from '../../src/types/relayApi.generated';
import { getErrorMessage, HelperError } from '../errors';

const REQUEST_TIMEOUT_MS = 10_000;
const POLL_QUERY = { timeoutSeconds: 50 };
const POLL_TIMEOUT_MS = POLL_QUERY.timeoutSeconds * 1_000 + REQUEST_TIMEOUT_MS;

interface RelayResult<Data> {
  data?: Data;
  error?: components['schemas']['Error'];
  response: Response;
}

export class RelayError extends HelperError {
  constructor(
    message: string,
    readonly relayCode?: components['schemas']['ErrorCode'],
  ) {
    super('helperRelayFailed', message);
  }
}

async function sendRequest<Data>(
  startRequest: (signal: AbortSignal) => Promise<RelayResult<Data>>,
  timeoutMs = REQUEST_TIMEOUT_MS,
  callerSignal?: AbortSignal,
): Promise<Data | undefined> {
  callerSignal?.throwIfAborted();
  // Node 20 garbage-collects an AbortSignal.timeout that only AbortSignal.any refers to.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  callerSignal?.addEventListener('abort', abortRequest);
  const { data, error, response } = await startRequest(controller.signal)
    .catch((failure: unknown) => {
      const cause = failure instanceof Error ? (failure.cause ?? failure) : failure;
      throw new RelayError(`relay is unreachable: ${getErrorMessage(cause)}`);
    })
    .finally(() => {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abortRequest);
    });
  if (!response.ok) {
    throw new RelayError(
      `relay responded with ${response.status} ${error?.code ?? ''}`,
      error?.code,
    );
  }
  return data;
}

/** One long poll. Resolves with undefined if no phone has claimed the QR code yet. */
export async function pollClaim(relayUrl: string, claimId: string): Promise<string | undefined> {
  const client = createClient<paths>({ baseUrl: relayUrl });
  const params = { path: { claimId }, query: POLL_QUERY };
  const claim = await sendRequest(
    (signal) => client.GET('/claims/{claimId}', { params, signal }),
    POLL_TIMEOUT_MS,
  );
  return claim?.payload;
}

export type RelayClient = ReturnType<typeof createRelayClient>;

export function createRelayClient({ relayUrl, pairingSecret }: DeviceRegistration) {
  const client = createClient<paths>({
    baseUrl: relayUrl,
    headers: { Authorization: `Bearer ${derivePairingKeys(pairingSecret).helperToken}` },
  });

  return {
    probePairing: () => sendRequest((signal) => client.GET('/helper/pairing', { signal })),

    deletePairing: () => sendRequest((signal) => client.DELETE('/helper/pairing', { signal })),

    putEvent(id: string, body: components['schemas']['EventRequest']) {
      const params = { path: { id } };
      return sendRequest((signal) => client.PUT('/helper/events/{id}', { params, body, signal }));
    },

    putOutcome(id: string, envelope: string) {
      const params = { path: { id } };
      return sendRequest((signal) =>
        client.PUT('/helper/events/{id}/outcome', { params, body: { envelope }, signal }),
      );
    },

    /** One long poll. Resolves with undefined if the phone has not decided yet. */
    async pollDecision(id: string, callerSignal: AbortSignal): Promise<string | undefined> {
      const params = { path: { id }, query: POLL_QUERY };
      const decision = await sendRequest(
        (signal) => client.GET('/helper/events/{id}/decision', { params, signal }),
        POLL_TIMEOUT_MS,
        callerSignal,
      );
      return decision?.envelope;
    },
  };
}
