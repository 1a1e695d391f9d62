import type { PlatformAdapters } from '../platform/platformAdapters.types';
import { AppError } from '../utils/appError';

export function requireOnline(network: PlatformAdapters['network']): void {
  if (!network.isOnline()) {
    throw new AppError('noNetwork', 'the device is offline');
  }
}
