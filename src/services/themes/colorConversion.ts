import { formatHex, hsl, wcagContrast } from 'culori';

const FULL_CIRCLE_DEGREES = 360;
/** WCAG 2.2, success criterion 1.4.3. */
const MIN_TEXT_CONTRAST_RATIO = 4.5;

/** Each channel is from 0 to 1. */
export interface HslColor {
  hue: number;
  saturation: number;
  lightness: number;
}

export function convertHexToHsl(hexColor: string): HslColor {
  const { h = 0, s = 0, l = 0 } = hsl(hexColor) ?? {};
  return { hue: h / FULL_CIRCLE_DEGREES, saturation: s, lightness: l };
}

export function convertHslToHex({ hue, saturation, lightness }: HslColor): string {
  return formatHex({ mode: 'hsl', h: hue * FULL_CIRCLE_DEGREES, s: saturation, l: lightness });
}

export function hasReadableContrast(textColor: string, backgroundColor: string): boolean {
  return wcagContrast(textColor, backgroundColor) >= MIN_TEXT_CONTRAST_RATIO;
}

export function isDarkColor(hexColor: string): boolean {
  return wcagContrast(hexColor, 'white') > wcagContrast(hexColor, 'black');
}
