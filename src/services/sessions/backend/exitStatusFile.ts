import type { RemoteCommand, RunCommand } from '../../../protocols/remoteCommand.types';
import { decodeUtf8 } from '../../../utils/encoding';

const HANGUP_EXIT_STATUS = 129;
const SET_FILE_SCRIPT = 'file=~/.cache/holdfast/exit-$1';

/** The file holds `pid status`. It reports a hangup until the command that wrote it last returns. */
const RECORD_SCRIPT = `${SET_FILE_SCRIPT}; shift
{ mkdir -p "\${file%/*}"; echo $$ ${HANGUP_EXIT_STATUS} >"$file"; } 2>/dev/null
"$@"; status=$?
{ read -r pid _ <"$file" && [ "$pid" = $$ ] && echo $$ $status >"$file"; } 2>/dev/null
exit $status`;

/**
 * mosh and ET 6 report no exit status, so a server that was terminated would look like a user who
 * detached. Returns `command` wrapped so that it leaves its status on the host.
 */
export function recordExitStatus(
  { script, args = [] }: RemoteCommand,
  clientId: string,
): RemoteCommand {
  return { script: RECORD_SCRIPT, args: [clientId, 'sh', '-c', script, 'sh', ...args] };
}

export async function readExitStatus(
  runCommand: RunCommand,
  clientId: string,
): Promise<number | undefined> {
  const { stdout } = await runCommand({
    script: `${SET_FILE_SCRIPT}; cat "$file"`,
    args: [clientId],
  });
  const statusText = /^\d+ (\d+)/.exec(decodeUtf8(stdout))?.[1];
  return statusText === undefined ? undefined : Number(statusText);
}
