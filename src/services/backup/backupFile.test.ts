import fc from 'fast-check';
import { BACKUP_FIXTURE } from '../../../test/support/backupFixture';
import { nodeCryptoProvider as crypto } from '../../../test/support/nodeCryptoProvider';
import { AppError } from '../../utils/appError';
import { openBackup, parseBackupFile, sealBackup } from './backupFile';

const { text } = BACKUP_FIXTURE;
const { scrypt, ciphertext } = JSON.parse(text);
const changeFields = (changes: object) => JSON.stringify({ ...JSON.parse(text), ...changes });

it('opens with a passphrase that differs only in Unicode form and outer spaces', async () => {
  const backup = parseBackupFile(
    crypto,
    await sealBackup(crypto, 'plaintext', 'caf\u00e9 au lait'),
  );

  expect(await openBackup(crypto, backup, 'cafe\u0301 au lait ')).toBe('plaintext');
});

it('rejects a wrong passphrase', async () => {
  await expect(openBackup(crypto, parseBackupFile(crypto, text), 'wrong')).rejects.toMatchObject({
    code: 'backupPassphraseWrong',
  });
});

it.each([
  ['plain text', 'Host studio', 'backupNotRecognized'],
  ['other JSON', '{"version":1}', 'backupNotRecognized'],
  ['a newer version', '{"format":"holdfast-backup","version":2}', 'backupVersionUnsupported'],
  [
    'an excessive cost',
    changeFields({ scrypt: { ...scrypt, cost: 2 ** 60 } }),
    'backupCostExcessive',
  ],
  [
    'an excessive blockSize',
    changeFields({ scrypt: { ...scrypt, blockSize: 1_024 } }),
    'backupCostExcessive',
  ],
  [
    'excessive parallelization',
    changeFields({ scrypt: { ...scrypt, parallelization: 64 } }),
    'backupCostExcessive',
  ],
  [
    'a cost that is no power of two',
    changeFields({ scrypt: { ...scrypt, cost: 5_000 } }),
    'backupDamaged',
  ],
  ['a missing field', changeFields({ nonce: undefined }), 'backupDamaged'],
  [
    'changed ciphertext',
    changeFields({ ciphertext: `AAAA${ciphertext.slice(4)}` }),
    'backupDamaged',
  ],
])('rejects %s before asking for a passphrase', (_description, fileText, code) => {
  expect(() => parseBackupFile(crypto, fileText)).toThrow(expect.objectContaining({ code }));
});

it('reports a file that ends at any offset as truncated', () => {
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(() => parseBackupFile(crypto, text.slice(0, length))).toThrow(
        expect.objectContaining({ code: 'backupTruncated' }),
      );
    }),
  );
});

it('throws an AppError for a change to any one character', () => {
  fc.assert(
    fc.property(fc.nat(text.length - 1), (index) => {
      const changedText = `${text.slice(0, index)}#${text.slice(index + 1)}`;
      expect(() => parseBackupFile(crypto, changedText)).toThrow(AppError);
    }),
  );
});
