import supertest from 'supertest';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MAX_COUNTERS_PER_DAY } from '../src/services/telemetry.service';
import { startTestRelay } from './support/startTestRelay';

const USAGE_EVENT = { name: 'app_opened' };
const STACK_FRAME = { functionName: 'renderHost', line: 1, column: 4_211 };
const CRASH_EVENT = { name: 'crash', errorClass: 'TypeError', stackFrames: [STACK_FRAME] };

function postEvents(relay, events) {
  return supertest(relay.url).post('/telemetry').send({ events });
}

function readCounts(relay, name) {
  return relay.database.TelemetryCount.findAll({ where: { name }, order: ['day'], raw: true });
}

describe('POST /telemetry', () => {
  beforeEach(() => {
    vi.setSystemTime('2030-05-01T12:00:00Z');
  });
  afterEach(() => {
    vi.useRealTimers();
  });

  it('counts concurrent events in one row', async () => {
    const relay = await startTestRelay();

    await Promise.all(
      Array.from({ length: 5 }, () => postEvents(relay, [USAGE_EVENT, USAGE_EVENT])),
    );

    expect(await readCounts(relay, 'app_opened')).toMatchObject([{ eventCount: 10 }]);
  });

  it('starts a new count each UTC day', async () => {
    const relay = await startTestRelay();
    await postEvents(relay, [USAGE_EVENT]);
    vi.setSystemTime('2030-05-02T00:00:00Z');

    await postEvents(relay, [USAGE_EVENT]);

    expect(await readCounts(relay, 'app_opened')).toMatchObject([
      { day: '2030-05-01', eventCount: 1 },
      { day: '2030-05-02', eventCount: 1 },
    ]);
  });

  it('groups crashes by error class and stack', async () => {
    const relay = await startTestRelay();

    await postEvents(relay, [CRASH_EVENT, CRASH_EVENT]).expect(204);

    expect(await readCounts(relay, 'crash')).toMatchObject([
      { errorClass: 'TypeError', stack: 'renderHost:1:4211', eventCount: 2 },
    ]);
  });

  it('counts a new crash without details once the day has MAX_COUNTERS_PER_DAY rows', async () => {
    const relay = await startTestRelay();
    await relay.database.TelemetryCount.bulkCreate(
      Array.from({ length: MAX_COUNTERS_PER_DAY }, (_value, index) => ({
        day: '2030-05-01',
        fingerprint: String(index),
        name: 'host_added',
        eventCount: 1,
      })),
    );

    await postEvents(relay, [CRASH_EVENT]);

    expect(await readCounts(relay, 'crash')).toMatchObject([{ errorClass: null, stack: null }]);
  });

  it.each([
    ['a name outside the allowlist', { name: 'ssh studio.example' }],
    ['an identifier', { ...USAGE_EVENT, deviceId: 'abc' }],
    ['an error message', { ...CRASH_EVENT, message: 'cannot reach studio' }],
    ['a message in errorClass', { ...CRASH_EVENT, errorClass: 'Error: cannot reach studio' }],
    [
      'a path in a stack frame',
      { ...CRASH_EVENT, stackFrames: [{ ...STACK_FRAME, functionName: '/home/sam' }] },
    ],
  ])('rejects an event with %s', async (_description, event) => {
    const relay = await startTestRelay();

    expect((await postEvents(relay, [event])).status).toBe(400);
  });
});
