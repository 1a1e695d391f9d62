import * as z from 'zod';
import { deviceLoginSchema } from '../protocols/envelope/helperApi';

export const pairingSchema = z.object({
  /** The relay's `pairingId`. */
  id: z.string(),
  /** Absent until the user picks the host of a computer that was paired by QR code. */
  hostId: z.uuid().optional(),
  computerName: z.string(),
  /** A host that was saved without a name is named after its hostname, which the relay must not get. */
  hasHostnameInName: z.boolean().optional(),
  /**
   * `pending`: the computer has not confirmed. `revoked`: the computer removed this phone.
   * `stale`: the secret is missing, after an OS restore or a change of relay.
   */
  state: z.enum(['pending', 'active', 'revoked', 'stale']),
  /** The device under which the relay last accepted the pairing. */
  relayDeviceId: z.string().optional(),
  helperVersion: z.string().optional(),
  /** What the host helper last learned about this phone's SSH login. */
  reportedLogin: deviceLoginSchema.optional(),
  pairedAt: z.iso.datetime(),
});

export type Pairing = z.infer<typeof pairingSchema>;
