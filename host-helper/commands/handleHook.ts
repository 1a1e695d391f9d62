import { text } from 'node:stream/consumers';
import { submitHook } from '../daemon/daemonClient';
import { ACCEPTED_LINE, createLineReader } from '../daemon/daemonProtocol';
import { logError } from '../errors';

const PARENT_CHECK_INTERVAL_MS = 500;

/** Resolves with false if the reader has closed stdout. */
export function printLine(line: string): Promise<boolean> {
  return new Promise((resolve) => {
    process.stdout.on('error', logError).write(`${line}\n`, (error) => resolve(!error));
  });
}

/** An agent that cancels a hook may signal only the shell that wraps it. */
function exitWithParent(): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) {
      process.exit();
    }
  }, PARENT_CHECK_INTERVAL_MS).unref();
}

/** The plugin sends its event as one line, and then either ACCEPTED_LINE or the end of stdin. */
async function handlePluginEvent(): Promise<void> {
  const readLine = createLineReader(process.stdin);
  const input = (await readLine()) ?? '';
  const isAccepted = readLine().then((line) => line === ACCEPTED_LINE || process.exit());
  await submitHook('opencode', input, async (output) => (await printLine(output)) && isAccepted);
}

/** Any failure leaves stdout empty and the exit status 0, which agents read as no decision. */
export async function handleHook(agent: string): Promise<void> {
  exitWithParent();
  try {
    if (agent === 'opencode') {
      await handlePluginEvent();
    } else {
      await submitHook(agent, await text(process.stdin), printLine);
    }
  } catch (error) {
    logError(error);
  }
  process.stdin.destroy();
}
