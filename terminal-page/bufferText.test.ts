import { createHeadlessScreen } from '../test/support/createHeadlessScreen';
import {
  cleanSelectedText,
  findLink,
  findWordRange,
  readPreviewLines,
  readRange,
  readRow,
} from './bufferText';

async function createGrid(output: string) {
  const screen = createHeadlessScreen({ columns: 20, rows: 8 });
  screen.write(output);
  await screen.flush();
  return screen.terminal;
}

describe('findLink', () => {
  it.each([
    ['a wrapped link', 'https://example.test/a/b?c=d', 22, 'https://example.test/a/b?c=d'],
    ['a link repainted as two rows', 'https://example.test\r\n/a b', 3, 'https://example.test/a'],
    ['a link in a sentence', '(http://a.test).', 5, 'http://a.test'],
    ['a link with parentheses', 'http://a.test/b_(c)', 5, 'http://a.test/b_(c)'],
    ['a link after wide characters', '日本 http://a.test', 6, 'http://a.test'],
  ])('finds %s', async (_name, output, index, expectedUrl) => {
    expect(findLink(await createGrid(output), index)).toBe(expectedUrl);
  });

  it.each(['file:///etc/hosts', 'javascript:alert(1)', 'tel:123', 'see http://a.test'])(
    'finds no link at the start of %s',
    async (output) => {
      expect(findLink(await createGrid(output), 1)).toBeUndefined();
    },
  );
});

describe('after the alternate screen became narrower', () => {
  async function createNarrowedGrid() {
    const grid = await createGrid('\x1b[?1049hfirst cut off\r\nother cut off');
    grid.resize(5, 8);
    return grid;
  }

  it('reads no cell beyond the width', async () => {
    expect(readRow(await createNarrowedGrid(), 0)).toBe('first');
  });

  it('copies no cell beyond the width', async () => {
    const selection = { start: { x: 1, y: 0 }, end: { x: 3, y: 1 } };

    expect(readRange(await createNarrowedGrid(), selection)).toBe('irst\noth');
  });
});

it('selects a path as one word, without its quotes', async () => {
  expect(findWordRange(await createGrid('cat "src/a.ts" b'), 8)).toEqual({
    startIndex: 5,
    endIndex: 12,
  });
});

it('copies a line wrapped inside a zellij frame as one', () => {
  expect(cleanSelectedText('abcd│\n│ef  │\n│gh  │', 'zellij')).toBe('abcdef\ngh');
});

describe('readPreviewLines', () => {
  it('returns the last four lines that have content', async () => {
    const grid = await createGrid('1\r\n2\r\n\r\n3\r\n────\r\n4\r\n5');
    expect(readPreviewLines(grid)).toEqual(['2', '3', '4', '5']);
  });

  it('omits the tmux status line', async () => {
    expect(readPreviewLines(await createGrid('ok\x1b[8H[work] 0:bash'), 'tmux')).toEqual(['ok']);
  });
});
