import type { ScriptRequest } from '../agents/script';
import { submitHook } from '../daemon/daemonClient';
import { printLine } from './handleHook';

const APPROVAL_OUTPUT = JSON.stringify({ action: 'approve' });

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
  const isAnswered = await submitHook('script', JSON.stringify(request), (output) => {
    process.exitCode = output === APPROVAL_OUTPUT ? 0 : 1;
    return printLine(output);
  });
  if (!isAnswered) {
    throw new Error('no paired phone answered');
  }
}
