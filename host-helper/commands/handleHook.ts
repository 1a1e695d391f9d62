import { text } from 'node:stream/consumers';
import type { Agent } from '../../src/protocols/envelope/payloads';
import type { ScriptRequest } from '../agents/script';
import { submitHook } from '../daemon/daemonClient';
import { ACCEPTED_LINE, createLineReader } from '../daemon/daemonProtocol';
import { logError } from '../errors';

const PARENT_CHECK_INTERVAL_MS = 500;
const APPROVAL_OUTPUT = JSON.stringify({ action: 'approve' });

/** Resolves with false if the reader of stdout has gone. */
function printLine(line: string): Promise<boolean> {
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
export async function handleHook(agent: Agent): Promise<void> {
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

export async function requestApproval(
  command: string,
  options: { description?: string; timeout: number },
): Promise<void> {
  const request: ScriptRequest = {
    directory: process.cwd(),
    command,
    description: options.description,
    lifetimeMs: options.timeout * 1_000,
  };
  process.exitCode = 1;
  await submitHook('script', JSON.stringify(request), (output) => {
    process.exitCode = output === APPROVAL_OUTPUT ? 0 : 1;
    return printLine(output);
  });
}
