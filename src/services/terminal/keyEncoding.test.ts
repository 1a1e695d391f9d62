import { encodeInput } from './keyEncoding';

it.each([
  [{ key: 'Escape' }, '\x1b'],
  [{ key: 'Tab', shift: true }, '\x1b[Z'],
  [{ key: 'Enter', shift: true }, '\x1b\r'],
  [{ key: 'ArrowUp' }, '\x1b[A'],
  [{ key: 'ArrowLeft', ctrl: true }, '\x1b[1;5D'],
  [{ key: 'PageUp' }, '\x1b[5~'],
  [{ key: 'Delete', alt: true, shift: true }, '\x1b[3;4~'],
  [{ key: 'F1' }, '\x1bOP'],
  [{ key: 'F12' }, '\x1b[24~'],
  [{ key: 'C', ctrl: true }, '\x03'],
  [{ key: '[', ctrl: true }, '\x1b'],
  [{ key: ' ', ctrl: true }, '\0'],
  [{ key: 'x', ctrl: true, alt: true }, '\x1b\x18'],
  [{ key: 'é', ctrl: true }, 'é'],
  [{ text: 'a\r\nb\n\\e' }, 'a\rb\r\\e'],
])('encodes %j as %j', (input, expectedText) => {
  expect(encodeInput(input)).toBe(expectedText);
});
