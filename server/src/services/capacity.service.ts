import { QueryTypes } from 'sequelize';
import { ApiError } from '../apiError';
import type { Database } from '../database/database';
import { SECOND_MS } from '../utils/time';

const MIB_BYTES = 1_024 * 1_024;
/** The rest is reserved for the decisions and outcomes of stored items. */
const MAX_INSERTION_USAGE_RATIO = 0.9;
/** Saves a query on every event. */
const USAGE_CACHE_TTL_MS = SECOND_MS;

export type CapacityService = Awaited<ReturnType<typeof createCapacityService>>;

/** Limits the database to `maxSizeMib`. SQLite refuses any write that would exceed it. */
export async function createCapacityService({ sequelize }: Database, maxSizeMib: number) {
  async function readPragma(name: string): Promise<number> {
    const row = await sequelize.query<Record<string, number>>(`PRAGMA ${name}`, {
      type: QueryTypes.SELECT,
      plain: true,
    });
    return Number(row?.[name]);
  }

  const maxPageCount = (maxSizeMib * MIB_BYTES) / (await readPragma('page_size'));
  await sequelize.query(`PRAGMA max_page_count = ${maxPageCount}`);
  let usedPageCount = 0;
  let measuredAtMs = 0;

  /** Call before inserting a row. If `countStoredRows` finds that row, the retry is accepted. */
  async function requireCapacity(countStoredRows?: () => Promise<number>): Promise<void> {
    if (Math.abs(Date.now() - measuredAtMs) >= USAGE_CACHE_TTL_MS) {
      measuredAtMs = Date.now();
      usedPageCount = (await readPragma('page_count')) - (await readPragma('freelist_count'));
    }
    const isFull = usedPageCount >= maxPageCount * MAX_INSERTION_USAGE_RATIO;
    if (isFull && !(await countStoredRows?.())) {
      throw new ApiError('database_full', `database is near MAX_DATABASE_MIB ${maxSizeMib}`);
    }
  }

  return { requireCapacity };
}
