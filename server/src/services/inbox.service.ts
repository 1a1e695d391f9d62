import { Op } from 'sequelize';
import type { Schemas } from '../api.types';
import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { ignoreDuplicateKey } from '../database/ignoreDuplicateKey';
import { ERASED_ENVELOPES, getItemStatus, type InboxItem } from '../database/models/inboxItem';
import type { Pairing } from '../database/models/pairing';
import { DAY_MS, getDateFromNow, SECOND_MS } from '../utils/time';
import type { CapacityService } from './capacity.service';
import type { ChangeFeedService } from './changeFeed.service';
import type { LongPollService, PollOptions } from './longPoll.service';
import type { PushService } from './push.service';

const DEFAULT_ITEM_TTL_MS = DAY_MS;

interface InboxDependencies {
  database: Database;
  capacity: CapacityService;
  changeFeed: ChangeFeedService;
  longPolls: LongPollService;
  push: PushService;
}

type ItemFilter = Pick<InboxItem, 'deviceId' | 'id'> & Partial<Pick<InboxItem, 'pairingId'>>;
type ItemChange = Partial<Pick<InboxItem, 'cursor' | 'decisionEnvelope' | 'outcomeEnvelope'>>;

export type InboxService = ReturnType<typeof createInboxService>;

export function createInboxService({
  database,
  capacity,
  changeFeed,
  longPolls,
  push,
}: InboxDependencies) {
  async function getUnexpiredItem(filter: ItemFilter): Promise<InboxItem> {
    const item = await database.InboxItem.findOne({ where: filter });
    if (!item) {
      throw new ApiError('item_not_found', `item ${filter.id} does not exist`);
    }
    if (getItemStatus(item) === 'expired') {
      throw new ApiError('item_expired', `item ${filter.id} has expired`);
    }
    return item;
  }

  /** The condition keeps new ciphertext out of an item that was erased since it was read. */
  async function updateItem({ deviceId, id }: InboxItem, change: ItemChange): Promise<void> {
    const [rowCount] = await database.InboxItem.update(change, {
      where: { deviceId, id, eventEnvelope: { [Op.not]: null } },
    });
    if (rowCount === 0) {
      throw new ApiError('item_expired', `item ${id} has expired`);
    }
  }

  async function storeEvent(pairing: Pairing, id: string, event: Schemas['EventRequest']) {
    const filter = { deviceId: pairing.deviceId, pairingId: pairing.id, id };
    const ttlMs = event.ttlSeconds ? event.ttlSeconds * SECOND_MS : DEFAULT_ITEM_TTL_MS;
    const values = {
      kind: event.kind,
      eventEnvelope: event.envelope,
      expiresAt: getDateFromNow(ttlMs),
    };

    await capacity.requireCapacity(() => database.InboxItem.count({ where: filter }));
    const item = await ignoreDuplicateKey(
      changeFeed.commitInsertion(pairing.deviceId, (cursor) =>
        database.InboxItem.create({ ...filter, ...values, cursor }),
      ),
    );
    if (item) {
      push.enqueuePush('event', pairing, item);
    } else if ((await database.InboxItem.count({ where: filter })) === 0) {
      throw new ApiError('item_conflict', `item ${id} belongs to another pairing`);
    }
  }

  async function storeDecision(deviceId: string, id: string, envelope: string): Promise<void> {
    await changeFeed.commitChange(deviceId, async (cursor) => {
      const item = await getUnexpiredItem({ deviceId, id });
      if (item.decisionEnvelope === envelope) {
        return;
      }
      if (item.decisionEnvelope || item.outcomeEnvelope) {
        throw new ApiError('item_already_decided', `item ${id} has another decision or an outcome`);
      }
      await updateItem(item, { decisionEnvelope: envelope, cursor });
      longPolls.publishChange(`pairing:${item.pairingId}`);
    });
  }

  function pollDecision(
    pairing: Pairing,
    id: string,
    options: PollOptions,
  ): Promise<string | null> {
    return longPolls.waitForResult(`pairing:${pairing.id}`, options, async () => {
      const item = await getUnexpiredItem({
        deviceId: pairing.deviceId,
        pairingId: pairing.id,
        id,
      });
      return item.decisionEnvelope;
    });
  }

  async function storeOutcome(pairing: Pairing, id: string, envelope: string): Promise<void> {
    const { deviceId } = pairing;
    await changeFeed.commitChange(deviceId, async (cursor) => {
      const item = await getUnexpiredItem({ deviceId, pairingId: pairing.id, id });
      if (item.outcomeEnvelope) {
        return;
      }
      await updateItem(item, { outcomeEnvelope: envelope, cursor });
      // A phone that sent a decision has already cleared its notification.
      if (!item.decisionEnvelope) {
        push.enqueuePush('resolved', pairing, item);
      }
    });
  }

  /** Erases the ciphertext of a pairing's items, and reports its open requests as expired. */
  async function expirePairingItems({ deviceId, id: pairingId }: Pairing): Promise<void> {
    const now = new Date();
    const unexpiredFilter = { deviceId, pairingId, expiresAt: { [Op.gt]: now } };
    const expiredValues = { ...ERASED_ENVELOPES, expiresAt: now };

    const openItems = await database.InboxItem.findAll({
      attributes: ['id'],
      where: { ...unexpiredFilter, kind: { [Op.ne]: 'done' }, outcomeEnvelope: null },
    });
    for (const { id } of openItems) {
      await changeFeed.commitChange(deviceId, (cursor) =>
        database.InboxItem.update({ ...expiredValues, cursor }, { where: { deviceId, id } }),
      );
    }
    await database.InboxItem.update(expiredValues, { where: unexpiredFilter });
  }

  return { storeEvent, storeDecision, pollDecision, storeOutcome, expirePairingItems };
}
