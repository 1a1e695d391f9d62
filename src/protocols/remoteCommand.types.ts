/** A POSIX sh script. Variable text goes in `args` (`$1`, `$2`, ...), never into `script`. */
export interface RemoteCommand {
  script: string;
  args?: readonly string[];
}

export interface RunCommandOptions {
  stdin?: Uint8Array;
  timeoutMs?: number;
  /** Output beyond this size rejects with the code `commandOutputTooLarge`. */
  maxOutputBytes?: number;
  /** Called once with the start of stdout, if stdout grows past `byteCount`. */
  outputPrefix?: { byteCount: number; onReceive: (stdout: Uint8Array) => void };
  signal?: AbortSignal;
}

export interface CommandResult {
  /** Without anything that the login shell's rc files printed. */
  stdout: Uint8Array;
  stderr: string;
  /** 128 plus the signal number if a signal ended the command. */
  exitStatus: number;
}

/** Runs `command` on one host with an extended PATH. A non-zero exit status does not reject. */
export type RunCommand = (
  command: RemoteCommand,
  options?: RunCommandOptions,
) => Promise<CommandResult>;
