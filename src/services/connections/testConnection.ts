import { mapValues } from 'es-toolkit';
import type { SshConnection } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
import type { AppError } from '../../utils/appError';
import { hasErrorCode, toAppError } from '../../utils/appError';
import { listMultiplexers } from '../multiplexers/listMultiplexers';
import { createMultiplexerMissingError } from '../multiplexers/multiplexerCommands';
import { createRunCommand } from '../remoteCommand/createRunCommand';
import type {
  ConnectionTestReport,
  ConnectionTestStep,
  ConnectionTestStepResult,
} from './connection.types';
import type { DialOptions, DialResult } from './dial.types';

const INITIAL_REPORT: ConnectionTestReport = {
  nameLookup: { state: 'pending' },
  port: { state: 'pending' },
  hostKey: { state: 'pending' },
  login: { state: 'pending' },
  multiplexer: { state: 'pending' },
};

interface ConnectionTestOptions {
  host: Host;
  dial: (options: Omit<DialOptions, 'showPrompt'>) => Promise<DialResult>;
  onProgress: (report: ConnectionTestReport) => void;
  signal?: AbortSignal;
}

async function checkMultiplexer(
  connection: SshConnection,
  { host: { multiplexer }, signal }: ConnectionTestOptions,
): Promise<ConnectionTestStepResult> {
  if (multiplexer === 'none') {
    return { state: 'skipped' };
  }
  const runCommand = createRunCommand(connection.openSession);
  const { multiplexers } = await listMultiplexers(runCommand, { signal });
  const matches = multiplexers.filter(({ kind }) => multiplexer === 'auto' || kind === multiplexer);
  if (matches.length === 0) {
    throw createMultiplexerMissingError(multiplexer === 'auto' ? 'tmux' : multiplexer);
  }
  const detail = matches.map(({ kind, version }) => `${kind} ${version}`).join(', ');
  return { state: 'passed', detail };
}

/** One socket call covers the name lookup and the port, so `error` has to distinguish them. */
function getFailureChanges(
  runningStep: ConnectionTestStep,
  error: AppError,
): Partial<ConnectionTestReport> {
  const failure: ConnectionTestStepResult = { state: 'failed', error };
  if (hasErrorCode(error, 'keySecretMissing')) {
    return { login: failure };
  }
  if (hasErrorCode(error, 'noNetwork', 'dnsLookupFailed')) {
    return { nameLookup: failure };
  }
  if (runningStep === 'nameLookup' || hasErrorCode(error, 'notSshServer')) {
    return { nameLookup: { state: 'passed' }, port: failure };
  }
  return { [runningStep]: failure };
}

function skipUnfinishedStep(result: ConnectionTestStepResult): ConnectionTestStepResult {
  return result.state === 'pending' || result.state === 'running' ? { state: 'skipped' } : result;
}

/** Makes a connection of its own, reports each step of it, and closes it. */
export async function testConnection(options: ConnectionTestOptions): Promise<void> {
  const { host, dial, onProgress, signal } = options;
  let report = INITIAL_REPORT;
  let runningStep: ConnectionTestStep = 'nameLookup';
  let connection: SshConnection | undefined;

  function updateReport(changes: Partial<ConnectionTestReport>): void {
    report = { ...report, ...changes };
    if (!signal?.aborted) {
      onProgress(report);
    }
  }

  function startStep(step: ConnectionTestStep, results: Partial<ConnectionTestReport> = {}): void {
    runningStep = step;
    updateReport({ ...results, [step]: { state: 'running' } });
  }

  try {
    startStep('nameLookup');
    ({ connection } = await dial({
      signal,
      onStreamOpen: ({ route, remoteAddress }) =>
        startStep('hostKey', {
          nameLookup: { state: 'passed', detail: remoteAddress },
          port: {
            state: 'passed',
            detail: route === 'tunnel' ? host.tunnelHostname : String(host.port),
          },
        }),
      onHostKeyVerified: (detail) => startStep('login', { hostKey: { state: 'passed', detail } }),
    }));
    startStep('multiplexer', { login: { state: 'passed', detail: host.username } });
    updateReport({ multiplexer: await checkMultiplexer(connection, options) });
  } catch (error) {
    report = mapValues(report, skipUnfinishedStep);
    updateReport(getFailureChanges(runningStep, toAppError(error)));
  } finally {
    connection?.close();
  }
}
