import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { itemKindSchema, outcomeSchema } from '../../src/protocols/envelope/payloads';
import { logError } from '../errors';
import { readJsonFile, writePrivateJsonFile } from '../files';
import { JOURNAL_DIRECTORY } from '../paths';

/** `outcome` is what the next daemon reports if this one dies. No request content is stored. */
const entrySchema = z.object({ itemId: z.string(), kind: itemKindSchema, outcome: outcomeSchema });

export type JournalEntry = z.infer<typeof entrySchema>;

/** Skips fsync: the waiting agent does not survive a power loss either. */
export function writeJournalEntry(entry: JournalEntry): void {
  writePrivateJsonFile(path.join(JOURNAL_DIRECTORY, entry.itemId), entry, { fsync: false });
}

export function removeJournalEntry(itemId: string): void {
  rmSync(path.join(JOURNAL_DIRECTORY, itemId), { force: true });
}

/** Discards entries that do not parse. */
export function listJournalEntries(): JournalEntry[] {
  return readdirSync(JOURNAL_DIRECTORY).flatMap((itemId) => {
    try {
      return readJsonFile(path.join(JOURNAL_DIRECTORY, itemId), entrySchema) ?? [];
    } catch (error) {
      logError(error);
      removeJournalEntry(itemId);
      return [];
    }
  });
}
