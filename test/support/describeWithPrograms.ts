import { findProgram } from './findProgram';

/** No package registry serves these, so CI cannot require them. */
const UNPACKAGED_PROGRAMS = ['etserver', 'etterminal', 'herdr'];

/** Declares a suite that is a named skip without `programNames`, and a failure under CI. */
export function describeWithPrograms(
  title: string,
  programNames: string[],
  declareTests: () => void,
): void {
  const missingNames = programNames.filter((programName) => !findProgram(programName));
  if (missingNames.length === 0) {
    describe(title, declareTests);
    return;
  }
  if (process.env.CI && missingNames.some((name) => !UNPACKAGED_PROGRAMS.includes(name))) {
    throw new Error(`suite "${title}" requires programs not on PATH: ${missingNames.join(', ')}`);
  }
  describe.skip(`${title} (not installed: ${missingNames.join(', ')})`, declareTests);
}
