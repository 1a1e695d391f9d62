import type { Logger } from 'pino';
import type { Schemas } from '../api.types';
import type { Database } from '../database/database';
import type { InboxItem } from '../database/models/inboxItem';
import type { Pairing } from '../database/models/pairing';
import type { PushGateway } from './pushGateway';

type PushType = Schemas['PushData']['type'];

interface PushDependencies {
  database: Database;
  gateway: PushGateway | null;
  logger: Logger;
}

export type PushService = ReturnType<typeof createPushService>;

function buildPushData(type: PushType, item: InboxItem): Schemas['PushData'] {
  const data = { type, pairingId: item.pairingId, itemId: item.id, kind: item.kind };
  return type === 'event' && item.eventEnvelope ? { ...data, envelope: item.eventEnvelope } : data;
}

export function createPushService({ database, gateway, logger }: PushDependencies) {
  const pendingPushes = new Set<Promise<void>>();

  async function storeRegistration(deviceId: string, registration: Schemas['PushRegistration']) {
    await database.PushRegistration.upsert({ ...registration, deviceId });
  }

  async function deleteRegistration(deviceId: string): Promise<void> {
    await database.PushRegistration.destroy({ where: { deviceId } });
  }

  async function sendPush(type: PushType, pairing: Pairing, item: InboxItem): Promise<void> {
    if (!gateway) {
      return;
    }
    const { deviceId, computerName } = pairing;
    const registration = await database.PushRegistration.findByPk(deviceId);
    if (!registration || registration.mutedKinds.includes(item.kind)) {
      return;
    }
    const result = await gateway.sendPush({
      registration,
      computerName,
      expiresAt: item.expiresAt,
      data: buildPushData(type, item),
    });
    if (result === 'invalidToken') {
      // Matching the token preserves a replacement that the phone stored during the request.
      await database.PushRegistration.destroy({ where: { deviceId, token: registration.token } });
    }
  }

  /** Sends in the background: a slow or failing gateway must not delay the host helper. */
  function enqueuePush(type: PushType, pairing: Pairing, item: InboxItem): void {
    const pendingPush = sendPush(type, pairing, item)
      .catch((error: unknown) => logger.warn({ err: error }, 'push failed'))
      .finally(() => pendingPushes.delete(pendingPush));
    pendingPushes.add(pendingPush);
  }

  async function flushPushes(): Promise<void> {
    await Promise.all(pendingPushes);
  }

  return {
    hasGateway: gateway !== null,
    storeRegistration,
    deleteRegistration,
    enqueuePush,
    flushPushes,
  };
}
