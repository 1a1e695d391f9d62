import { requireNativeModule } from 'expo';
import * as z from 'zod';
import { createStoreEntitlements } from '../../services/entitlements/storeEntitlements';
import type { DeviceInfo } from '../device.types';
import type { Entitlements, StoreLinks } from '../entitlements.types';
import type { StoreBilling } from '../storeBilling.types';

type OperatingSystem = DeviceInfo['operatingSystem'];

const STANDARD_LINKS: Record<OperatingSystem, StoreLinks> = {
  ios: {
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    manageUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    termsUrl: 'https://play.google.com/about/play-terms/',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function createNativeEntitlements(operatingSystem: OperatingSystem): Entitlements {
  const { termsUrl, manageUrl } = STANDARD_LINKS[operatingSystem];
  return createStoreEntitlements(requireNativeModule<StoreBilling>('StoreBilling'), {
    termsUrl: z.url().catch(termsUrl).parse(process.env.EXPO_PUBLIC_TERMS_URL),
    manageUrl,
  });
}
