import * as z from 'zod';

export const PALETTE_SIZE = 16;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const themeColorsSchema = z.object({
  background: hexColorSchema,
  foreground: hexColorSchema,
  cursor: hexColorSchema,
  /** The eight ANSI colours, then their bright versions. */
  palette: z.array(hexColorSchema).length(PALETTE_SIZE),
});

export const themeSchema = themeColorsSchema.extend({
  id: z.uuid(),
  name: z.string().trim().min(1),
  source: z.enum(['builtin', 'imported', 'custom']),
  /** Absent for a built-in theme. */
  createdAt: z.iso.datetime().optional(),
});

export type ThemeColors = z.infer<typeof themeColorsSchema>;
export type Theme = z.infer<typeof themeSchema>;
export type ThemeDraft = ThemeColors & Pick<Theme, 'name'>;
