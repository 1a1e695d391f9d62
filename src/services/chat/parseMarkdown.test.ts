import { parseMarkdown } from './parseMarkdown';

const parseSpans = (text) => parseMarkdown(text)[0].spans;

it('combines nested formats', () => {
  expect(parseSpans('**run `a < b`**')).toEqual([
    { text: 'run ', isBold: true },
    { text: 'a < b', isBold: true, isCode: true },
  ]);
});

it('keeps the language of a code block', () => {
  expect(parseMarkdown('```TS title\nlet a;\n```')).toEqual([
    { type: 'code', text: 'let a;', language: 'ts' },
  ]);
});

it.each([
  ['3. a\n4. b', ['3.', '4.']],
  ['- a', ['•']],
  ['- [x] a\n- [ ] b', ['✓', '○']],
])('marks the items of %j with %j', (text, expectedMarkers) => {
  expect(parseMarkdown(text)[0].items.map(({ marker }) => marker)).toEqual(expectedMarkers);
});

it.each(['https://example.com/a', 'HTTP://example.com'])('links to %s', (url) => {
  expect(parseSpans(`[docs](${url})`)).toEqual([{ text: 'docs', url }]);
});

it.each(['javascript:alert', 'file:///notes.txt', 'holdfast://pair', 'src/limit.ts'])(
  'does not link to %s',
  (url) => {
    expect(parseSpans(`[docs](${url})`)).toEqual([{ text: 'docs' }]);
  },
);

it('turns an image into a link', () => {
  expect(parseSpans('![chart](https://example.com/a.png)')).toEqual([
    { text: 'chart', url: 'https://example.com/a.png' },
  ]);
});

it('keeps HTML as text', () => {
  expect(parseSpans('<script>run()</script>')).toEqual([{ text: '<script>run()</script>' }]);
});

it('keeps the text of extreme nesting', () => {
  expect(JSON.stringify(parseMarkdown(`${'>'.repeat(10_000)} deep`))).toContain('deep');
});
