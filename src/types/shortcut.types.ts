import * as z from 'zod';

/** The values of `KeyboardEvent.key` that are not characters and that a terminal can send. */
export const namedKeySchema = z.enum([
  'Escape',
  'Tab',
  'Enter',
  'Backspace',
  'Delete',
  'Insert',
  'ArrowLeft',
  'ArrowDown',
  'ArrowUp',
  'ArrowRight',
  'Home',
  'End',
  'PageUp',
  'PageDown',
  'F1',
  'F2',
  'F3',
  'F4',
  'F5',
  'F6',
  'F7',
  'F8',
  'F9',
  'F10',
  'F11',
  'F12',
]);

const keyPressSchema = z.object({
  /** A named key or one character. */
  key: z.union([namedKeySchema, z.string().regex(/^.$/u)]),
  ctrl: z.boolean().optional(),
  alt: z.boolean().optional(),
  shift: z.boolean().optional(),
});

/** One key combination, or text that is sent as typed. */
export const terminalInputSchema = z.union([keyPressSchema, z.object({ text: z.string().min(1) })]);

export const shortcutDraftSchema = z.object({
  label: z.string().trim().min(1),
  steps: z.array(terminalInputSchema).min(1),
});

export const shortcutSchema = shortcutDraftSchema.extend({
  id: z.uuid(),
  /** What `steps` send in normal cursor-key mode. */
  bytes: z.string(),
  order: z.int(),
});

export type KeyPress = z.infer<typeof keyPressSchema>;
export type TerminalInput = z.infer<typeof terminalInputSchema>;
export type ShortcutDraft = z.infer<typeof shortcutDraftSchema>;
export type Shortcut = z.infer<typeof shortcutSchema>;
