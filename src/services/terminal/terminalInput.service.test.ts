import { startFakeTerminal } from '../../../test/support/startFakeTerminal';
import type { TerminalInputService } from './terminalInput.service';
import { DOUBLE_TAP_INTERVAL_MS, SUBMIT_DELAY_MS } from './terminalInput.service';

const ENABLE_BRACKETED_PASTE = '\x1b[?2004h';

let app: Awaited<ReturnType<typeof startFakeTerminal>>;
let service: TerminalInputService;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startFakeTerminal();
  service = app.terminalInputService;
});

function typeTexts(...texts: string[]) {
  texts.forEach((text) => service.sendTypedInput(app.sessionId, { text }));
}

describe('modifiers', () => {
  it.each([
    ['ctrl', '\x01bc'],
    ['alt', '\x1babc'],
  ] as const)('applies one tap of %s to the next character only', (name, expectedInput) => {
    service.tapModifier(name);
    typeTexts('ab', 'c');
    expect(app.getInput()).toBe(expectedInput);
  });

  it('locks on a double tap', () => {
    service.tapModifier('ctrl');
    service.tapModifier('ctrl');
    typeTexts('a', 'b');
    expect(app.getInput()).toBe('\x01\x02');
  });

  it('turns off on a slow second tap', () => {
    service.tapModifier('ctrl');
    jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS);
    service.tapModifier('ctrl');
    expect(service.getModifiers().ctrl).toBe('off');
  });

  it('applies to a key of the key bar', () => {
    service.tapModifier('ctrl');
    service.sendKeys(app.sessionId, [{ key: 'ArrowLeft' }]);
    expect(app.getInput()).toBe('\x1b[1;5D');
  });
});

it.each([
  ['\x1b[?1h', '\x1bOA'],
  ['\x1b[?25;1h', '\x1bOA'],
  ['\x1b[?12h', '\x1b[A'],
  ['\x1b[?1h\x1b[?1l', '\x1b[A'],
  ['\x1b[?1h\x1bc', '\x1b[A'],
  ['\x1b[?1h\x1b[!p', '\x1b[A'],
])('after the output %j, arriving byte by byte, sends Up as %j', (output, expectedInput) => {
  app.printOutput(output, 1);
  service.sendKeys(app.sessionId, [{ key: 'ArrowUp' }]);
  expect(app.getInput()).toBe(expectedInput);
});

describe('paste', () => {
  it('sends 200 KB as one bracketed paste', () => {
    app.printOutput(ENABLE_BRACKETED_PASTE);
    service.pasteText(app.sessionId, 'line\n'.repeat(40_000));
    expect(app.getInput()).toBe(`\x1b[200~${'line\r'.repeat(40_000)}\x1b[201~`);
  });

  it.each([
    ['', 'a\nb', true],
    ['', 'a', false],
    [ENABLE_BRACKETED_PASTE, 'a\nb', false],
  ])('after the output %j, needs a confirmation for %j: %s', (output, text, isExpected) => {
    app.printOutput(output);
    expect(service.needsPasteConfirmation(app.sessionId, text)).toBe(isExpected);
  });

  it('is refused while the session is reconnecting', () => {
    app.behavior.dialResult = 'pending';
    app.getTerminal().loseConnection();
    expect(() => service.pasteText(app.sessionId, 'a')).toThrow(
      expect.objectContaining({ code: 'sessionNotLive' }),
    );
  });

  it('presses Enter after the brackets when submitting', async () => {
    app.printOutput(ENABLE_BRACKETED_PASTE);
    await Promise.all([
      service.submitText(app.sessionId, 'a'),
      jest.advanceTimersByTimeAsync(SUBMIT_DELAY_MS),
    ]);
    expect(app.getInput()).toBe('\x1b[200~a\x1b[201~\r');
  });
});
