import { serviceUrlSchema } from '../../protocols/envelope/helperApi';
import { AppError } from '../../utils/appError';

/** Returns the canonical form of a typed address. HTTPS is assumed if it has no scheme. */
export function parseRelayUrl(text: string): string {
  const address = text.trim();
  try {
    const { origin, pathname } = new URL(address.includes('://') ? address : `https://${address}`);
    return serviceUrlSchema.parse(origin + pathname.replace(/\/$/, ''));
  } catch (cause) {
    const message = 'relayUrl must use https, or http on loopback';
    throw new AppError('relayAddressInvalid', message, { cause });
  }
}
