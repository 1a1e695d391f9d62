import * as z from 'zod';

/** The `language` of a phone that follows the device's language. */
export const SYSTEM_LANGUAGE = 'system';

export const settingsSchema = z.object({
  language: z.string().default(SYSTEM_LANGUAGE),
  appearance: z.enum(['dark', 'light', 'system']).default('dark'),
  usageSharing: z.boolean().default(true),
  attributionAllowed: z.boolean().default(false),
  smartNotices: z.boolean().default(false),
  dictationMode: z.enum(['device', 'cloud']).default('device'),
  pushEnabled: z.boolean().default(true),
  mutedNotificationKinds: z.array(z.enum(['approval', 'question', 'done'])).default([]),
  relayDeviceId: z.string().optional(),
  /** Overrides the relay address of the build. */
  relayUrl: z.string().optional(),
  appLockEnabled: z.boolean().default(false),
  defaultThemeId: z.uuid().optional(),
  defaultFontName: z.string().optional(),
  sidebarCollapsed: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
