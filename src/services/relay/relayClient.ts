import type { Client } from 'openapi-fetch';
import createClient from 'openapi-fetch';
import type { z } from 'zod';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { components, paths } from '../../types/relayApi.generated';
import { AppError, hasErrorCode, toAppError } from '../../utils/appError';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { requireOnline } from '../requireOnline';
import { errorBodySchema } from './relaySchemas';

export const RELAY_TIMEOUT_MS = 10_000;

export type RelayApi = Client<paths>;
export type RelayAdapters = Pick<PlatformAdapters, 'fetch' | 'network'>;

export interface RelayResponse {
  data?: unknown;
  error?: unknown;
  response: Response;
}

export interface RelayRequestOptions {
  signal?: AbortSignal;
  /** Defaults to RELAY_TIMEOUT_MS. */
  timeoutMs?: number;
}

interface RelayTarget extends RelayRequestOptions {
  relayUrl: string;
  deviceToken?: string;
}

class RelayRefusal extends AppError {
  /** Absent if the response did not come from the relay itself, such as a proxy's error page. */
  readonly relayCode: string | undefined;

  constructor({ response, error }: RelayResponse) {
    const relayCode = errorBodySchema.safeParse(error).data?.code;
    const code = relayCode === 'database_full' ? 'relayFull' : 'relayRefused';
    super(code, `status ${response.status}, code ${relayCode ?? 'absent'}`);
    this.relayCode = relayCode;
  }
}

export function hasRelayCode(error: unknown, code: components['schemas']['ErrorCode']): boolean {
  return error instanceof RelayRefusal && error.relayCode === code;
}

/** Whether `error` is a failed exchange with the relay, as opposed to a fault on this phone. */
export function isRelayFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'noNetwork',
    'relayUnreachable',
    'relayTimeout',
    'relayFull',
    'relayRefused',
    'relayResponseInvalid',
    'relayNotRegistered',
  );
}

export function parseRelayData<Data>(schema: z.ZodType<Data>, data: unknown): Data {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError('relayResponseInvalid', result.error.message);
  }
  return result.data;
}

/** A captive portal, or a wrong address, answers 200 with a web page. */
function requireJsonBody({ status, headers }: Response): void {
  const contentType = headers.get('Content-Type') ?? 'absent';
  if (status === 200 && !contentType.startsWith('application/json')) {
    throw new AppError('relayResponseInvalid', `contentType ${contentType} is not JSON`);
  }
}

/** Makes one request, and resolves with the unvalidated body of a 2xx response. */
export async function sendRelayRequest(
  { fetch, network }: RelayAdapters,
  { relayUrl, deviceToken, signal, timeoutMs = RELAY_TIMEOUT_MS }: RelayTarget,
  callApi: (api: RelayApi) => Promise<RelayResponse>,
): Promise<unknown> {
  requireOnline(network);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    baseUrl: relayUrl,
    fetch,
    signal: controller.signal,
    headers: deviceToken === undefined ? {} : { Authorization: `Bearer ${deviceToken}` },
  });
  api.use({ onResponse: ({ response }) => requireJsonBody(response) });
  try {
    const result = await rejectOnAbort(rejectOnAbort(callApi(api), controller.signal), signal);
    if (!result.response.ok) {
      throw new RelayRefusal(result);
    }
    return result.data;
  } catch (error) {
    if (controller.signal.aborted) {
      throw new AppError('relayTimeout', `no response within timeoutMs ${timeoutMs}`);
    }
    controller.abort();
    throw toAppError(error, 'relayUnreachable');
  } finally {
    clearTimeout(timer);
  }
}
