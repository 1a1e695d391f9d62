import { encodeInput } from '../src/services/terminal/keyEncoding';
import type { KeyDown } from './keyTranslator';
import { isHardwareCharacter, translateKeyDown } from './keyTranslator';

function buildKeyDown(event: Partial<KeyDown>) {
  const modifiers = { ctrlKey: false, altKey: false, shiftKey: false, metaKey: false };
  return { key: '', code: '', keyCode: 0, ...modifiers, ...event };
}

function translateKey(event: Partial<KeyDown>) {
  return translateKeyDown(buildKeyDown(event));
}

it.each([
  ['Enter', { key: 'Enter' }, '\r'],
  ['Ctrl-C', { key: 'c', code: 'KeyC', ctrlKey: true }, '\x03'],
  ['Ctrl-C on a Cyrillic layout', { key: 'с', code: 'KeyC', ctrlKey: true }, '\x03'],
  ['Ctrl-A on an AZERTY layout', { key: 'a', code: 'KeyQ', ctrlKey: true }, '\x01'],
  ['Option-B', { key: '∫', code: 'KeyB', altKey: true }, '\x1bb'],
  ['Alt-Backspace', { key: 'Backspace', altKey: true }, '\x1b\x7f'],
])('sends %s', (_name, event, expectedText) => {
  const action = translateKey(event);
  expect(action?.type === 'key' && encodeInput(action.keyPress)).toBe(expectedText);
});

it.each([
  ['a letter', { key: 'a', code: 'KeyA' }],
  ['Backspace', { key: 'Backspace' }],
  ['Ctrl alone', { key: 'Control', code: 'ControlLeft', ctrlKey: true }],
  ['the Enter that confirms a conversion', { key: 'Enter', keyCode: 229 }],
  ['Option-L on a German layout', { key: '@', code: 'KeyL', altKey: true }],
])('leaves %s to the field', (_name, event) => {
  expect(translateKey(event)).toBeUndefined();
});

it.each([
  { key: 'k', metaKey: true },
  { key: 'K', ctrlKey: true, shiftKey: true },
])('reports %j as a command for the app', (event) => {
  expect(translateKey(event)).toEqual({ type: 'command', key: 'k' });
});

it.each([
  ['a letter', true, { key: 'a', code: 'KeyA' }],
  ['a shifted symbol', true, { key: '"', code: 'Quote', shiftKey: true }],
  ['a letter that an input method consumes', false, { key: 'n', code: 'KeyN', keyCode: 229 }],
  ['a letter without a physical key', false, { key: 'n', code: 'Unidentified' }],
  ['a Hangul letter', false, { key: 'ㅎ', code: 'KeyG' }],
  ['a dead key', false, { key: 'Dead', code: 'Quote' }],
  ['Ctrl-C', false, { key: 'c', code: 'KeyC', ctrlKey: true }],
])('isHardwareCharacter of %s is %s', (_name, expected, event) => {
  expect(isHardwareCharacter(buildKeyDown(event))).toBe(expected);
});
