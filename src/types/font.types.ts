import * as z from 'zod';

export const importedFontSchema = z.object({
  id: z.uuid(),
  source: z.literal('imported'),
  name: z.string().min(1),
  format: z.enum(['ttf', 'otf']),
  sizeBytes: z.int(),
  isMonospaced: z.boolean(),
});

export type ImportedFont = z.infer<typeof importedFontSchema>;

export interface BuiltInFont {
  id: 'jetBrainsMono' | 'firaCode' | 'ibmPlexMono';
  source: 'builtin';
  name: string;
}

/** Hosts and settings refer to a font by its `name`, which is unique. */
export type Font = BuiltInFont | ImportedFont;
