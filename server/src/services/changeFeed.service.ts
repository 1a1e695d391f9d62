import { Op } from 'sequelize';
import type { Database } from '../database/database';
import type { InboxItem } from '../database/models/inboxItem';
import { createKeyedMutex } from '../utils/keyedMutex';
import type { LongPollService, PollOptions } from './longPoll.service';

const PAGE_ITEM_COUNT = 25;

export interface ChangePage {
  items: InboxItem[];
  cursor: number;
  hasMore: boolean;
}

export type ChangeFeedService = Awaited<ReturnType<typeof createChangeFeedService>>;

/** Orders the changes to each device's items by cursor, and serves them in pages. */
export async function createChangeFeedService(database: Database, longPolls: LongPollService) {
  const deviceMutex = createKeyedMutex();
  let lastCursor = (await database.InboxItem.max<number | null, InboxItem>('cursor')) ?? 0;

  /** Cursors follow the clock, so they keep increasing after rows are deleted or restored. */
  function allocateCursor(): number {
    lastCursor = Math.max(lastCursor + 1, Date.now());
    return lastCursor;
  }

  /** Serializes a device's writes, so they commit in cursor order and no reader skips one. */
  async function commitChange<Result>(
    deviceId: string,
    writeItem: (cursor: number) => Promise<Result>,
  ): Promise<Result> {
    const result = await deviceMutex.runExclusive(deviceId, () => writeItem(allocateCursor()));
    longPolls.publishChange(`device:${deviceId}`);
    return result;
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

  async function pollPage(
    deviceId: string,
    since: number,
    options: PollOptions,
  ): Promise<ChangePage> {
    const page = await longPolls.waitForResult(`device:${deviceId}`, options, () =>
      readPage(deviceId, since),
    );
    return page ?? { items: [], cursor: since, hasMore: false };
  }

  return { commitChange, pollPage };
}
