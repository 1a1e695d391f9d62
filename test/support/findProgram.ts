import { existsSync } from 'node:fs';
import path from 'node:path';

/** Daemons are often outside an ordinary user's PATH. */
const SYSTEM_DIRECTORIES = ['/usr/sbin', '/usr/local/sbin', '/sbin'];

/** Returns the absolute path of every `programName` on PATH, in PATH order. */
export function findProgramPaths(programName: string): string[] {
  const directories = [...(process.env.PATH ?? '').split(path.delimiter), ...SYSTEM_DIRECTORIES];
  return [...new Set(directories)]
    .map((directory) => path.resolve(directory, programName))
    .filter((candidatePath) => existsSync(candidatePath));
}

export function findProgram(programName: string): string | undefined {
  return findProgramPaths(programName)[0];
}
