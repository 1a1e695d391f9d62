import { parseClipboardWrite } from './clipboardSequence';

it('decodes the text of a write', () => {
  expect(parseClipboardWrite(`c;${Buffer.from('né 한').toString('base64')}`)).toBe('né 한');
});

it.each(['c;?', 'c;', 'c', 'c;not base64'])('ignores the payload %j', (payload) => {
  expect(parseClipboardWrite(payload)).toBeUndefined();
});
