import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { createLocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { AppError } from '../../utils/appError';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { buildCommandLine, buildInvocation, MAX_COMMAND_LINE_LENGTH } from './commandLine';
import { createRunCommand } from './createRunCommand';
import { requireSuccess } from './requireSuccess';

const { runCommand, homeDirectory, dispose } = createLocalRunCommand();
const argumentArbitrary = fc
  .oneof(fc.string({ unit: 'binary-ascii' }), fc.string({ unit: 'grapheme' }))
  .filter((text) => !text.includes('\0'));

afterAll(dispose);

it('passes any arguments through unchanged', async () => {
  const args = fc.sample(argumentArbitrary, 200);

  const result = await runCommand({ script: `printf '<%s>' "$@"`, args });

  expect(requireSuccess(result)).toBe(args.map((argument) => `<${argument}>`).join(''));
});

it('builds a command line with nothing that tcsh or fish would alter', () => {
  fc.assert(
    fc.property(argumentArbitrary, (text) => {
      expect(buildCommandLine({ script: text, args: [text] })).not.toMatch(/[^ -~]|!|\\\D/);
    }),
  );
});

it('refuses an argument that contains NUL', async () => {
  await expect(runCommand({ script: 'true', args: ['a\0b'] })).rejects.toThrow('args[0]');
});

it('returns stderr and a non-zero exit status', async () => {
  const result = await runCommand({ script: 'echo problem >&2; exit 3' });

  expect(result).toEqual({ stdout: new Uint8Array(), stderr: 'problem\n', exitStatus: 3 });
});

it('carries binary stdin and stdout', async () => {
  const stdin = randomBytes(1_000_000);

  const { stdout } = await runCommand({ script: 'cat' }, { stdin });

  expect(stdin.equals(stdout)).toBe(true);
});

it("sends a command that is too long for Dropbear ahead of the command's stdin", async () => {
  const command = { script: 'printf %s "$1"; cat', args: ['語'.repeat(5_000)] };

  const { stdout } = await runCommand(command, { stdin: encodeUtf8('input') });

  expect(decodeUtf8(stdout)).toBe(`${command.args[0]}input`);
  expect(buildInvocation(command).commandLine.length).toBeLessThan(MAX_COMMAND_LINE_LENGTH);
});

it('finds a program in ~/.local/bin', async () => {
  const binDirectory = path.join(homeDirectory, '.local', 'bin');
  mkdirSync(binDirectory, { recursive: true });
  writeFileSync(path.join(binDirectory, 'greet'), '#!/bin/sh\necho hello', { mode: 0o755 });

  expect(requireSuccess(await runCommand({ script: 'greet' }))).toBe('hello\n');
});

it('accepts output of exactly maxOutputBytes', async () => {
  expect(requireSuccess(await runCommand({ script: 'printf abc' }, { maxOutputBytes: 3 }))).toBe(
    'abc',
  );
});

it.each([
  ['commandOutputTooLarge', 'yes', () => ({ maxOutputBytes: 1_000 })],
  ['commandTimeout', 'sleep 600', () => ({ timeoutMs: 20 })],
  ['cancelled', 'sleep 600', () => ({ signal: AbortSignal.timeout(20) })],
  ['cancelled', 'true', () => ({ signal: AbortSignal.abort() })],
])('rejects with %s for `%s`', async (code, script, createOptions) => {
  await expect(runCommand({ script }, createOptions())).rejects.toMatchObject({ code });
});

it.each([
  [
    { exitStatus: 1 },
    { code: 'shellUnsupported', message: expect.stringContaining('not available') },
  ],
  [{ error: new AppError('connectionLost', 'ECONNRESET') }, { code: 'connectionLost' }],
])('rejects if the channel closes with %j before sh has started', async (result, expectedError) => {
  const runRestrictedCommand = createRunCommand((_options, handlers) => {
    handlers.onData(encodeUtf8('This account is currently not available.\n'));
    handlers.onClose(result);
    return new Promise(jest.fn());
  });

  await expect(runRestrictedCommand({ script: 'true' })).rejects.toMatchObject(expectedError);
});
