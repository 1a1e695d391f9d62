import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/languages';
import type { PlatformAdapters } from '../platform/platformAdapters.types';
import { createCredentialService } from '../services/credential.service';
import { createErrorReporter } from '../services/errorReporter';
import { createSettingsService } from '../services/settings.service';
import { createDatabase } from '../services/storage/database';
import { createSecretStorage } from '../services/storage/secretStorage';
import { createHostStore } from '../store/hostStore';
import { createSettingsStore } from '../store/settingsStore';
import { hostSchema } from '../types/host.types';
import { createLifecycle } from './lifecycle';

export type CoreRuntime = ReturnType<typeof createCoreRuntime>;

/** Builds what every other area depends on: storage, settings, hosts and translations. */
export function createCoreRuntime(adapters: PlatformAdapters) {
  const errorReporter = createErrorReporter();
  const lifecycle = createLifecycle(errorReporter.reportError);
  const database = createDatabase(adapters.storage);
  const secretStorage = createSecretStorage(adapters.secureStore);
  const settingsService = createSettingsService(database);
  const hostRepository = database.openRepository({
    collection: 'hosts',
    version: 1,
    schema: hostSchema,
  });
  const i18n = createI18n();

  function applyLanguage(): void {
    const { language: preference } = settingsService.getSettings();
    const language = resolveLanguage(preference, adapters.device.getLanguageTags());
    if (language !== i18n.language) {
      i18n.changeLanguage(language).catch(errorReporter.reportError);
    }
  }

  lifecycle.onLoad(database.loadRecords);
  lifecycle.onDispose(settingsService.onChange(applyLanguage));

  return {
    adapters,
    errorReporter,
    lifecycle,
    database,
    secretStorage,
    i18n,
    settingsService,
    settingsStore: createSettingsStore(settingsService),
    credentialService: createCredentialService(database, secretStorage),
    hostRepository,
    hostStore: createHostStore(hostRepository),
  };
}
