import { wcagContrast } from 'culori';
import { themeSchema } from '../../types/theme.types';
import { BUILT_IN_THEMES } from './builtInThemes';
import { hasReadableContrast, isDarkColor } from './colorConversion';

it('has at least 8 themes', () => {
  expect(BUILT_IN_THEMES.length).toBeGreaterThanOrEqual(8);
});

it('has a distinct id for each theme', () => {
  expect(new Set(BUILT_IN_THEMES.map(({ id }) => id)).size).toBe(BUILT_IN_THEMES.length);
});

describe.each(BUILT_IN_THEMES)('$name', (theme) => {
  const { background, foreground, cursor, palette } = theme;

  it('is a valid theme', () => {
    expect(themeSchema.parse(theme)).toEqual(theme);
  });

  it('has a text contrast of at least 7', () => {
    expect(wcagContrast(foreground, background)).toBeGreaterThanOrEqual(7);
  });

  it('has readable colours, apart from those that programs use as a background', () => {
    const backgroundIndexes = isDarkColor(background) ? [0] : [7, 15];
    const colors = [
      cursor,
      ...palette.filter((_color, index) => !backgroundIndexes.includes(index)),
    ];

    expect(colors.filter((color) => !hasReadableContrast(color, background))).toEqual([]);
  });
});
