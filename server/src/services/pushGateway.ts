import { retry } from 'es-toolkit';
import { z } from 'zod';
import type { Schemas } from '../api.types';
import { SECOND_MS } from '../utils/time';

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const RETRY_OPTIONS = { retries: 2, delay: 250 };
const IOS_PLATFORM_ID = 1;
const MAX_APNS_PAYLOAD_BYTES = 4_096;
/** `BadDeviceToken` is absent on purpose: a misconfigured gateway also causes it. */
const INVALID_TOKEN_REASONS = ['Unregistered', 'ExpiredToken'];

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })),
});

interface PushGatewayOptions {
  url: string;
  bearerToken?: string;
  apnsTopic?: string;
}

interface PushMessage {
  registration: Schemas['PushRegistration'];
  computerName: string;
  expiresAt: Date;
  data: Schemas['PushData'];
}

export type PushGateway = ReturnType<typeof createPushGateway>;

/** An alert has no category: the phone adds Approve and Deny only after decrypting the request. */
function getPresentationFields({ registration, computerName, data }: PushMessage) {
  if (data.type === 'resolved') {
    return { push_type: 'background', priority: 'normal', content_available: true };
  }
  return {
    push_type: 'alert',
    priority: 'high',
    alert: { title: computerName, body: registration.fallbackBody },
    sound: 'default',
    mutable_content: true,
    'thread-id': data.pairingId,
    collapse_id: data.itemId,
    interruption_level: data.kind === 'done' ? 'active' : 'time-sensitive',
  };
}

/** A client of gorush's `POST /api/push`, which forwards to APNs. */
export function createPushGateway({ url, bearerToken, apnsTopic }: PushGatewayOptions) {
  const endpointUrl = `${url.replace(/\/$/, '')}/api/push`;

  function buildNotification(message: PushMessage) {
    const notification = {
      platform: IOS_PLATFORM_ID,
      tokens: [message.registration.token],
      topic: apnsTopic,
      [message.registration.environment]: true,
      expiration: Math.floor(message.expiresAt.getTime() / SECOND_MS),
      ...getPresentationFields(message),
      data: { body: message.data },
    };
    // The APNs payload holds a subset of these fields, so their size is an upper bound.
    if (Buffer.byteLength(JSON.stringify(notification)) <= MAX_APNS_PAYLOAD_BYTES) {
      return notification;
    }
    return { ...notification, data: { body: { ...message.data, envelope: undefined } } };
  }

  async function postNotification(message: PushMessage) {
    const response = await fetch(endpointUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify({ notifications: [buildNotification(message)] }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`push gateway responded with status ${response.status}`);
    }
    return responseSchema.parse(await response.json());
  }

  async function sendPush(message: PushMessage): Promise<'accepted' | 'invalidToken'> {
    const { counts, logs } = await retry(() => postNotification(message), RETRY_OPTIONS);
    const failureReason = logs[0]?.error;
    if (failureReason && INVALID_TOKEN_REASONS.includes(failureReason)) {
      return 'invalidToken';
    }
    if (failureReason) {
      throw new Error(`push gateway reported ${failureReason}`);
    }
    if (counts === 0) {
      throw new Error('push gateway dropped the notification; check its ios.enabled setting');
    }
    return 'accepted';
  }

  return { sendPush };
}
