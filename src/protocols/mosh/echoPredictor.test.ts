import { encodeUtf8 } from '../../utils/encoding';
import { applyHostOutput } from './applyHostOutput';
import { createEchoPredictor } from './echoPredictor';
import { createBlankScreen } from './screen';

const LEFT_KEY = '\x1bOD';
const BACKSPACE_KEY = '\x7f';

function createSession(prompt = '$ ') {
  const predictor = createEchoPredictor();
  let screen = applyHostOutput(createBlankScreen({ columns: 20, rows: 3 }), prompt);
  let stateNumber = 0;
  return {
    typeKeys(...keys: string[]) {
      keys.forEach((key) => predictor.predictInput(encodeUtf8(key), ++stateNumber));
    },
    /** By default the host has had time to echo every key. */
    receiveOutput(output: string, echoedStateNumber = stateNumber) {
      const previous = screen;
      screen = applyHostOutput({ ...screen, echoedStateNumber }, output);
      predictor.verifyPredictions(previous, screen);
    },
    /** Returns the cursor's row, with `^` inserted at the cursor. */
    readLine() {
      const { rows, cursor } = predictor.overlayPredictions(screen, { isUnderlined: false });
      const characters = rows[cursor.rowIndex]!.map(({ text }) => text || ' ');
      characters.splice(cursor.columnIndex, 0, '^');
      return characters.join('').trimEnd();
    },
  };
}

function createEchoingSession(prompt?: string) {
  const session = createSession(prompt);
  session.typeKeys('a');
  session.receiveOutput('a');
  return session;
}

describe('once the host has echoed a character', () => {
  it.each([
    ['characters', ['b', 'c'], '$ abc^'],
    ['a backspace', [BACKSPACE_KEY], '$ ^'],
    ['an insertion', ['c', LEFT_KEY, 'b'], '$ ab^c'],
    ['nothing for a backspace into the prompt', [BACKSPACE_KEY, BACKSPACE_KEY], '$ a^'],
    ['nothing for a wide character', ['漢'], '$ a^'],
    ['nothing for an escape sequence', ['\x1bOA'], '$ a^'],
    ['nothing for a paste', ['p'.repeat(101)], '$ a^'],
  ])('predicts %s', (_title, keys, expectedLine) => {
    const session = createEchoingSession();

    session.typeKeys(...keys);

    expect(session.readLine()).toBe(expectedLine);
  });

  it('does not repeat a character whose echo precedes its acknowledgement', () => {
    const session = createEchoingSession();
    session.typeKeys('b', 'c');

    session.receiveOutput('b', 1);

    expect(session.readLine()).toBe('$ abc^');
  });

  it('removes a prediction that the host does not echo', () => {
    const session = createEchoingSession();
    session.typeKeys('b');

    session.receiveOutput('');

    expect(session.readLine()).toBe('$ a^');
  });

  it('does not move a pane border', () => {
    const session = createEchoingSession('$         │ pane\x1b[1;3H');

    session.typeKeys('b');

    expect(session.readLine()).toBe('$ ab^      │ pane');
  });
});

describe('a password stays hidden', () => {
  it('at a prompt that follows Enter', () => {
    const session = createEchoingSession();
    session.typeKeys('\r');
    session.receiveOutput('\r\nPassword: ');

    session.typeKeys(...'secret');

    expect(session.readLine()).toBe('Password: ^');
  });

  it('when it is typed ahead and starts as the prompt ends', () => {
    const session = createEchoingSession();
    session.typeKeys('\r', ...'Nsecret');

    session.receiveOutput('\r\nPIN', 2);

    expect(session.readLine()).toBe('PIN^');
  });

  it('at a prompt that appears without Enter', () => {
    const session = createEchoingSession();
    session.receiveOutput(' PIN: ');

    session.typeKeys(...'1234');

    expect(session.readLine()).toBe('$ a PIN: ^');
  });

  it.each(['*', 'x', '•'])('when it starts with the mask character %s', (mask) => {
    const session = createSession('Password: ');
    session.typeKeys(mask);
    session.receiveOutput(mask);

    session.typeKeys(...'secret');

    expect(session.readLine()).toBe(`Password: ${mask}^`);
  });

  it('when the cursor only moves over a matching character', () => {
    const session = createSession('s\r');
    session.typeKeys('s');
    session.receiveOutput('\x1b[1;2H');

    session.typeKeys(...'ecret');

    expect(session.readLine()).toBe('s^');
  });
});
