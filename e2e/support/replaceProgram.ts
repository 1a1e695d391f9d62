interface ScriptHost {
  runCommand(script: string): Promise<string>;
}

/** Shadows the program `name` with the shell `script`. A demo host's PATH starts with ~/bin. */
export function replaceProgram(host: ScriptHost, name: string, script: string) {
  return host.runCommand(
    `mkdir -p bin; printf '#!/bin/sh\\n%s\\n' '${script}' >bin/${name}; chmod +x bin/${name}`,
  );
}
