// Most commands are imported on demand, so that a request to the daemon does not first evaluate
// zod, the ciphers and the HTTP client.
import { Argument, Command, InvalidArgumentError } from 'commander';
import type { Agent } from '../src/protocols/envelope/payloads';
import { handleHook } from './commands/handleHook';
import { requestApproval } from './commands/requestApproval';
import { stopDaemon } from './daemon/daemonClient';
import { getErrorMessage } from './errors';

const AGENTS: Agent[] = ['claude', 'codex', 'gemini', 'opencode'];
const MAX_TIMEOUT_SECONDS = 86_400;

function parseTimeoutSeconds(text: string): number {
  const seconds = Number(text);
  if (!Number.isInteger(seconds) || seconds < 1 || seconds > MAX_TIMEOUT_SECONDS) {
    throw new InvalidArgumentError(`It must be an integer from 1 to ${MAX_TIMEOUT_SECONDS}.`);
  }
  return seconds;
}

const program = new Command('helper')
  .description('Sends the requests of coding agents to the Holdfast app.')
  .version(HELPER_VERSION);

program
  .command('pair')
  .description('pair a phone by QR code')
  .option('--relay <url>', 'the relay address that the app uses')
  .action(async (options: { relay?: string }) =>
    (await import('./commands/pair')).pairByQrCode(options),
  );

program
  .command('status')
  .description('show the paired phones and the hooks of each agent')
  .action(async () => (await import('./commands/status')).printStatus());

program
  .command('send-test')
  .description('send a test to every paired phone')
  .action(async () => (await import('./commands/sendTest')).sendTestToAllDevices());

program
  .command('request-approval')
  .description('ask the paired phones, and exit with 0 only if one approves')
  .argument('<command>', 'the text to approve; it is not executed')
  .option('--description <text>', 'why it is needed')
  .option('--timeout <seconds>', 'how long to wait', parseTimeoutSeconds, MAX_TIMEOUT_SECONDS)
  // Help exits with 0, which a script would read as an approval of the command "--help".
  .helpOption(false)
  .action(requestApproval);

program
  .command('install-hooks')
  .description('add the hooks to the named agents, or to every agent found')
  .addArgument(new Argument('[agents...]').choices(AGENTS))
  .action(async (agents: Agent[]) => (await import('./commands/hooks')).runInstallHooks(agents));

program
  .command('remove-hooks')
  .description('remove the hooks from the named agents, or from all')
  .addArgument(new Argument('[agents...]').choices(AGENTS))
  .action(async (agents: Agent[]) => (await import('./commands/hooks')).runRemoveHooks(agents));

program
  .command('list-devices')
  .description('list the paired phones')
  .action(async () => (await import('./commands/status')).printDevices());

program
  .command('revoke-device')
  .description('cut off a phone; works without the phone or the relay')
  .argument('<device>', 'an id or name from list-devices')
  .option('-y, --yes', 'also remove its SSH key and end its sessions without asking')
  .action(async (device: string, options: { yes?: boolean }) =>
    (await import('./commands/revokeDevice')).revokeDevice(device, options),
  );

program
  .command('stop')
  .description('stop the background process until the next hook')
  .action(stopDaemon);

program
  .command('handle-hook')
  .description('called by an agent, with its event on stdin')
  .addArgument(new Argument('<agent>').choices(AGENTS))
  .action(handleHook);

program
  .command('api', { hidden: true })
  .action(async () => (await import('./commands/api')).answerApiRequest());

program
  .command('daemon', { hidden: true })
  .action(async () => (await import('./daemon/runDaemon')).runDaemon());

program
  .enablePositionalOptions()
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${getErrorMessage(error)}`));
