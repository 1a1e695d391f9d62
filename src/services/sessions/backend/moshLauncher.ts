import { delay, noop } from 'es-toolkit';
import { connectMosh } from '../../../protocols/mosh/connectMosh';
import type { MoshConnectOptions, MoshRecord } from '../../../protocols/mosh/mosh.types';
import {
  bootstrapMosh,
  endMoshServer,
  isMoshServerRunning,
} from '../../../protocols/mosh/moshServer';
import type { OpenDatagramSocket } from '../../../protocols/socket.types';
import type { TransportEnd } from '../../../protocols/terminalTransport.types';
import { AppError } from '../../../utils/appError';
import { createChildController } from '../../../utils/createChildController';
import type { SecretStorage } from '../../storage/secretStorage';
import { isRetryableSessionError } from '../sessionErrors';
import type { DiagnosisOptions } from './linkWatchdog';
import { openWithWatchdog, waitForRecovery } from './linkWatchdog';
import { createMoshRecordStorage } from './moshRecordStorage';
import type {
  LauncherContext,
  ServerLauncher,
  SessionTransport,
  TransportRequest,
} from './sessionBackend.types';

/** A resume that is answered within this time opens no SSH connection. */
const RESUME_DIAGNOSIS_DELAY_MS = 2_000;
/** A server that missed the first datagram answers with its next heartbeat, up to 3 s later. */
const MIN_RESUME_DURATION_MS = 4_000;
/** The diagnosis ends an unanswered resume, and it may have to wait for the user. */
const RESUME_TIMEOUT_MS = 60 * 60_000;

interface MoshLauncherDependencies {
  openDatagramSocket: OpenDatagramSocket;
  secretStorage: SecretStorage;
  reportError: (error: unknown) => void;
}

/** With neither field, there is nothing to resume and a new server can be started. */
export interface MoshResumeResult {
  transport?: SessionTransport;
  /** Why the session has to continue over SSH. */
  fallbackReason?: AppError;
}

export interface MoshLauncher extends ServerLauncher {
  resumeTransport: (request: TransportRequest) => Promise<MoshResumeResult>;
}

/** A transient network error is no reason to replace a server that may hold the user's shell. */
function rethrowIfRetryable(error: unknown): undefined {
  if (isRetryableSessionError(error)) {
    throw error;
  }
  return undefined;
}

/** Calls must not overlap: two connects from one stored record would reuse nonces. */
export function createMoshLauncher(
  context: LauncherContext,
  { openDatagramSocket, secretStorage, reportError }: MoshLauncherDependencies,
): MoshLauncher {
  const { readRecord, saveRecord, removeRecord } = createMoshRecordStorage(
    secretStorage,
    context.sessionId,
  );
  /** Why the previous transport was lost. If it is set, no resume is attempted. */
  let lossReason: AppError | undefined;
  // Ending a plain shell's server would end the user's programs too.
  const canReplaceServer = context.startupCommand !== undefined;

  async function diagnoseOutage(record: MoshRecord, options: DiagnosisOptions): Promise<AppError> {
    const { address, port, serverProcess } = record;
    const { runCommand, remoteAddress } = await context.getConnection(options);
    const startedAtMs = Date.now();
    if (!(await isMoshServerRunning(runCommand, serverProcess))) {
      return new AppError('sessionEnded', `mosh-server ${serverProcess.processId} is not running`);
    }
    await waitForRecovery(startedAtMs, options.signal);
    const code = remoteAddress === address ? 'moshUdpBlocked' : 'moshResumeTimeout';
    const message = `SSH reaches the host, but ${address} does not answer on UDP port ${port}`;
    return new AppError(code, message, { parameters: { port } });
  }

  function connectToServer(
    record: MoshRecord,
    request: TransportRequest,
    limits: Pick<MoshConnectOptions, 'signal' | 'timeoutMs'>,
  ): Promise<SessionTransport> {
    function handleEnd(end: TransportEnd): void {
      if (end.kind === 'lost') {
        lossReason = end.error;
      } else {
        removeRecord().catch(reportError);
      }
      request.handlers.onEnd(end);
    }

    return openWithWatchdog(
      { ...request, handlers: { ...request.handlers, onEnd: handleEnd } },
      async (options) => {
        const error = await diagnoseOutage(record, options);
        return canReplaceServer || error.code === 'sessionEnded' ? error : undefined;
      },
      (handlers) =>
        connectMosh({
          record,
          saveRecord,
          openDatagramSocket,
          size: request.getSize(),
          handlers,
          ...limits,
        }),
    );
  }

  /** Resolves with `undefined` after a local failure, such as a refused write of the record. */
  async function raceResume(
    record: MoshRecord,
    request: TransportRequest,
  ): Promise<SessionTransport | AppError | undefined> {
    const controller = createChildController(request.signal);
    const { signal } = controller;
    const minimumDuration = delay(MIN_RESUME_DURATION_MS, { signal }).catch(noop);
    try {
      return await Promise.race([
        connectToServer(record, request, { signal, timeoutMs: RESUME_TIMEOUT_MS }).catch(
          rethrowIfRetryable,
        ),
        delay(RESUME_DIAGNOSIS_DELAY_MS, { signal })
          .then(() => diagnoseOutage(record, { signal, canPrompt: true }))
          .catch(async (error: unknown) => {
            await minimumDuration;
            throw error;
          }),
      ]);
    } finally {
      controller.abort();
    }
  }

  /** If the host is unreachable, the next attach or the server's own timeout ends it. */
  function endServer({ serverProcess }: MoshRecord): void {
    endMoshServer(context.runBackgroundCommand, serverProcess).catch(noop);
  }

  async function releaseServer({ isServerEnded }: { isServerEnded: boolean }): Promise<void> {
    const record = await readRecord();
    if (!record) {
      return;
    }
    await removeRecord();
    if (!isServerEnded) {
      endServer(record);
    }
  }

  async function handleUnresumableServer(reason: AppError): Promise<MoshResumeResult> {
    const isServerEnded = reason.code === 'sessionEnded';
    if (canReplaceServer) {
      await releaseServer({ isServerEnded });
      return reason.code === 'moshUdpBlocked' ? { fallbackReason: reason } : {};
    }
    if (isServerEnded) {
      await removeRecord();
      throw reason;
    }
    return { fallbackReason: reason };
  }

  return {
    releaseServer,
    async resumeTransport(request) {
      const knownReason = lossReason;
      lossReason = undefined;
      const record = await readRecord();
      if (!record || request.signal.aborted) {
        return {};
      }
      const result = knownReason ?? (await raceResume(record, request));
      return result instanceof AppError ? handleUnresumableServer(result) : { transport: result };
    },
    async startTransport({ host, address }, request) {
      const { signal } = request;
      const record = await bootstrapMosh({
        runCommand: context.runBackgroundCommand,
        address,
        startupCommand: context.startupCommand,
        portRange: host.moshPortRange,
        serverPath: host.moshServerPath,
        previousServerProcess: (await readRecord())?.serverProcess,
        signal,
      });
      try {
        return await connectToServer(record, request, { signal });
      } catch (error) {
        if (!signal.aborted) {
          endServer(record);
          await removeRecord();
        }
        throw error;
      }
    },
  };
}
