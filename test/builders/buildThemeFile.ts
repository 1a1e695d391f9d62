import type { ThemeColors } from '../../src/types/theme.types';

export const SAMPLE_COLORS: ThemeColors = {
  background: '#201b2e',
  foreground: '#e9e2f4',
  cursor: '#ffc27a',
  palette: [
    ...['#2b2540', '#f07a94', '#93d9a0', '#f0cf8c', '#8eaaf5', '#cc98ee', '#83d5d6', '#cbc2de'],
    ...['#8a7fa8', '#ffa3b8', '#b4eabd', '#f9e2b3', '#b1c4fb', '#e0bbfa', '#abe8e8', '#f7f4fc'],
  ],
};

/** The background is on line 1, the foreground on line 2 and palette entry 0 on line 4. */
export function buildGhosttyTheme({ background, foreground, cursor, palette } = SAMPLE_COLORS) {
  return [
    `background = ${background}`,
    `foreground = ${foreground}`,
    `cursor-color = ${cursor}`,
    ...palette.map((color, index) => `palette = ${index}=${color}`),
    '',
  ].join('\n');
}

function buildItermColor(key: string, color: string): string[] {
  const components = ['Red', 'Green', 'Blue'].flatMap((name, index) => [
    `\t\t<key>${name} Component</key>`,
    `\t\t<real>${parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255}</real>`,
  ]);
  const colorSpace = ['\t\t<key>Color Space</key>', '\t\t<string>sRGB</string>'];
  return [`\t<key>${key}</key>`, '\t<dict>', ...components, ...colorSpace, '\t</dict>'];
}

/** The background comes first, and the value of its red component is on line 8. */
export function buildItermColors({ background, foreground, cursor, palette } = SAMPLE_COLORS) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">',
    '<plist version="1.0">',
    '<dict>',
    ...buildItermColor('Background Color', background),
    ...buildItermColor('Foreground Color', foreground),
    ...buildItermColor('Cursor Color', cursor),
    ...palette.flatMap((color, index) => buildItermColor(`Ansi ${index} Color`, color)),
    '</dict>',
    '</plist>',
    '',
  ].join('\n');
}
