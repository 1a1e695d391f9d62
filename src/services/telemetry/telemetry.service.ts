import { debounce, Mutex, noop } from 'es-toolkit';
import * as z from 'zod';
import type { Telemetry } from '../../platform/privacy.types';
import type { TelemetryEvent, UsageEventName } from '../../types/telemetry.types';
import { telemetryEventSchema } from '../../types/telemetry.types';
import { createId } from '../../utils/createId';
import { runExclusive } from '../../utils/runExclusive';
import type { RelayService } from '../relay/relay.service';
import { hasRelayCode } from '../relay/relayClient';
import type { SettingsService } from '../settings.service';
import type { Database } from '../storage/database';
import { toCrashEvent } from './crashEvent';

/** Batches requests, and lets a new user turn sharing off before anything has been sent. */
export const FLUSH_DELAY_MS = 60_000;
/** The relay's limit for one request. */
export const MAX_QUEUED_EVENTS = 50;

interface TelemetryDependencies {
  adapters: { telemetry: Telemetry };
  database: Database;
  settingsService: SettingsService;
  relayService: Pick<RelayService, 'getState'>;
}

/** No method fails: a user can do nothing about an event that was not stored or delivered. */
interface TelemetryService {
  countUsage: (name: UsageEventName) => void;
  /** Resolves once the event is stored, so that the next launch can send it. */
  reportCrash: (error: unknown) => Promise<void>;
  /** Sends the queued events, or discards them if sharing is off. */
  flushQueue: () => void;
  dispose: () => void;
}

export function createTelemetryService({
  adapters,
  database,
  settingsService,
  relayService,
}: TelemetryDependencies): TelemetryService {
  const queue = database.openRepository({
    collection: 'telemetryEvents',
    version: 1,
    schema: z.object({ id: z.uuid(), event: telemetryEventSchema }),
  });
  const flushMutex = new Mutex();
  const disposalController = new AbortController();
  const scheduleFlush = debounce(flushQueue, FLUSH_DELAY_MS, { signal: disposalController.signal });
  const isSharing = () => settingsService.getSettings().usageSharing;
  let sharingController = new AbortController();

  async function removeRecords(records: readonly { id: string }[]): Promise<void> {
    await Promise.all(records.map(({ id }) => queue.removeRecord(id)));
  }

  async function sendQueuedEvents(signal: AbortSignal): Promise<void> {
    const { relayUrl } = relayService.getState();
    const records = queue.getAll().slice(0, MAX_QUEUED_EVENTS);
    if (signal.aborted || !relayUrl || records.length === 0) {
      return;
    }
    const events = records.map(({ event }) => event);
    try {
      await adapters.telemetry.send(events, { relayUrl, signal });
    } catch (error) {
      // A batch that an older relay can never accept would otherwise block the queue.
      if (!hasRelayCode(error, 'invalid_request')) {
        throw error;
      }
    }
    await removeRecords(records);
  }

  function discardQueue(): void {
    sharingController.abort();
    sharingController = new AbortController();
    removeRecords(queue.getAll()).catch(noop);
  }

  function flushQueue(): void {
    if (isSharing()) {
      const { signal } = sharingController;
      runExclusive(flushMutex, () => sendQueuedEvents(signal)).catch(noop);
    } else {
      discardQueue();
    }
  }

  async function enqueueEvent(event: TelemetryEvent, requestFlush: () => void): Promise<void> {
    if (!isSharing() || !relayService.getState().relayUrl) {
      return;
    }
    if (queue.getAll().length < MAX_QUEUED_EVENTS) {
      await queue.saveRecord({ id: createId(), event });
    }
    // Sharing may have been turned off during the write.
    applySettings();
    requestFlush();
  }

  function applySettings(): void {
    if (!isSharing()) {
      discardQueue();
    }
  }

  const unsubscribe = settingsService.onChange(applySettings);

  return {
    flushQueue,
    countUsage(name) {
      enqueueEvent({ name }, scheduleFlush).catch(noop);
    },
    reportCrash: (error) => enqueueEvent(toCrashEvent(error), flushQueue).catch(noop),
    dispose() {
      unsubscribe();
      disposalController.abort();
      sharingController.abort();
    },
  };
}
