import { Mutex, sortBy } from 'es-toolkit';
import * as z from 'zod';
import type { Shortcut, ShortcutDraft } from '../../types/shortcut.types';
import { shortcutSchema } from '../../types/shortcut.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { combineUnsubscribes } from '../../utils/combineUnsubscribes';
import { createId } from '../../utils/createId';
import { runExclusive } from '../../utils/runExclusive';
import type { Database } from '../storage/database';
import { encodeInput } from '../terminal/keyEncoding';
import { DEFAULT_SHORTCUT_DRAFTS } from './defaultShortcuts';

/** Stored with the first change, so that an empty list stays empty. */
const CUSTOMIZED_FLAG = { id: 'customized' } as const;

const DEFAULT_SHORTCUTS = DEFAULT_SHORTCUT_DRAFTS.map((draft, order) => ({
  ...encodeShortcut(draft),
  id: `5c000000-0000-4000-8000-${String(order).padStart(12, '0')}`,
  order,
}));

export interface ShortcutService {
  /** In key bar order. */
  getShortcuts: () => readonly Shortcut[];
  addShortcut: (draft: ShortcutDraft) => Promise<void>;
  updateShortcut: (id: string, draft: ShortcutDraft) => Promise<void>;
  moveShortcut: (id: string, targetIndex: number) => Promise<void>;
  deleteShortcut: (id: string) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

function encodeShortcut({ label, steps }: ShortcutDraft) {
  return { label, steps, bytes: steps.map((step) => encodeInput(step)).join('') };
}

export function createShortcutService(database: Database): ShortcutService {
  const repository = database.openRepository({
    collection: 'shortcuts',
    version: 1,
    schema: shortcutSchema,
  });
  const flagRepository = database.openRepository({
    collection: 'shortcutFlags',
    version: 1,
    schema: z.object({ id: z.literal(CUSTOMIZED_FLAG.id) }),
  });
  const changeMutex = new Mutex();
  const isCustomized = () => flagRepository.findById(CUSTOMIZED_FLAG.id) !== undefined;

  function getShortcuts(): readonly Shortcut[] {
    return isCustomized() ? sortBy(repository.getAll(), ['order']) : DEFAULT_SHORTCUTS;
  }

  function runChange(applyChange: () => Promise<void>): Promise<void> {
    return runExclusive(changeMutex, async () => {
      if (!isCustomized()) {
        await Promise.all(DEFAULT_SHORTCUTS.map(repository.saveRecord));
        await flagRepository.saveRecord(CUSTOMIZED_FLAG);
      }
      await applyChange();
    });
  }

  /** Reuses the stored `order` values, gaps included, so that only the passed records are written. */
  async function moveShortcut(id: string, targetIndex: number): Promise<void> {
    const shortcuts = getShortcuts();
    const ids = shortcuts.map((shortcut) => shortcut.id).filter((otherId) => otherId !== id);
    ids.splice(Math.max(0, targetIndex), 0, id);
    let order = -1;
    for (const [index, orderedId] of ids.entries()) {
      order = Math.max(order + 1, shortcuts[index]?.order ?? 0);
      if (repository.findById(orderedId)?.order !== order) {
        await repository.updateRecord(orderedId, { order });
      }
    }
  }

  return {
    getShortcuts,
    addShortcut: (draft) =>
      runChange(() => {
        const order = (getShortcuts().at(-1)?.order ?? -1) + 1;
        return repository.saveRecord({ ...encodeShortcut(draft), id: createId(), order });
      }),
    updateShortcut: (id, draft) =>
      runChange(() => repository.updateRecord(id, encodeShortcut(draft))),
    moveShortcut: (id, targetIndex) => runChange(() => moveShortcut(id, targetIndex)),
    deleteShortcut: (id) => runChange(() => repository.removeRecord(id)),
    onChange: (listener) =>
      combineUnsubscribes([repository.onChange(listener), flagRepository.onChange(listener)]),
  };
}
