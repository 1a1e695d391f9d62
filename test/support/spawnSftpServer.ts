import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { noop } from 'es-toolkit';
import type { ByteStream } from '../../src/protocols/byteStream';
import { createByteStream } from '../../src/protocols/byteStream';

const CANDIDATE_PATHS = ['lib/openssh', 'libexec', 'libexec/openssh', 'lib/ssh'].map(
  (directory) => `/usr/${directory}/sftp-server`,
);

/** Runs OpenSSH's sftp-server on stdio, in `homeDirectory`, until the stream is closed. */
export function spawnSftpServer(homeDirectory: string, args: string[] = []): ByteStream {
  const programPath = CANDIDATE_PATHS.find((candidatePath) => existsSync(candidatePath));
  if (!programPath) {
    throw new Error(`sftp-server is at none of ${CANDIDATE_PATHS.join(', ')}`);
  }
  const child = spawn(programPath, args, { cwd: homeDirectory, stdio: ['pipe', 'pipe', 'ignore'] });
  const { stream, emitData, emitClose } = createByteStream({
    write: (bytes) => child.stdin.write(bytes),
    pause: () => child.stdout.pause(),
    resume: () => child.stdout.resume(),
    close: () => child.kill(),
  });
  child.stdin.on('error', noop);
  child.stdout.on('data', (buffer: Buffer) => emitData(new Uint8Array(buffer)));
  child.on('close', () => emitClose());
  return stream;
}
