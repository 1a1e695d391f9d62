import { noop } from 'es-toolkit';
import { createServerUnavailableError, stopEtTerminal } from '../../../protocols/et/etBootstrap';
import { openEtTransport } from '../../../protocols/et/openEtTransport';
import type { ConnectTcp } from '../../../protocols/socket.types';
import { DEFAULT_ET_PORT } from '../../../types/host.types';
import { buildCommandLine } from '../../remoteCommand/commandLine';
import type { DiagnosisOptions } from './linkWatchdog';
import { openWithWatchdog, waitForRecovery } from './linkWatchdog';
import type { LauncherContext, ServerLauncher } from './sessionBackend.types';

export function createEtLauncher(context: LauncherContext, connectTcp: ConnectTcp): ServerLauncher {
  const { sessionId, startupCommand, runBackgroundCommand } = context;

  async function diagnoseOutage(port: number, options: DiagnosisOptions) {
    // Replacing a plain shell's transport would end the user's programs.
    if (!startupCommand) {
      return undefined;
    }
    const { runCommand } = await context.getConnection(options);
    const startedAtMs = Date.now();
    await runCommand({ script: 'true' }, { signal: options.signal });
    await waitForRecovery(startedAtMs, options.signal);
    return createServerUnavailableError(port, 'SSH reaches the host, but the port does not answer');
  }

  return {
    startTransport({ host }, request) {
      const port = host.etPort ?? DEFAULT_ET_PORT;
      return openWithWatchdog(
        request,
        (options) => diagnoseOutage(port, options),
        (handlers) =>
          openEtTransport({
            size: request.getSize(),
            signal: request.signal,
            handlers,
            connectTcp,
            // The transport outlives the SSH connection that starts it.
            runCommand: runBackgroundCommand,
            host: host.hostname,
            port,
            sessionId,
            commandLine: startupCommand && buildCommandLine(startupCommand),
          }),
      );
    },
    async releaseServer({ isServerEnded }) {
      if (!isServerEnded) {
        // An unreachable host must not keep a tab from closing.
        await stopEtTerminal(runBackgroundCommand, sessionId).catch(noop);
      }
    },
  };
}
