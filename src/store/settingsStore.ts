import type { SettingsService } from '../services/settings.service';
import { createDerivedStore } from './createDerivedStore';

export function createSettingsStore(settingsService: SettingsService) {
  return createDerivedStore([settingsService], settingsService.getSettings);
}
