import fc from 'fast-check';
import {
  buildGhosttyTheme,
  buildItermColors,
  SAMPLE_COLORS,
} from '../../../test/builders/buildThemeFile';
import { buildLocalFile } from '../../../test/fakes/fakeFiles';
import { themeColorsSchema } from '../../types/theme.types';
import { DEFAULT_DARK_THEME, DEFAULT_LIGHT_THEME } from './builtInThemes';
import { MAX_THEME_FILE_BYTES, readThemeFile } from './readThemeFile';

const colorArbitrary = fc.stringMatching(/^#[0-9a-f]{6}$/);
const colorsArbitrary = fc.record({
  background: colorArbitrary,
  foreground: colorArbitrary,
  cursor: colorArbitrary,
  palette: fc.array(colorArbitrary, { minLength: 16, maxLength: 16 }),
});

function readTheme(content, fileName = 'Dusk') {
  return readThemeFile(buildLocalFile(fileName, content));
}

describe.each([
  ['Ghostty', buildGhosttyTheme],
  ['iTerm2', buildItermColors],
])('a file in the %s format', (_format, buildText) => {
  it('round-trips its colours', () =>
    fc.assert(
      fc.asyncProperty(colorsArbitrary, async (colors) => {
        expect(await readTheme(buildText(colors))).toEqual({ name: 'Dusk', ...colors });
      }),
      { numRuns: 25 },
    ));

  it.each([
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['a byte order mark', (text) => `\ufeff${text}`],
    ['leading blank lines', (text) => `\n\n${text}`],
    ['spaces around each line', (text) => text.replaceAll('\n', ' \n  ')],
    ['no final newline', (text) => text.trimEnd()],
    [
      'upper-case keys',
      (text) => text.replace(/background|foreground/gi, (key) => key.toUpperCase()),
    ],
  ])('can have %s', async (_description, changeText) => {
    expect(await readTheme(changeText(buildText()))).toMatchObject(SAMPLE_COLORS);
  });

  it('gives valid colours or a theme error after any edit', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(450), fc.nat(30), fc.string(), async (offset, length, insertion) => {
        const text = buildText().slice(0, offset) + insertion + buildText().slice(offset + length);

        await readTheme(text).then(
          (theme) => expect(themeColorsSchema.safeParse(theme).success).toBe(true),
          (error) => expect(error.code).toMatch(/^theme/),
        );
      }),
    ));
});

describe('a Ghostty theme', () => {
  const readWithLine = (line) => readTheme(buildGhosttyTheme() + line);

  it.each([
    ['#ABC', '#aabbcc'],
    ['1a2B3c', '#1a2b3c'],
    ['"#1a2b3c"', '#1a2b3c'],
    ['#1a2b3c  # darker', '#1a2b3c'],
    ['#fff000800', '#ff0080'],
    ['#ffff00008080', '#ff0080'],
  ])('can write a colour as %s', async (value, background) => {
    expect(await readWithLine(`background=${value}`)).toMatchObject({ background });
  });

  it.each(['10', '0xA', '0o12', '0b1010'])('can write palette index 10 as %s', async (index) => {
    expect((await readWithLine(`palette = ${index} = #123456`)).palette[10]).toBe('#123456');
  });

  it.each([
    '# background = red',
    'font-family = Menlo',
    'background-opacity = 0.9',
    'palette = 200=#123456',
  ])('is not changed by the line %s', async (line) => {
    expect(await readWithLine(line)).toMatchObject(SAMPLE_COLORS);
  });

  it('takes its cursor colour from the text when it follows the cell', async () => {
    const theme = await readWithLine('cursor-color = cell-foreground');

    expect(theme.cursor).toBe(SAMPLE_COLORS.foreground);
  });

  it.each([
    ['#000000', DEFAULT_DARK_THEME],
    ['#ffffff', DEFAULT_LIGHT_THEME],
  ])('without a palette gets one that suits %s', async (background, { palette }) => {
    const theme = await readTheme(`background = ${background}\nforeground = #808080`);

    expect(theme.palette).toEqual(palette);
  });

  it.each([
    ['background = tomato', 'themeColorInvalid'],
    ['background = #11223344', 'themeColorInvalid'],
    ['foreground = cell-background', 'themeColorInvalid'],
    ['selection-background = rgb:00/11/22', 'themeColorInvalid'],
    ['palette = 3=#12345g', 'themeColorInvalid'],
    ['palette =', 'themePaletteEntryInvalid'],
    ['palette = #123456', 'themePaletteEntryInvalid'],
    ['palette = 256=#123456', 'themePaletteEntryInvalid'],
    ['palette 3=#123456', 'themeSyntaxInvalid'],
  ])('is refused with the number of the line %s', async (line, code) => {
    await expect(readTheme(`# Dusk\r\n\r\n${line}\r\n`)).rejects.toMatchObject({
      code,
      parameters: { lineNumber: 3 },
    });
  });

  it.each(['background', 'foreground'])('is refused without its %s', async (key) => {
    await expect(readTheme(buildGhosttyTheme().replace(key, '#'))).rejects.toMatchObject({
      code: 'themeKeyMissing',
      parameters: { key },
    });
  });
});

describe('an iTerm2 theme', () => {
  const readWithChange = (pattern, replacement) =>
    readTheme(buildItermColors().replace(pattern, replacement));

  it.each(['<integer>1</integer>', '<real>1e0</real>', '<!-- x --><real>1.00001</real>'])(
    'can write a component as %s',
    async (element) => {
      expect((await readWithChange(/<real>.*/, element)).background).toBe('#ff1b2e');
    },
  );

  it('has its Display P3 colours converted to sRGB', async () => {
    const text = buildItermColors({ ...SAMPLE_COLORS, background: '#ea3323' });

    expect((await readTheme(text.replace('sRGB', 'P3'))).background).toBe('#ff0000');
  });

  it.each(['Background Color (Dark)', 'Background\u00a0Color'])(
    'can write a key as %j',
    async (key) => {
      const theme = await readWithChange('Background Color', key);

      expect(theme.background).toBe(SAMPLE_COLORS.background);
    },
  );

  it.each([
    ['<real>0,5</real>', 'themeComponentInvalid'],
    ['<real>128</real>', 'themeComponentInvalid'],
    ['<real/>', 'themeComponentInvalid'],
    ['<real>0.5</key>', 'themeSyntaxInvalid'],
  ])('is refused with the number of the line %s', async (element, code) => {
    const text = `\n\n${buildItermColors().replace(/<real>.*/, element)}`;

    await expect(readTheme(text)).rejects.toMatchObject({ code, parameters: { lineNumber: 10 } });
  });

  it.each([
    ['Foreground Color', 'Foreground Color'],
    ['Green Component', 'Background Color › Green Component'],
  ])('is refused without its %s', async (removedKey, key) => {
    await expect(readWithChange(removedKey, 'Other')).rejects.toMatchObject({
      code: 'themeKeyMissing',
      parameters: { key },
    });
  });
});

it.each([
  ['Dusk.itermcolors', 'Dusk'],
  ['Dusk.ITERMCOLORS.txt', 'Dusk'],
  ['Dusk.256', 'Dusk.256'],
])('names the theme in the file %s "%s"', async (fileName, name) => {
  expect(await readTheme(buildGhosttyTheme(), fileName)).toMatchObject({ name });
});

it('refuses an empty file', async () => {
  await expect(readTheme('\n')).rejects.toMatchObject({ code: 'themeFileEmpty' });
});

it('refuses a binary file', async () => {
  await expect(readTheme('bplist00\0')).rejects.toMatchObject({ code: 'themeFormatUnsupported' });
});

it('refuses a file over 1 MB without reading it', async () => {
  const file = { name: 'Dusk', sizeBytes: MAX_THEME_FILE_BYTES + 1, readBytes: jest.fn() };

  await expect(readThemeFile(file)).rejects.toMatchObject({ code: 'themeFileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
