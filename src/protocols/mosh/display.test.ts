import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createHeadlessScreen } from '../../../test/support/createHeadlessScreen';
import { decodeUtf8 } from '../../utils/encoding';
import { applyHostOutput } from './applyHostOutput';
import { createDisplay } from './display';
import { createBlankScreen } from './screen';

const SIZE = { columns: 10, rows: 4 };
const BLANK_SCREEN = createBlankScreen(SIZE);

function showOutputs(...hostOutputs: string[]) {
  const chunks: string[] = [];
  const display = createDisplay(SIZE, (bytes) => chunks.push(decodeUtf8(bytes)));
  let screen = BLANK_SCREEN;
  for (const hostOutput of hostOutputs) {
    screen = applyHostOutput(screen, hostOutput);
    display.showScreen(screen);
  }
  return { display, chunks };
}

async function emulateTerminal(chunks: string[], size = SIZE) {
  const screen = createHeadlessScreen(size);
  screen.write(chunks.join(''));
  await screen.flush();
  return screen;
}

async function describeTerminal(chunks: string[]) {
  const { active: buffer } = (await emulateTerminal(chunks)).terminal.buffer;
  const rows = range(SIZE.rows).map((rowIndex) =>
    range(SIZE.columns).map((columnIndex) => {
      const cell = buffer.getLine(buffer.baseY + rowIndex)!.getCell(columnIndex)!;
      return [cell.getChars() || ' ', cell.getFgColor(), cell.getBgColor(), cell.isBold()].join();
    }),
  );
  return { rows, cursor: [buffer.cursorY, Math.min(buffer.cursorX, SIZE.columns - 1)] };
}

it.each([
  ['a deferred wrap', '0123456789ab'],
  ['a full last row', '\x1b[4;1H0123456789'],
  ['wide and combining characters', '漢e\u0301😀x'],
  ['a combining character in the last column', '012345678e\u0301'],
  ['a backspace', 'abc\b\bX'],
  ['a scroll', 'a\r\nb\r\nc\r\nd\r\ne'],
  ['a scroll inside a region', 'a\r\nb\r\nc\r\nd\x1b[2;3r\x1b[3;1H\n\x1b[r'],
  ['an erase with an RGB background', 'abcdef\r\x1b[0;1;38;5;44;48;2;1;2;3m\x1b[3X'],
  ['an unknown OSC', '\x1b]8;;https://example.com\x1b\\link'],
])('shows %s as xterm.js does', async (_title, hostOutput) => {
  const { chunks } = showOutputs(hostOutput);

  expect(await describeTerminal(chunks)).toEqual(await describeTerminal([hostOutput]));
});

it('shows any series of diffs as xterm.js does', async () => {
  const styles = fc.constantFrom('0', '0;1;31', '0;44', '0;38;5;41', '0;48;2;9;8;7');
  const operations = fc.constantFrom(
    'ab',
    'é─ c',
    '0123456789',
    '\n',
    '\x1b[K',
    '\x1b[2X',
    '\x1b[2J',
  );
  const diffs = fc
    .tuple(fc.nat(SIZE.rows), fc.nat(SIZE.columns), styles, operations)
    .map(([row, column, style, operation]) => `\x1b[${row};${column}H\x1b[${style}m${operation}`);

  await fc.assert(
    fc.asyncProperty(fc.array(diffs), async (hostOutputs) => {
      const { chunks } = showOutputs(...hostOutputs);

      expect(await describeTerminal(chunks)).toEqual(await describeTerminal(hostOutputs));
    }),
  );
});

it('redraws only the rows that changed', () => {
  const { chunks } = showOutputs('first\r\nsecond', '!');

  expect(chunks[1]).toContain('second!');
  expect(chunks[1]).not.toContain('first');
});

it('switches from one mouse mode to another', async () => {
  const { chunks } = showOutputs('\x1b[?1003h', '\x1b[?1003l\x1b[?1000h');

  expect((await emulateTerminal(chunks)).terminal.modes.mouseTrackingMode).toBe('vt200');
});

it('forwards the title', () => {
  expect(showOutputs('', '\x1b]0;build\x07').chunks[1]).toBe('\x1b]2;build\x07');
});

it('repaints text and modes on a new terminal', async () => {
  const { display, chunks } = showOutputs('\x1b[?2004hone', '\r\ntwo');

  display.repaintScreen();

  const screen = await emulateTerminal(chunks.slice(-1));
  expect(screen.readText()).toBe('one\ntwo');
  expect(screen.terminal.modes.bracketedPasteMode).toBe(true);
});

describe.each([
  ['bell', '\x07'],
  ['clipboard write', '\x1b]52;c;aGk=\x07'],
])('a %s', (_title, sequence) => {
  it('is emitted once for overlapping diffs', () => {
    const { display, chunks } = showOutputs(sequence);

    display.showScreen(applyHostOutput(BLANK_SCREEN, `${sequence}a`));

    expect(chunks.map((chunk) => chunk.includes(sequence))).toEqual([true, false]);
  });

  it('is not repeated by a repaint', () => {
    const { display, chunks } = showOutputs(sequence);

    display.repaintScreen();

    expect(chunks[1]).not.toContain(sequence);
  });
});

it('clips the screen while a resize is in flight', async () => {
  const { display, chunks } = showOutputs('abc漢def\r\n2\r\n3');
  const size = { columns: 4, rows: 2 };

  display.setSize(size);

  expect((await emulateTerminal(chunks.slice(-1), size)).readLines()).toEqual(['abc', '2']);
});

it('emits only the latest screen after a pause', async () => {
  const { display, chunks } = showOutputs();
  display.setPaused(true);
  display.showScreen(applyHostOutput(BLANK_SCREEN, 'earlier'));
  display.showScreen(applyHostOutput(BLANK_SCREEN, 'latest'));

  display.setPaused(false);

  expect(chunks).toEqual([expect.stringContaining('latest')]);
});

it.each([
  ['a wrap', ['0123456789ab'], true],
  ['a wrap after a wide character', ['01234567漢ab'], true],
  ['a change to both wrapped rows', ['0123456789ab', 'c\x1b[HX'], true],
  ['a full row and a line break', ['0123456789\r\nab'], false],
  ['erasing the wrapped row', ['0123456789ab', '\x1b[H\x1b[K'], false],
])(
  'after %s, tells the terminal whether row 2 continues row 1',
  async (_name, outputs, isWrapped) => {
    const { terminal } = await emulateTerminal(showOutputs(...outputs).chunks);
    expect(terminal.buffer.active.getLine(1)?.isWrapped).toBe(isWrapped);
  },
);
