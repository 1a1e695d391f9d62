import fc from 'fast-check';
import { encodeUtf8 } from '../../../utils/encoding';
import { splitBytes } from '../../../utils/splitBytes';
import { createVersionParser, MAX_GREETING_BYTES } from './versionExchange';

const parseText = (text: string) => createVersionParser().parseBytes(encodeUtf8(text));

it('finds the version after other lines, across any chunk boundaries', () => {
  const greeting = encodeUtf8('Welcome\r\n\r\nSSH-2.0-OpenSSH_9.2 Debian\r\n');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: greeting.length }), (chunkBytes) => {
      const results = splitBytes(greeting, chunkBytes).map(createVersionParser().parseBytes);

      expect(results.at(-1)?.version).toEqual(encodeUtf8('SSH-2.0-OpenSSH_9.2 Debian'));
    }),
  );
});

it('returns the bytes that follow a line ending in a bare line feed', () => {
  expect(parseText('SSH-1.99-Old\npacket')).toEqual({
    version: encodeUtf8('SSH-1.99-Old'),
    remainingBytes: encodeUtf8('packet'),
  });
});

it.each([
  ['SSH 1', 'SSH-1.5-Ancient\n', 'noCommonAlgorithm'],
  ['a greeting over the limit', 'x'.repeat(MAX_GREETING_BYTES + 1), 'notSshServer'],
])('rejects %s', (_title, text, code) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
});

it.each([
  ['HTTP/1.1 400 Bad Request\r\n', 'notSshServer'],
  ['Exceeded MaxStartups\r\n', 'sshServerBusy'],
  ['', undefined],
])('explains the unfinished greeting %j as %s', (text, expectedCode) => {
  const parser = createVersionParser();

  parser.parseBytes(encodeUtf8(text));

  expect(parser.createGreetingError()?.code).toBe(expectedCode);
});
