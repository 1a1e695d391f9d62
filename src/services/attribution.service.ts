import type { TrackingPermission } from '../platform/privacy.types';
import type { SettingsService } from './settings.service';

interface AttributionService {
  /** Allowing it asks for the OS permission, which the user may refuse. */
  setAllowed: (isAllowed: boolean) => Promise<'saved' | 'permissionRefused'>;
  /** Turns attribution off if the permission was withdrawn in the OS settings. */
  syncPermission: () => Promise<void>;
}

export function createAttributionService(
  trackingPermission: TrackingPermission,
  settingsService: SettingsService,
): AttributionService {
  return {
    async setAllowed(isAllowed) {
      if (isAllowed && !(await trackingPermission.requestPermission())) {
        return 'permissionRefused';
      }
      await settingsService.updateSettings({ attributionAllowed: isAllowed });
      return 'saved';
    },
    async syncPermission() {
      if (
        settingsService.getSettings().attributionAllowed &&
        !(await trackingPermission.isGranted())
      ) {
        await settingsService.updateSettings({ attributionAllowed: false });
      }
    },
  };
}
