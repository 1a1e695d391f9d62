import { Mutex } from 'es-toolkit';
import * as z from 'zod';
import type { Settings } from '../types/settings.types';
import { settingsSchema } from '../types/settings.types';
import type { Unsubscribe } from '../types/subscription.types';
import { combineUnsubscribes } from '../utils/combineUnsubscribes';
import { runExclusive } from '../utils/runExclusive';
import type { Database, QuarantinedRecord } from './storage/database';

const RECORD_ID = 'current';
const DEFAULT_SETTINGS = settingsSchema.parse({});
/** The unreadable record may have had sharing turned off. */
const SETTINGS_AFTER_QUARANTINE = { ...DEFAULT_SETTINGS, usageSharing: false };

export interface SettingsService {
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

export function isSettingsRecord({ originalKey }: QuarantinedRecord): boolean {
  return originalKey === `record/settings/${RECORD_ID}`;
}

export function createSettingsService(database: Database): SettingsService {
  const repository = database.openRepository({
    collection: 'settings',
    version: 1,
    schema: z.object({ id: z.literal(RECORD_ID), settings: settingsSchema }),
  });
  const updateMutex = new Mutex();

  function getDefaultSettings(): Settings {
    const wasQuarantined = database.quarantineRepository.getAll().some(isSettingsRecord);
    return wasQuarantined ? SETTINGS_AFTER_QUARANTINE : DEFAULT_SETTINGS;
  }

  function getSettings(): Settings {
    return repository.findById(RECORD_ID)?.settings ?? getDefaultSettings();
  }

  return {
    getSettings,
    updateSettings: (changes) =>
      runExclusive(updateMutex, () =>
        repository.saveRecord({ id: RECORD_ID, settings: { ...getSettings(), ...changes } }),
      ),
    onChange: (listener) =>
      combineUnsubscribes([
        repository.onChange(listener),
        database.quarantineRepository.onChange(listener),
      ]),
  };
}
