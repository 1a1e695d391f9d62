import { Mutex } from 'es-toolkit';
import * as z from 'zod';
import type { SmartNotices } from '../../protocols/envelope/helperApi';
import type { AppError } from '../../utils/appError';
import { hasErrorCode, toAppError } from '../../utils/appError';
import { coalesceRuns } from '../../utils/coalesceRuns';
import { computeSha256Hex } from '../../utils/computeSha256Hex';
import { encodeUtf8 } from '../../utils/encoding';
import { runExclusive } from '../../utils/runExclusive';
import { isRetryableConnectError } from '../connections/connectErrors';
import type { Repository } from '../storage/repository';

export const RETRY_INTERVAL_MS = 60_000;
const OFF_DIGEST = 'off';
const UNKNOWN_DIGEST = 'unknown';

/** The configuration that a computer holds. It outlives the pairing `id` until that is erased. */
export const deliverySchema = z.object({ id: z.string(), hostId: z.string(), digest: z.string() });

export type ComputerStatus =
  { state: 'on' | 'off' | 'updating' } | { state: 'failed'; error: AppError };

interface ComputerSyncOptions {
  pairingId: string;
  deliveryRepository: Repository<z.infer<typeof deliverySchema>>;
  /** Resolves with `undefined` if smart notices have to be off on this computer. */
  readConfiguration: () => Promise<SmartNotices | undefined>;
  requireHostId: () => string;
  /** Changes after the relay lost the pairing, which makes the host helper erase the key. */
  getRelayDeviceId: () => string | undefined;
  sendConfiguration: (hostId: string, configuration: SmartNotices | undefined) => Promise<void>;
  onChange: () => void;
}

export type ComputerSync = ReturnType<typeof createComputerSync>;

function getDigest(configuration: SmartNotices | undefined, relayDeviceId?: string): string {
  const text = JSON.stringify([configuration, relayDeviceId]);
  return configuration ? computeSha256Hex(encodeUtf8(text)) : OFF_DIGEST;
}

/** Brings one computer to the current configuration, and contacts it only if that has changed. */
export function createComputerSync(options: ComputerSyncOptions) {
  const { pairingId: id, deliveryRepository, readConfiguration, sendConfiguration } = options;
  const mutex = new Mutex();
  const runSync = () => runExclusive(mutex, syncComputer);
  const requestSync = coalesceRuns(runSync, handleFailure);
  let status: ComputerStatus = { state: 'off' };
  /** Set while an attempt is unconfirmed, so that only a retry or a new configuration redials. */
  let attemptedDigest: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function setStatus(newStatus: ComputerStatus): void {
    clearTimeout(retryTimer);
    status = newStatus;
    options.onChange();
  }

  function retrySync(): void {
    attemptedDigest = undefined;
    requestSync();
  }

  function handleFailure(error: unknown): void {
    setStatus({ state: 'failed', error: toAppError(error) });
    if (!isDisposed && isRetryableConnectError(error)) {
      retryTimer = setTimeout(retrySync, RETRY_INTERVAL_MS);
    }
  }

  async function deliverConfiguration(
    hostId: string,
    configuration: SmartNotices | undefined,
    digest: string,
  ): Promise<void> {
    // The computer may apply a request whose response is lost.
    await deliveryRepository.saveRecord({ id, hostId, digest: UNKNOWN_DIGEST });
    await sendConfiguration(hostId, configuration).catch((error: unknown) => {
      // A computer that has removed this phone has erased its key too.
      if (configuration || !hasErrorCode(error, 'helperNotPaired')) {
        throw error;
      }
    });
    await (configuration
      ? deliveryRepository.updateRecord(id, { digest })
      : deliveryRepository.removeRecord(id));
  }

  async function syncComputer(): Promise<void> {
    const configuration = await readConfiguration();
    const digest = getDigest(configuration, options.getRelayDeviceId());
    if (isDisposed || digest === attemptedDigest) {
      return;
    }
    if (digest !== (deliveryRepository.findById(id)?.digest ?? OFF_DIGEST)) {
      const hostId = options.requireHostId();
      attemptedDigest = digest;
      setStatus({ state: 'updating' });
      await deliverConfiguration(hostId, configuration, digest);
    }
    attemptedDigest = undefined;
    setStatus({ state: configuration ? 'on' : 'off' });
  }

  return {
    getStatus: () => status,
    requestSync,
    retrySync,
    /** Like `retrySync`, and resolves when that attempt has ended. */
    syncNow: () => {
      attemptedDigest = undefined;
      return runSync().catch(handleFailure);
    },
    /** A refused login is not repeated, because servers ban an address for that. */
    retryIfUnreachable: () => {
      if (status.state === 'failed' && isRetryableConnectError(status.error)) {
        retrySync();
      }
    },
    dispose: () => {
      isDisposed = true;
      clearTimeout(retryTimer);
    },
  };
}
