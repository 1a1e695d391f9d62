import { Mutex } from 'es-toolkit';
import { z } from 'zod';
import type { Settings } from '../types/settings.types';
import { settingsSchema } from '../types/settings.types';
import type { Unsubscribe } from '../types/subscription.types';
import { runExclusive } from '../utils/runExclusive';
import type { Database } from './storage/database';

const RECORD_ID = 'current';
const DEFAULT_SETTINGS = settingsSchema.parse({});

export interface SettingsService {
  getSettings: () => Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createSettingsService(database: Database): SettingsService {
  const repository = database.openRepository({
    collection: 'settings',
    version: 1,
    schema: z.object({ id: z.literal(RECORD_ID), settings: settingsSchema }),
  });
  const updateMutex = new Mutex();

  function getSettings(): Settings {
    return repository.findById(RECORD_ID)?.settings ?? DEFAULT_SETTINGS;
  }

  return {
    getSettings,
    updateSettings: (changes) =>
      runExclusive(updateMutex, () =>
        repository.saveRecord({ id: RECORD_ID, settings: { ...getSettings(), ...changes } }),
      ),
    onChange: repository.onChange,
  };
}
