import fc from 'fast-check';
import { highlightLine } from './highlightLine';
import { getLanguage } from './highlightSyntax';

function listChangedTexts(counterpartText, text) {
  const segments = highlightLine({ kind: 'added', text, counterpartText }, 'ts');
  return segments.filter(({ isChanged }) => isChanged).map((segment) => segment.text);
}

it.each([
  ['src/a.ts', 'const'],
  ['a.mjs', 'const'],
  ['A.PY', 'def'],
  ['main.rs', 'fn'],
])('highlights a keyword in %s', (filePath, keyword) => {
  const segments = highlightLine({ kind: 'context', text: `${keyword} a` }, getLanguage(filePath));

  expect(segments[0]).toEqual({ text: keyword, tokenKind: 'keyword' });
});

it.each(['txt', 'constructor', 'extend'])('leaves the unknown language %s plain', (language) => {
  expect(highlightLine({ kind: 'context', text: 'const a' }, language)).toEqual([
    { text: 'const a' },
  ]);
});

it('marks the words that changed', () => {
  expect(listChangedTexts('const windowMs = 1_000;', 'const windowMs = 60_000;')).toEqual([
    '60_000',
  ]);
});

it('marks no words in a line that was rewritten', () => {
  expect(listChangedTexts('return next();', 'const attempts = new Map();')).toEqual([]);
});

it('never changes the text', () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(
      textArbitrary,
      textArbitrary,
      fc.constantFrom('tsx', 'bash', 'html'),
      (start, end, language) => {
        const line = { kind: 'added', text: start + end, counterpartText: `${start} x` };
        expect(
          highlightLine(line, language)
            .map(({ text }) => text)
            .join(''),
        ).toBe(line.text);
      },
    ),
  );
});
