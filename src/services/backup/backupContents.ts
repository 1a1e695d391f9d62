import * as z from 'zod';
import { hostSchema } from '../../types/host.types';
import { settingsSchema } from '../../types/settings.types';
import { shortcutDraftSchema } from '../../types/shortcut.types';
import { themeSchema } from '../../types/theme.types';
import { knownHostSchema } from '../connections/hostKey.service';

const publicKeyLineSchema = z
  .string()
  .regex(/^\S+ \S+( .*)?$/)
  .refine((line) => z.base64().safeParse(line.split(' ')[1]).success);

/** An allowlist. The other settings describe one phone, or send data somewhere. */
const backupSettingsSchema = settingsSchema.pick({
  language: true,
  appearance: true,
  usageSharing: true,
  pushEnabled: true,
  mutedNotificationKinds: true,
  defaultThemeId: true,
  defaultFontName: true,
});

const backupHostSchema = z.object({
  // A reference from a file could name any secret on this phone.
  host: hostSchema.omit({ tunnelSecretRef: true }),
  knownHost: knownHostSchema
    .pick({ pinnedAt: true })
    .extend({ publicKeyLine: publicKeyLineSchema })
    .optional(),
  password: z.string().optional(),
  tunnelSecret: z.string().optional(),
  wasPaired: z.boolean(),
});

const backupKeySchema = z.object({
  id: z.uuid(),
  name: z.string(),
  publicKeyLine: publicKeyLineSchema,
  privateKeyText: z.string(),
});

export const backupContentsSchema = z.object({
  exportedAt: z.iso.datetime(),
  hasCredentials: z.boolean(),
  hosts: z.array(backupHostSchema),
  keys: z.array(backupKeySchema),
  /** Holds the provider's address too, so the key cannot end up with another provider. */
  dictationSecret: z.string().optional(),
  themes: z.array(themeSchema),
  shortcuts: z.array(shortcutDraftSchema),
  settings: backupSettingsSchema,
});

export type BackupContents = z.infer<typeof backupContentsSchema>;
export type BackupHost = z.infer<typeof backupHostSchema>;
export type BackupKey = z.infer<typeof backupKeySchema>;
