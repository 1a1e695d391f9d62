import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import type { CryptoProvider } from '../../protocols/cryptoProvider.types';
import { AppError } from '../../utils/appError';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../utils/encoding';
import { jsonTextSchema } from '../../utils/jsonSchema';

const FORMAT_NAME = 'holdfast-backup';
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
const ASSOCIATED_DATA = encodeUtf8(`${FORMAT_NAME}/${FORMAT_VERSION}`);
const SALT_BYTES = 16;
const NONCE_BYTES = 12;
const KEY_BYTES = 32;
/** Takes 128 MiB: scrypt needs 128 * cost * blockSize bytes. */
const SCRYPT_PARAMETERS = { cost: 2 ** 17, blockSize: 8, parallelization: 1 };
/** Twice the product of SCRYPT_PARAMETERS, which bounds both memory and time. */
const MAX_SCRYPT_WORK_FACTOR = 2 ** 21;

const positiveIntegerSchema = z.number().min(1).refine(Number.isInteger);
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });
const sealedBackupSchema = z.object({
  scrypt: z.object({
    cost: positiveIntegerSchema
      .min(2 ** 10)
      .refine((cost) => 2 ** Math.round(Math.log2(cost)) === cost),
    blockSize: positiveIntegerSchema.min(SCRYPT_PARAMETERS.blockSize),
    parallelization: positiveIntegerSchema,
  }),
  salt: z.base64(),
  nonce: z.base64(),
  ciphertext: z.string(),
  checksum: z.string(),
});

export type SealedBackup = z.infer<typeof sealedBackupSchema>;

/** Detects corruption, which AES-GCM reports like a wrong passphrase. It authenticates nothing. */
function getChecksum(
  crypto: CryptoProvider,
  { scrypt, salt, nonce, ciphertext }: Omit<SealedBackup, 'checksum'>,
): string {
  const hash = crypto.createHash('sha256');
  const fields = [scrypt.cost, scrypt.blockSize, scrypt.parallelization, salt, nonce, ciphertext];
  hash.update(encodeUtf8(fields.join('.')));
  return bytesToHex(hash.digest());
}

async function deriveCipherParameters(
  crypto: CryptoProvider,
  passphrase: string,
  { scrypt, salt, nonce }: Pick<SealedBackup, 'scrypt' | 'salt' | 'nonce'>,
) {
  // Keyboards differ in how they compose accents, and some append a space to a word.
  const passphraseBytes = encodeUtf8(passphrase.trim().normalize('NFKC'));
  const key = await crypto.deriveScryptKey(passphraseBytes, {
    ...scrypt,
    salt: decodeBase64(salt),
    keyLength: KEY_BYTES,
  });
  return { key, nonce: decodeBase64(nonce), associatedData: ASSOCIATED_DATA };
}

/** Resolves with the text of a backup file, in the format of docs/backup.md. */
export async function sealBackup(
  crypto: CryptoProvider,
  plaintext: string,
  passphrase: string,
): Promise<string> {
  const header = {
    scrypt: SCRYPT_PARAMETERS,
    salt: encodeBase64(randomBytes(SALT_BYTES)),
    nonce: encodeBase64(randomBytes(NONCE_BYTES)),
  };
  const parameters = await deriveCipherParameters(crypto, passphrase, header);
  const ciphertext = encodeBase64(crypto.encryptAesGcm(parameters, encodeUtf8(plaintext)));
  const checksum = getChecksum(crypto, { ...header, ciphertext });
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    ...header,
    checksum,
    ciphertext,
  });
}

/** Makes every check that needs no passphrase. */
export function parseBackupFile(crypto: CryptoProvider, text: string): SealedBackup {
  const json = jsonTextSchema.safeParse(text);
  if (!json.success && FILE_PREFIX.startsWith(text.trim().slice(0, FILE_PREFIX.length))) {
    throw new AppError('backupTruncated', `the JSON is incomplete at length ${text.length}`);
  }
  const version = headerSchema.safeParse(json.data).data?.version;
  if (version === undefined) {
    throw new AppError('backupNotRecognized', `the file has no ${FORMAT_NAME} header`);
  }
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'backupVersionUnsupported',
      `version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  const backup = sealedBackupSchema.safeParse(json.data).data;
  if (!backup) {
    throw new AppError('backupDamaged', 'a field is missing or invalid');
  }
  const workFactor = backup.scrypt.cost * backup.scrypt.blockSize * backup.scrypt.parallelization;
  if (workFactor > MAX_SCRYPT_WORK_FACTOR) {
    throw new AppError(
      'backupCostExcessive',
      `scrypt workFactor ${workFactor} exceeds MAX_SCRYPT_WORK_FACTOR ${MAX_SCRYPT_WORK_FACTOR}`,
    );
  }
  if (getChecksum(crypto, backup) !== backup.checksum) {
    throw new AppError('backupDamaged', 'the checksum does not match');
  }
  return backup;
}

export async function openBackup(
  crypto: CryptoProvider,
  backup: SealedBackup,
  passphrase: string,
): Promise<string> {
  const parameters = await deriveCipherParameters(crypto, passphrase, backup);
  try {
    return decodeUtf8(crypto.decryptAesGcm(parameters, decodeBase64(backup.ciphertext)));
  } catch (cause) {
    throw new AppError('backupPassphraseWrong', 'the AES-GCM tag does not verify', { cause });
  }
}
