import { createAppLockService } from '../services/appLock.service';
import { createAttributionService } from '../services/attribution.service';
import { removeOrphanedSecrets } from '../services/storage/removeOrphanedSecrets';
import { createDerivedStore } from '../store/createDerivedStore';
import type { CoreRuntime } from './createCoreRuntime';

/** Builds App lock and install attribution, and erases the secrets of an earlier install. */
export function createPrivacyRuntime(core: CoreRuntime) {
  const { adapters, settingsService, lifecycle } = core;
  const { reportError } = core.errorReporter;
  const appLockService = createAppLockService(core);
  const attributionService = createAttributionService(adapters.trackingPermission, settingsService);

  lifecycle.onLoad(async () => {
    if (core.hostRepository.getAll().length === 0) {
      await removeOrphanedSecrets(adapters.storage, core.secretStorage).catch(reportError);
    }
  });
  lifecycle.onStart(() => {
    lifecycle.onDispose(adapters.appState.onChange(appLockService.handleAppState));
    appLockService.handleAppState(adapters.appState.getState());
  });
  lifecycle.onStart(attributionService.syncPermission);

  return {
    appLockService,
    appLockStore: createDerivedStore([appLockService, settingsService], () => ({
      status: appLockService.getStatus(),
    })),
    attributionService,
  };
}
