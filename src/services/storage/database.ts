import * as z from 'zod';
import type { KeyValueStorage } from '../../platform/storage.types';
import { toAppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import type { Repository, RepositoryOptions, StorageEntry, StoredRecord } from './repository';
import { createRepository, getKeyPrefix } from './repository';

const quarantinedRecordSchema = z.object({
  id: z.uuid(),
  originalKey: z.string(),
  quarantinedAt: z.iso.datetime(),
  isAcknowledged: z.boolean(),
});

/** Describes an unreadable value, which is kept unchanged under the key `quarantine/<id>`. */
export type QuarantinedRecord = z.infer<typeof quarantinedRecordSchema>;

export interface Database {
  /** Call while the runtime is being built; `loadRecords` fills the repository. */
  openRepository: <Item extends StoredRecord>(options: RepositoryOptions<Item>) => Repository<Item>;
  loadRecords: () => Promise<void>;
  quarantineRepository: Repository<QuarantinedRecord>;
  /** Returns the quarantined records of `collection`, or only those that had `recordId`. */
  listQuarantined: (collection: string, recordId?: string) => QuarantinedRecord[];
  /** Erases what `listQuarantined` returns, with the unreadable values. */
  removeQuarantined: (collection: string, recordId?: string) => Promise<void>;
}

function getQuarantineKey(id: string): string {
  return `quarantine/${id}`;
}

export function createDatabase(storage: KeyValueStorage): Database {
  const loaders: ((entries: readonly StorageEntry[]) => StorageEntry[])[] = [];

  function openRepository<Item extends StoredRecord>(options: RepositoryOptions<Item>) {
    const { repository, loadEntries } = createRepository(storage, options);
    loaders.push(loadEntries);
    return repository;
  }

  const quarantineRepository = openRepository({
    collection: 'quarantinedRecords',
    version: 1,
    schema: quarantinedRecordSchema,
  });

  async function quarantineEntry([originalKey, value]: StorageEntry): Promise<void> {
    const id = createId();
    await storage.setItem(getQuarantineKey(id), value);
    await quarantineRepository.saveRecord({
      id,
      originalKey,
      quarantinedAt: new Date().toISOString(),
      isAcknowledged: false,
    });
    await storage.removeItem(originalKey);
  }

  async function loadRecords(): Promise<void> {
    try {
      const entries = await storage.readAllEntries();
      for (const unreadableEntry of loaders.flatMap((loadEntries) => loadEntries(entries))) {
        await quarantineEntry(unreadableEntry);
      }
    } catch (error) {
      throw toAppError(error, 'storageReadFailed');
    }
  }

  function listQuarantined(collection: string, recordId = ''): QuarantinedRecord[] {
    const keyPrefix = getKeyPrefix(collection) + recordId;
    return quarantineRepository
      .getAll()
      .filter(({ originalKey }) => originalKey.startsWith(keyPrefix));
  }

  async function removeQuarantined(collection: string, recordId?: string): Promise<void> {
    for (const { id } of listQuarantined(collection, recordId)) {
      await storage.removeItem(getQuarantineKey(id));
      await quarantineRepository.removeRecord(id);
    }
  }

  return { openRepository, loadRecords, quarantineRepository, listQuarantined, removeQuarantined };
}
