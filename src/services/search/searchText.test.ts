import fc from 'fast-check';
import { parseQuery, splitAtMatches } from './searchText';

function markMatches(text, query) {
  return splitAtMatches(text, parseQuery(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

it.each([
  ['photo-API', 'api', 'photo-[API]'],
  ['api/api', 'api', '[api]/[api]'],
  ['api-deploy', ' dep  API ', '[api]-[dep]loy'],
  ['deploy', 'dep plo', '[deplo]y'],
  ['Café crème', 'cafe', '[Café] crème'],
  ['Cafe\u0301 bar', 'café', '[Cafe\u0301] bar'],
  ['Straße 12', 'strasse 2', '[Straße] 1[2]'],
  ['Łódź', 'lodz', '[Łódź]'],
  ['İSTANBUL ışık', 'istanbul isik', '[İSTANBUL] [ışık]'],
  ['ΟΔΟΣ', 'οδός', '[ΟΔΟΣ]'],
  ['api', 'ａｐｉ', '[api]'],
  ['한글 작업', '한ㄱ', '[한글] 작업'],
  ['🚀 api', 'api', '🚀 [api]'],
  ['c++ (old)', '+ (', 'c[++] [(]old)'],
])('marks %j for the query %j', (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

it('splits any text without losing a character', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, query) => {
      const segments = splitAtMatches(prefix + query, parseQuery(query));

      expect(segments.map(({ text }) => text).join('')).toBe(prefix + query);
    }),
  );
});
