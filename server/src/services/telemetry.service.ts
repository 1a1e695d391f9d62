import type { Schemas } from '../api.types';
import type { Database } from '../database/database';
import { hashText } from '../utils/hashText';
import { createKeyedMutex } from '../utils/keyedMutex';
import { formatUtcDay } from '../utils/time';

/** Bounds what anonymous clients can store. Further distinct crashes are counted without details. */
export const MAX_COUNTERS_PER_DAY = 1_000;

type TelemetryEvent = Schemas['TelemetryBatch']['events'][number];

interface Counter {
  name: string;
  errorClass?: string;
  stack?: string;
}

function getCounter(event: TelemetryEvent): Counter {
  if (event.name !== 'crash') {
    return { name: event.name };
  }
  const stack = event.stackFrames
    .map(({ functionName, line, column }) => `${functionName}:${line}:${column}`)
    .join('\n');
  return { name: event.name, errorClass: event.errorClass, stack };
}

export function createTelemetryService({ TelemetryCount }: Database) {
  const dayMutex = createKeyedMutex();

  async function incrementCounter(day: string, counter: Counter): Promise<void> {
    const fingerprint = hashText(JSON.stringify(counter));
    const row = await TelemetryCount.findOne({ where: { day, fingerprint } });
    if (row) {
      await row.increment('eventCount');
    } else if (
      counter.errorClass &&
      (await TelemetryCount.count({ where: { day } })) >= MAX_COUNTERS_PER_DAY
    ) {
      await incrementCounter(day, { name: counter.name });
    } else {
      await TelemetryCount.create({ ...counter, day, fingerprint, eventCount: 1 });
    }
  }

  async function countEvents(events: TelemetryEvent[]): Promise<void> {
    const day = formatUtcDay(new Date());
    for (const event of events) {
      await dayMutex.runExclusive(day, () => incrementCounter(day, getCounter(event)));
    }
  }

  return { countEvents };
}
