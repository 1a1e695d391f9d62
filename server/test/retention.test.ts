import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/utils/time';
import {
  createEnvelope,
  createHexToken,
  createPairedClients,
  registerPhone,
} from './support/clients';
import { advanceClock, startTestRelay } from './support/startTestRelay';

async function runCleanupAfter(relay, durationMs) {
  advanceClock(durationMs);
  await relay.services.retention.eraseExpiredData();
}

describe('retention', () => {
  it('runs the cleanup every minute', async () => {
    vi.useFakeTimers({ toFake: ['Date', 'setInterval'] });
    const { phone, helper } = await createPairedClients(await startTestRelay());
    onTestFinished(() => vi.useRealTimers());
    await helper.postEvent({ ttlSeconds: 1 });

    vi.advanceTimersByTime(MINUTE_MS);

    await expect.poll(phone.readStoredDevice).toMatchObject({ items: [{ ciphertextLength: 0 }] });
  });

  it.each([
    [23, 204],
    [24, 410],
    [7 * 24, 410],
    [8 * 24, 404],
  ])('answers a decision %i hours after the event with %i', async (hourCount, expectedStatus) => {
    const { relay, phone, helper } = await createPairedClients(await startTestRelay());
    const { id } = await helper.postEvent();

    await runCleanupAfter(relay, hourCount * HOUR_MS);

    expect((await phone.postDecision(id)).status).toBe(expectedStatus);
  });

  it.each([
    [23, 200],
    [24, 404],
  ])('answers a device first used after %i hours with %i', async (hourCount, expectedStatus) => {
    const relay = await startTestRelay();
    const phone = await registerPhone(relay);

    await runCleanupAfter(relay, hourCount * HOUR_MS);

    expect((await phone.http.get('/inbox')).status).toBe(expectedStatus);
  });

  it.each([
    [179, 200],
    [181, 404],
  ])('answers a device last used %i days ago with %i', async (dayCount, expectedStatus) => {
    const { relay, phone } = await createPairedClients(await startTestRelay());

    await runCleanupAfter(relay, dayCount * DAY_MS);

    expect((await phone.http.get('/inbox')).status).toBe(expectedStatus);
  });

  it('erases a claim after 10 minutes', async () => {
    const { relay, phone } = await createPairedClients(await startTestRelay());
    await phone.http
      .put(`/claims/${createHexToken()}`)
      .send({ payload: createEnvelope() })
      .expect(204);

    await runCleanupAfter(relay, 10 * MINUTE_MS);

    expect((await phone.readStoredDevice()).claims).toEqual([]);
  });

  it('erases telemetry counts older than 90 days', async () => {
    const relay = await startTestRelay();
    await supertest(relay.url)
      .post('/telemetry')
      .send({ events: [{ name: 'app_opened' }] })
      .expect(204);

    await runCleanupAfter(relay, 91 * DAY_MS);

    expect(await relay.database.TelemetryCount.count()).toBe(0);
  });
});
