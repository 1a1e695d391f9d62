import { requireOptionalNativeModule } from 'expo';
import { applicationId } from 'expo-application';
import * as z from 'zod';
import type { NotificationResponder } from '../push.types';
import { createNativeSecureStore } from './nativeStorage';

type ResponderModule = Omit<NotificationResponder, 'sharedStore'>;

/** Returns `undefined` on Android, where modules/notification-responder is not linked. */
export function createNativeNotificationResponder(): NotificationResponder | undefined {
  const responderModule = requireOptionalNativeModule<ResponderModule>('NotificationResponder');
  if (!responderModule) {
    return undefined;
  }
  return {
    sharedStore: createNativeSecureStore({
      keychainService: 'notifications',
      // The app group of app.config.ts. SSH keys and passwords stay outside it.
      accessGroup: `group.${z.string().parse(applicationId)}`,
    }),
    getDecisions: () => responderModule.getDecisions(),
    removeDecision: (itemId) => responderModule.removeDecision(itemId),
  };
}
