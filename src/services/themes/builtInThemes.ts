import type { Theme } from '../../types/theme.types';

interface ThemeDefinition extends Pick<Theme, 'name' | 'background' | 'foreground' | 'cursor'> {
  /** Black, red, green, yellow, blue, magenta, cyan and white. */
  normal: string;
  bright: string;
}

/** Hosts store the id, so a theme's `serialNumber` must never change. */
function defineTheme(serialNumber: number, { normal, bright, ...fields }: ThemeDefinition): Theme {
  const id = `7e000000-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
  return { ...fields, id, source: 'builtin', palette: `${normal} ${bright}`.split(' ') };
}

export const DEFAULT_DARK_THEME = defineTheme(1, {
  name: 'Harbor',
  background: '#0a101e',
  foreground: '#dce4f0',
  cursor: '#6ba6ff',
  normal: '#1a2336 #fb8a8a #4ade80 #fbbf24 #6ba6ff #b9a2ff #4fd8eb #cbd5e1',
  bright: '#7c8ba3 #fca5a5 #86efac #fde68a #9cc4ff #d4c6ff #99ecf7 #f8fafc',
});

export const DEFAULT_LIGHT_THEME = defineTheme(2, {
  name: 'Daylight',
  background: '#fafbfd',
  foreground: '#1e293b',
  cursor: '#2563eb',
  normal: '#0b1120 #c22626 #18803f #9a5b08 #1d55dc #7435dc #0e7490 #d3dae5',
  bright: '#5f6f86 #a51515 #11662f #7d4606 #1740b0 #5b21b6 #0b5b72 #ffffff',
});

export const BUILT_IN_THEMES: readonly Theme[] = [
  DEFAULT_DARK_THEME,
  DEFAULT_LIGHT_THEME,
  defineTheme(3, {
    name: 'Ember',
    background: '#1d1512',
    foreground: '#f0e0cc',
    cursor: '#f5a552',
    normal: '#30241e #f4735e #b5c266 #f5b256 #85adb9 #d990a6 #8fc4a3 #d9c7b0',
    bright: '#9a8574 #ff9783 #cfdb8a #ffcf87 #a8cad4 #edb2c3 #b2dec2 #fff5e6',
  }),
  defineTheme(4, {
    name: 'Kelp',
    background: '#0b1a17',
    foreground: '#d6ebe1',
    cursor: '#6fd6a0',
    normal: '#172c27 #f28b85 #6fd6a0 #e3c778 #72b4dc #bd9fdd #62d2ca #bdd4c9',
    bright: '#6d9085 #ffaea8 #9beabf #f3dfa3 #9ccfee #d6bfee #92e8e1 #f1fbf6',
  }),
  defineTheme(5, {
    name: 'Urchin',
    background: '#1c162b',
    foreground: '#e7e0f5',
    cursor: '#e3a1f2',
    normal: '#2d2542 #f784a3 #97dfa4 #f3d391 #92aefb #d29cf5 #87dbdc #cfc6e3',
    bright: '#8e83ad #ffa9c0 #b9f0c2 #fde7b8 #b6c9ff #e5c0ff #b0eeee #fbf8ff',
  }),
  defineTheme(6, {
    name: 'Sailcloth',
    background: '#f8f1e1',
    foreground: '#3a3126',
    cursor: '#b0501c',
    normal: '#1c160f #b5352a #4c751b #8c6100 #25649f #963f83 #17736f #ddd2ba',
    bright: '#74685a #962218 #3a5d11 #714d00 #184e82 #7a2c69 #0d5a57 #fffcf4',
  }),
  defineTheme(7, {
    name: 'Abyss',
    background: '#000000',
    foreground: '#f2f4f7',
    cursor: '#ffffff',
    normal: '#1b1d21 #ff7878 #5df08d #ffdd57 #78b4ff #f095ff #5ceaf5 #d8dce3',
    bright: '#969ca8 #ffa3a3 #9cfab9 #ffec9c #a8cfff #f7bfff #a3f5fb #ffffff',
  }),
  defineTheme(8, {
    name: 'Lagoon',
    background: '#07283a',
    foreground: '#d8eef7',
    cursor: '#ffb08a',
    normal: '#113a50 #ff8f80 #7be0b0 #f8d477 #74bdfa #dda6ee #5fdfe8 #bad5e1',
    bright: '#749db1 #ffb3a8 #a6f0cd #ffe6a6 #a3d5ff #edc6f8 #9aeff4 #f4fcff',
  }),
  defineTheme(9, {
    name: 'Basalt',
    background: '#202225',
    foreground: '#dcdee1',
    cursor: '#c9cdd3',
    normal: '#303338 #e58a86 #9dc28d #dfc080 #8badd6 #bf9fcb #86c0bf #c3c6cb',
    bright: '#8b9098 #f2aaa6 #b9d8ab #eed6a3 #abc6e7 #d5bbde #a8d6d5 #f6f7f8',
  }),
  defineTheme(10, {
    name: 'Sea Glass',
    background: '#e9f4f0',
    foreground: '#1b3833',
    cursor: '#0d7268',
    normal: '#091c19 #b8323f #1a7444 #835f05 #1f62ad #8442a8 #0c6f7c #c2d8d1',
    bright: '#506d67 #99202c #105c33 #694b02 #144c8c #6a2e8b #075762 #fbfffd',
  }),
];
