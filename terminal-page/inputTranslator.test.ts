import fc from 'fast-check';
import type { FieldEvent } from './inputTranslator';
import { FIELD_PADDING, INITIAL_FIELD_STATE, translateFieldEvent } from './inputTranslator';

function createField() {
  let state = INITIAL_FIELD_STATE;
  let sentText = '';

  function dispatchEvent(event: FieldEvent) {
    const translation = translateFieldEvent(state, event);
    state = translation.state;
    sentText += translation.text;
  }
  const setValue = (value: string) => dispatchEvent({ type: 'input', value });

  return {
    dispatchEvent,
    setValue,
    getValue: () => state.value,
    getSentText: () => sentText,
    /** The line that a shell would hold. */
    getLine: () =>
      Array.from(sentText)
        .reduce<string[]>((line, key) => (key === '\x7f' ? line.slice(0, -1) : [...line, key]), [])
        .join(''),
    setTexts: (...texts: string[]) => texts.forEach((text) => setValue(FIELD_PADDING + text)),
    typeText: (text: string) => Array.from(text).forEach((key) => setValue(state.value + key)),
    pressBackspace: () => setValue(state.value.slice(0, -1)),
    pressEnter() {
      dispatchEvent({ type: 'key' });
      sentText += '\r';
    },
  };
}

describe('composition', () => {
  function composeText(...texts: string[]) {
    const field = createField();
    field.dispatchEvent({ type: 'compositionStart' });
    field.setTexts(...texts);
    return field;
  }

  it('sends a word once when Enter arrives before compositionend', () => {
    const field = composeText('l', 'ls');
    field.pressEnter();
    field.dispatchEvent({ type: 'compositionEnd', value: `${FIELD_PADDING}ls` });
    expect(field.getSentText()).toBe('\x6c\x73\x0d');
  });

  it('sends a composed letter at once', () => {
    expect(composeText('q').getSentText()).toBe('q');
  });

  it('ignores the deletion with which WebKit commits a word', () => {
    const field = composeText('ls');
    field.pressEnter();
    field.dispatchEvent({
      type: 'input',
      value: FIELD_PADDING,
      inputType: 'deleteCompositionText',
    });
    field.setTexts('ls');
    expect(field.getSentText()).toBe('ls\r');
  });

  it('clears the field when the composition ends after Enter', () => {
    const field = composeText('ls');
    field.pressEnter();
    field.dispatchEvent({ type: 'compositionEnd', value: field.getValue() });
    expect(field.getValue()).toBe(FIELD_PADDING);
  });
});

it.each([
  ['Hangul without composition events', ['ㅎ', '하', '한', '한ㄱ', '한그', '한글'], '한글'],
  ['a kana conversion', ['に', 'にほ', 'にほん', '日本'], '日本'],
  ['Vietnamese Telex', ['vie', 'viê', 'viêt', 'việt'], 'việt'],
  ['a replaced emoji', ['a😀', 'a😁'], 'a😁'],
  ['a dash made of two hyphens', ['-', '—', '—a'], '--a'],
  ['a dash inserted after a deletion', ['-', '', '—'], '--'],
  ['Backspace after a dash', ['-', '—', ''], '-'],
  ['an ellipsis', ['.', '..', '…'], '...'],
  ['curly quotes', ['“', '“it', '“it’', '“it’s”'], '"it\'s"'],
  ['a capitalized word', ['git', 'Git '], 'git '],
  ['a typed capital', ['G', 'Gi'], 'Gi'],
  ['two spaces turned into a full stop at once', ['ok ', 'ok. '], 'ok  '],
  ['two spaces turned into a full stop, then a space', ['ok ', 'ok.', 'ok. '], 'ok  '],
  ['two spaces turned into a deletion, then a full stop', ['ok ', 'ok', 'ok. '], 'ok  '],
  ['a typed full stop', ['cd ', 'cd .', 'cd . '], 'cd . '],
  ['a no-break space', ['a\u00a0b'], 'a b'],
])('gives the typed line for %s', (_name, texts, expectedLine) => {
  const field = createField();
  field.setTexts(...texts);
  expect(field.getLine()).toBe(expectedLine);
});

it('deletes back into the previous word', () => {
  const field = createField();
  field.typeText('hello ');
  field.pressBackspace();
  field.pressBackspace();
  field.typeText('p');
  expect(field.getLine()).toBe('hellp');
});

it('repeats a held Backspace after a paste without limit', () => {
  const field = createField();
  field.dispatchEvent({ type: 'reset' });
  Array.from({ length: 500 }, field.pressBackspace);
  expect(field.getSentText()).toBe('\x7f'.repeat(500));
});

it('sends one deletion when a word deletion takes all of the padding', () => {
  const field = createField();
  field.setValue('');
  expect(field.getSentText()).toBe('\x7f');
});

it('sends one deletion for a letter with its combining mark', () => {
  const field = createField();
  field.setTexts('e\u0301', '');
  expect(field.getSentText()).toBe('e\u0301\x7f');
});

it('sends a line break in the field as Enter', () => {
  const field = createField();
  field.typeText('ls\npwd\n');
  expect(field.getSentText()).toBe('ls\rpwd\r');
});

it('keeps the remote line equal to the field through any rewrites', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '/', '한', '😀', '😁') });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (texts) => {
      const field = createField();
      field.setTexts(...texts);
      expect(field.getLine()).toBe(texts.at(-1));
    }),
  );
});
