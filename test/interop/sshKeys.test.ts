import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_BCRYPT_ROUNDS } from '../../src/protocols/ssh/keys/bcryptKdf';
import { generateKeyPair } from '../../src/protocols/ssh/keys/generateKeyPair';
import { importPrivateKey } from '../../src/protocols/ssh/keys/importPrivateKey';
import { parseKeyContainer } from '../../src/protocols/ssh/keys/openSshKeyFormat';
import { encodePem, findPrivateKeyBlock } from '../../src/protocols/ssh/keys/pem';
import { describePublicKeyLine } from '../../src/protocols/ssh/keys/publicKey';
import { encodeFields } from '../../src/protocols/ssh/wire';
import { describeWithPrograms } from '../support/describeWithPrograms';
import { generateKeyFile } from '../support/generateKeyFile';

const PASSPHRASE = 'pässphrase';
const ENCRYPTED_KEY_ARGUMENTS = `-t ed25519 -a 2 -N ${PASSPHRASE}`;
let directory: string;

const runProgram = (program: string, args: string) =>
  execFileSync(program, args.split(' '), {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
const generateKey = (args: string) => generateKeyFile(path.join(directory, 'key'), args.split(' '));
const removeComment = (line: string) => line.split(' ').slice(0, 2).join(' ');

function derivePublicKeyLine(privateKeyText: string): string {
  writeFileSync(path.join(directory, 'input'), `${privateKeyText.trim()}\n`, { mode: 0o600 });
  return runProgram('ssh-keygen', '-y -f input');
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'ssh-keys-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

describeWithPrograms('keys from ssh-keygen', ['ssh-keygen'], () => {
  it('generates a key that ssh-keygen reads', () => {
    const { privateKeyText, publicKeyLine } = generateKeyPair('Holdfast on iPhone');

    expect(derivePublicKeyLine(privateKeyText)).toBe(publicKeyLine);
  });

  it('computes the fingerprint that ssh-keygen prints', async () => {
    const { publicKeyLine } = await generateKey('-t ed25519');

    const { fingerprint, comment } = describePublicKeyLine(publicKeyLine);

    expect(runProgram('ssh-keygen', '-l -f key.pub')).toBe(
      `256 ${fingerprint} ${comment} (ED25519)`,
    );
  });

  it.each([
    '-t ed25519',
    ...['-t ecdsa -b 256', '-t ecdsa -b 384', '-t ecdsa -b 521', '-t rsa -b 2048'].flatMap(
      (type) => [type, `${type} -m PEM`, `${type} -m PKCS8`],
    ),
    `-t rsa -b 2048 -N ${PASSPHRASE}`,
    ...[
      'aes128-ctr',
      'aes192-ctr',
      'aes256-cbc',
      'aes256-gcm@openssh.com',
      'chacha20-poly1305@openssh.com',
    ].map((cipherName) => `${ENCRYPTED_KEY_ARGUMENTS} -Z ${cipherName}`),
  ])('converts a key made with %s', async (keygenArguments) => {
    const original = await generateKey(keygenArguments);

    const importedKey = await importPrivateKey(original.privateKeyText, PASSPHRASE);

    expect(removeComment(importedKey.publicKeyLine)).toBe(removeComment(original.publicKeyLine));
    expect(derivePublicKeyLine(importedKey.privateKeyText)).toBe(importedKey.publicKeyLine);
  });

  it.each([
    [undefined, 'aes256-ctr', 'passphraseRequired'],
    ['wrong', 'aes256-ctr', 'wrongPassphrase'],
    ['wrong', 'aes256-gcm@openssh.com', 'wrongPassphrase'],
  ])('rejects the passphrase %s for %s', async (passphrase, cipherName, code) => {
    const { privateKeyText } = await generateKey(`${ENCRYPTED_KEY_ARGUMENTS} -Z ${cipherName}`);

    await expect(importPrivateKey(privateKeyText, passphrase)).rejects.toMatchObject({ code });
  });

  it('lets a timer abort the import between two bcrypt rounds', async () => {
    const { privateKeyText } = await generateKey(ENCRYPTED_KEY_ARGUMENTS);
    const controller = new AbortController();
    const onProgress = jest.fn(() => setTimeout(() => controller.abort()));

    const importPromise = importPrivateKey(privateKeyText, PASSPHRASE, {
      signal: controller.signal,
      onProgress,
    });

    await expect(importPromise).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  it('refuses more bcrypt rounds than the limit', async () => {
    const block = findPrivateKeyBlock((await generateKey(ENCRYPTED_KEY_ARGUMENTS)).privateKeyText)!;
    parseKeyContainer(block.bytes)
      .kdfOptions.subarray(-4)
      .set(encodeFields(MAX_BCRYPT_ROUNDS + 1));

    const importPromise = importPrivateKey(encodePem(block), PASSPHRASE);

    await expect(importPromise).rejects.toMatchObject({ code: 'keyEncryptionUnsupported' });
  });

  it('recognizes an RFC 4716 public key', async () => {
    await generateKey('-t ed25519');

    const importPromise = importPrivateKey(runProgram('ssh-keygen', '-e -f key.pub'));

    await expect(importPromise).rejects.toMatchObject({ code: 'keyIsPublic' });
  });
});

describeWithPrograms('keys from OpenSSL', ['openssl', 'ssh-keygen'], () => {
  it.each(['named_curve', 'explicit'])(
    'converts an EC key with %s parameters',
    async (encoding) => {
      const text = runProgram('openssl', `ecparam -genkey -name prime256v1 -param_enc ${encoding}`);

      expect((await importPrivateKey(text)).publicKeyLine).toBe(derivePublicKeyLine(text));
    },
  );

  it('converts an Ed25519 key in PKCS #8', async () => {
    runProgram('openssl', 'genpkey -algorithm ed25519 -out key');
    runProgram('openssl', 'pkey -in key -pubout -outform DER -out key.der');
    const expectedPoint = readFileSync(path.join(directory, 'key.der')).subarray(-32);

    const { publicKeyLine } = await importPrivateKey(
      readFileSync(path.join(directory, 'key'), 'utf8'),
    );

    expect(Buffer.from(publicKeyLine.split(' ')[1]!, 'base64').subarray(-32)).toEqual(
      expectedPoint,
    );
  });
});

describeWithPrograms('keys from PuTTYgen', ['puttygen'], () => {
  beforeEach(() => {
    runProgram('puttygen', '-t ed25519 --new-passphrase /dev/null -o key.ppk');
  });

  it('recognizes a PuTTY file', async () => {
    const importPromise = importPrivateKey(readFileSync(path.join(directory, 'key.ppk'), 'utf8'));

    await expect(importPromise).rejects.toMatchObject({ code: 'keyIsPutty' });
  });

  it('converts its OpenSSH export', async () => {
    runProgram('puttygen', 'key.ppk -O private-openssh -o key');

    const { publicKeyLine } = await importPrivateKey(
      readFileSync(path.join(directory, 'key'), 'utf8'),
    );

    expect(publicKeyLine).toBe(runProgram('puttygen', 'key.ppk -L'));
  });
});
