import { generateKeyPairSync } from 'node:crypto';
import fc from 'fast-check';
import { generateKeyPair } from './generateKeyPair';
import { importPrivateKey, MAX_KEY_TEXT_LENGTH } from './importPrivateKey';
import { encodePem, findPrivateKeyBlock } from './pem';

const keyPair = generateKeyPair('dev@phone');
const text = keyPair.privateKeyText;
const ecKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const rsaKeys = generateKeyPairSync('rsa', { modulusLength: 1024 });
const encryption = { format: 'pem', cipher: 'aes-128-cbc', passphrase: 'secret' } as const;
const pkcs8 = { format: 'pem', type: 'pkcs8' } as const;

it.each([
  ['nothing changed', text],
  ['CRLF line endings', text.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\ufeff${text}`],
  ['no final newline', text.trim()],
  ['indentation', text.replace(/^/gm, '\t  ')],
  ['spaces for line breaks', text.replaceAll('\n', ' ')],
  ['no line breaks', text.replaceAll('\n', '')],
  ['no-break spaces', text.replaceAll(' ', '\u00a0')],
  ['zero-width spaces', text.replaceAll('\n', '\u200b\n')],
  ['smart dashes', text.replaceAll('--', '\u2014')],
  ['JSON escapes', JSON.stringify({ key: text })],
  ['mail quoting', text.replace(/^/gm, '> ')],
  ['a shell prompt around it', `$ cat id_ed25519\n${text}$ `],
  ['its public key before it', `${keyPair.publicKeyLine}\n${text}`],
])('imports a key with %s', async (_title, pastedText) => {
  expect(await importPrivateKey(pastedText)).toEqual(keyPair);
});

it('ignores a passphrase for a key that has none', async () => {
  expect(await importPrivateKey(text, 'unneeded')).toEqual(keyPair);
});

it.each([
  ['an authorized_keys line', keyPair.publicKeyLine, 'keyIsPublic'],
  ['a PEM public key', ecKeys.publicKey.export({ format: 'pem', type: 'spki' }), 'keyIsPublic'],
  ['empty text', '', 'keyFormatUnsupported'],
  ['other text', 'Host studio\n  User dev\n', 'keyFormatUnsupported'],
  ['a key without its last line', text.replace(/-----END.*/, ''), 'keyDamaged'],
  ['a key with missing lines', text.replace(/(\n.*){2}(?=\n-----END)/, ''), 'keyDamaged'],
  [
    'encrypted PKCS #8',
    ecKeys.privateKey.export({ ...encryption, type: 'pkcs8' }),
    'keyEncryptionUnsupported',
  ],
  [
    'encrypted PEM',
    ecKeys.privateKey.export({ ...encryption, type: 'sec1' }),
    'keyEncryptionUnsupported',
  ],
  ['an Ed448 key', generateKeyPairSync('ed448').privateKey.export(pkcs8), 'keyTypeUnsupported'],
  [
    'a secp256k1 key',
    generateKeyPairSync('ec', { namedCurve: 'secp256k1' }).privateKey.export(pkcs8),
    'keyTypeUnsupported',
  ],
  [
    'a 512-bit RSA key',
    generateKeyPairSync('rsa', { modulusLength: 512 }).privateKey.export(pkcs8),
    'keyTypeUnsupported',
  ],
  ['text over the limit', text.padEnd(MAX_KEY_TEXT_LENGTH + 1), 'keyTooLarge'],
])('rejects %s', async (_title, content, code) => {
  await expect(importPrivateKey(content.toString())).rejects.toMatchObject({ code });
});

it.each([
  ['OpenSSH', text],
  ['SEC 1', ecKeys.privateKey.export({ format: 'pem', type: 'sec1' }).toString()],
  ['PKCS #8', rsaKeys.privateKey.export(pkcs8).toString()],
])('never imports a corrupted %s key as another key', async (_title, originalText) => {
  const getKey = ({ publicKeyLine }: typeof keyPair) => publicKeyLine.split(' ')[1];
  const originalKey = getKey(await importPrivateKey(originalText));
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const block = findPrivateKeyBlock(originalText)!;
      block.bytes[offset % block.bytes.length]! ^= mask;

      const result = await importPrivateKey(encodePem(block)).then(getKey, (error) => error.code);

      expect([originalKey, 'keyDamaged', 'keyTypeUnsupported']).toContain(result);
    }),
  );
});

it('keeps a comment with line breaks on one line', () => {
  const { publicKeyLine } = generateKeyPair('My phone\r\nssh-ed25519 AAAAother');

  expect(publicKeyLine).toMatch(/^ssh-ed25519 \S+ My phone ssh-ed25519 AAAAother$/);
});
