import * as z from 'zod';

/** The public part of a credential. Its secret is in the secure store under the same `id`. */
export const credentialSchema = z.object({
  id: z.uuid(),
  /** Absent for SSH keys and provider keys, which belong to the phone. */
  hostId: z.uuid().optional(),
  kind: z.enum(['password', 'privateKey', 'tunnelSecret', 'dictationKey', 'smartNoticeKey']),
  name: z.string().optional(),
  /** An authorized_keys line. */
  publicKey: z.string().optional(),
  /** The `getServerAddress` of the host when its password was typed. */
  serverAddress: z.string().optional(),
  createdAt: z.iso.datetime(),
});

export type Credential = z.infer<typeof credentialSchema>;
export type CredentialKind = Credential['kind'];
