import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { RunCommand } from '../../../src/protocols/remoteCommand.types';
import type { LocalRunCommand } from '../createLocalRunCommand';
import { createLocalRunCommand } from '../createLocalRunCommand';

/** Gives each test a local shell in which scripts of ours precede the programs on PATH. */
export function setUpScriptedHost() {
  let host: LocalRunCommand;
  const getPath = (...names: string[]) => path.join(host.homeDirectory, ...names);
  const runCommand: RunCommand = (...args) => host.runCommand(...args);

  function writeProgram(name: string, script: string) {
    writeFileSync(getPath('bin', name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }

  function setOutput(name: string, lines: string[]) {
    writeProgram(name, `cat <<'EOF'\n${lines.join('\n')}\nEOF`);
  }

  beforeEach(() => {
    host = createLocalRunCommand();
    ['bin', 'tmp'].forEach((name) => mkdirSync(getPath(name)));
    Object.assign(host.environment, {
      PATH: `${getPath('bin')}:${host.environment.PATH}`,
      TMPDIR: getPath('tmp'),
    });
    ['xcrun', 'adb', 'sips'].forEach((name) => writeProgram(name, 'exit 127'));
  });
  afterEach(() => host.dispose());

  return { runCommand, getPath, writeProgram, setOutput };
}
