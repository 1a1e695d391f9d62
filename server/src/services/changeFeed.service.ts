import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import type { Database } from '../database/database';
import type { InboxItem } from '../database/models/inboxItem';
import { createKeyedMutex } from '../utils/keyedMutex';
import type { LongPollService, PollOptions } from './longPoll.service';

const PAGE_ITEM_COUNT = 25;
const MAX_CACHED_CURSORS = 50_000;

export interface ChangePage {
  items: InboxItem[];
  cursor: number;
  hasMore: boolean;
}

export type ChangeFeedService = Awaited<ReturnType<typeof createChangeFeedService>>;

/** Orders the changes to each device's items by cursor, and serves them in pages. */
export async function createChangeFeedService(database: Database, longPolls: LongPollService) {
  const deviceMutex = createKeyedMutex();
  /** An upper bound on each device's cursors. A poll that starts from it needs no query. */
  const maxCursorByDeviceId = new LRUCache<string, number>({ max: MAX_CACHED_CURSORS });
  /** Each device's new item while its polls resume, with the bound on the cursors before it. */
  const insertionByDeviceId = new Map<string, { item: InboxItem; previousCursor: number }>();
  let lastCursor = (await database.InboxItem.max<number | null, InboxItem>('cursor')) ?? 0;

  /** Cursors follow the clock, so they keep increasing after rows are deleted or restored. */
  function allocateCursor(deviceId: string): number {
    lastCursor = Math.max(lastCursor + 1, Date.now());
    maxCursorByDeviceId.set(deviceId, lastCursor);
    return lastCursor;
  }

  /** Serializes a device's writes, so they commit in cursor order and no reader skips one. */
  async function commitChange<Result>(
    deviceId: string,
    writeItem: (cursor: number, previousCursor: number) => Promise<Result>,
  ): Promise<Result> {
    const result = await deviceMutex.runExclusive(deviceId, () => {
      const previousCursor = maxCursorByDeviceId.get(deviceId) ?? Infinity;
      return writeItem(allocateCursor(deviceId), previousCursor);
    });
    longPolls.publishChange(`device:${deviceId}`);
    return result;
  }

  /** Like `commitChange`, but a poll that is up to date receives the item without a query. */
  function commitInsertion(
    deviceId: string,
    insertItem: (cursor: number) => Promise<InboxItem>,
  ): Promise<InboxItem> {
    return commitChange(deviceId, async (cursor, previousCursor) => {
      const item = await insertItem(cursor);
      insertionByDeviceId.set(deviceId, { item, previousCursor });
      setImmediate(() => insertionByDeviceId.delete(deviceId));
      return item;
    });
  }

  async function readPage(deviceId: string, since: number): Promise<ChangePage | null> {
    const rows = await database.InboxItem.findAll({
      where: { deviceId, cursor: { [Op.gt]: since } },
      order: [['cursor', 'ASC']],
      limit: PAGE_ITEM_COUNT + 1,
    });
    const items = rows.slice(0, PAGE_ITEM_COUNT);
    const lastItem = items.at(-1);
    return lastItem
      ? { items, cursor: lastItem.cursor, hasMore: rows.length > items.length }
      : null;
  }

  async function readPageIfChanged(deviceId: string, since: number): Promise<ChangePage | null> {
    if (since >= (maxCursorByDeviceId.get(deviceId) ?? Infinity)) {
      return null;
    }
    const insertion = insertionByDeviceId.get(deviceId);
    if (insertion && since >= insertion.previousCursor && since < insertion.item.cursor) {
      return { items: [insertion.item], cursor: insertion.item.cursor, hasMore: false };
    }
    const page = await readPage(deviceId, since);
    if (!page && !maxCursorByDeviceId.has(deviceId)) {
      maxCursorByDeviceId.set(deviceId, since);
    }
    return page;
  }

  async function pollPage(
    deviceId: string,
    since: number,
    options: PollOptions,
  ): Promise<ChangePage> {
    const page = await longPolls.waitForResult(`device:${deviceId}`, options, () =>
      readPageIfChanged(deviceId, since),
    );
    return page ?? { items: [], cursor: since, hasMore: false };
  }

  return { commitChange, commitInsertion, pollPage };
}
