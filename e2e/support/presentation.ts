import * as z from 'zod';

/** Sizes and safe-area insets in points, as on an iPhone 14, a small Android and an iPad Air. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  small: { width: 360, height: 640, insets: { top: 24, bottom: 0, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};

export const FONT_SCALES = { 'default-text': 1, 'large-text': 2 };

export const presentationSchema = z.object({
  appearance: z.enum(['dark', 'light']).default('dark'),
  language: z.string().default('en'),
  textSize: z.enum(['default-text', 'large-text']).default('default-text'),
  viewportName: z.enum(['phone', 'small', 'landscape', 'tablet']).default('phone'),
});

export type Presentation = z.infer<typeof presentationSchema>;

export const DEFAULT_PRESENTATION = presentationSchema.parse({});
export const LARGE_TEXT: Partial<Presentation> = { textSize: 'large-text' };
