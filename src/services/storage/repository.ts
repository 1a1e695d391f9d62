import { Mutex } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import * as z from 'zod';
import type { KeyValueStorage } from '../../platform/storage.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { AppError, toAppError } from '../../utils/appError';
import { jsonTextSchema } from '../../utils/jsonSchema';
import { runExclusive } from '../../utils/runExclusive';

/** Android cannot read back a row over 2 MB, and a UTF-16 unit takes up to 3 bytes of UTF-8. */
const MAX_RECORD_LENGTH = 600_000;

export interface StoredRecord {
  id: string;
}

export interface RepositoryOptions<Item extends StoredRecord> {
  collection: string;
  /** The format version, stored with each record. */
  version: number;
  schema: z.ZodType<Item>;
}

/** Reads come from memory. A write changes memory only after storage has accepted it. */
export interface Repository<Item extends StoredRecord> {
  /** Returns the same array until the collection changes. */
  getAll: () => readonly Item[];
  findById: (id: string) => Item | undefined;
  saveRecord: (record: Item) => Promise<void>;
  /** Merges `changes` into the newest version of the record; does nothing if it was removed. */
  updateRecord: (id: string, changes: Partial<Item>) => Promise<void>;
  removeRecord: (id: string) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

interface RepositorySource<Item extends StoredRecord> {
  repository: Repository<Item>;
  /** Fills the repository from its share of `entries`, and returns those it cannot parse. */
  loadEntries: (entries: readonly StorageEntry[]) => StorageEntry[];
}

export type StorageEntry = readonly [key: string, value: string];

export function getKeyPrefix(collection: string): string {
  return `record/${collection}/`;
}

export function createRepository<Item extends StoredRecord>(
  storage: KeyValueStorage,
  { collection, version, schema }: RepositoryOptions<Item>,
): RepositorySource<Item> {
  const keyPrefix = getKeyPrefix(collection);
  const valueSchema = jsonTextSchema.pipe(z.object({ version: z.literal(version), data: schema }));
  const recordsById = new Map<string, Item>();
  const events = createNanoEvents<{ change: () => void }>();
  const writeMutex = new Mutex();
  let snapshot: readonly Item[] | undefined;

  function emitChange(): void {
    snapshot = undefined;
    events.emit('change');
  }

  async function writeRecord(record: Item): Promise<void> {
    const data = schema.parse(record);
    const value = JSON.stringify({ version, data });
    if (value.length > MAX_RECORD_LENGTH) {
      throw new AppError(
        'storageWriteFailed',
        `${collection} record length ${value.length} exceeds MAX_RECORD_LENGTH ${MAX_RECORD_LENGTH}`,
      );
    }
    await storage.setItem(keyPrefix + data.id, value);
    recordsById.set(data.id, data);
  }

  async function runWrite(performWrite: () => Promise<void>): Promise<void> {
    try {
      await runExclusive(writeMutex, performWrite);
    } catch (error) {
      throw toAppError(error, 'storageWriteFailed');
    }
    emitChange();
  }

  return {
    repository: {
      getAll: () => (snapshot ??= [...recordsById.values()]),
      findById: (id) => recordsById.get(id),
      saveRecord: (record) => runWrite(() => writeRecord(record)),
      updateRecord: (id, changes) =>
        runWrite(async () => {
          const currentRecord = recordsById.get(id);
          if (currentRecord) {
            await writeRecord({ ...currentRecord, ...changes });
          }
        }),
      removeRecord: (id) =>
        runWrite(async () => {
          await storage.removeItem(keyPrefix + id);
          recordsById.delete(id);
        }),
      onChange: (listener) => events.on('change', listener),
    },
    loadEntries(entries) {
      const unreadableEntries: StorageEntry[] = [];
      for (const [key, value] of entries.filter(([entryKey]) => entryKey.startsWith(keyPrefix))) {
        const record = valueSchema.safeParse(value).data?.data;
        if (record && key === keyPrefix + record.id) {
          recordsById.set(record.id, record);
        } else {
          unreadableEntries.push([key, value]);
        }
      }
      emitChange();
      return unreadableEntries;
    },
  };
}
