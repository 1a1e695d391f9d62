import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  buildErrorResponse,
  createEnvelope,
  createPairedClients,
  registerPhone,
} from './support/clients';
import { startTestRelay } from './support/startTestRelay';

const MAX_BODY_BYTES = 256 * 1_024;

function buildEventOfSize(bodyBytes) {
  const overheadBytes = JSON.stringify({ kind: 'done', envelope: '' }).length;
  return { kind: 'done', envelope: 'A'.repeat(bodyBytes - overheadBytes) };
}

function registerFromAddress(relay, forwardedFor) {
  return supertest(relay.url).post('/devices').set('X-Forwarded-For', forwardedFor);
}

describe('responses', () => {
  it('identifies the relay in the health check', async () => {
    const relay = await startTestRelay();

    const response = await supertest(relay.url).get('/health');

    expect(response.body).toEqual({ service: 'holdfast-relay', hasPushGateway: false });
  });

  it('forbids caching and content sniffing', async () => {
    const relay = await startTestRelay();

    const { headers } = await supertest(relay.url).get('/health');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([undefined, 'http://localhost:8081'])(
    'allows only the CORS_ORIGIN %s',
    async (origin) => {
      const relay = await startTestRelay({ CORS_ORIGIN: origin });

      const { headers } = await supertest(relay.url).options('/inbox');

      expect(headers['access-control-allow-origin']).toBe(origin);
    },
  );
});

describe('request validation', () => {
  it.each([
    ['get', '/', 404, 'route_not_found'],
    ['get', '/unknown', 404, 'route_not_found'],
    ['post', '/health', 405, 'method_not_allowed'],
    ['get', '/inbox?since=abc', 400, 'invalid_request'],
    ['get', '/inbox?timeoutSeconds=56', 400, 'invalid_request'],
    ['get', '/devices/%E0%A4%A', 400, 'invalid_request'],
    ['get', '/claims/short', 400, 'invalid_request'],
    ['post', '/telemetry', 415, 'unsupported_media_type'],
    ['post', '/TELEMETRY/', 415, 'unsupported_media_type'],
  ])('answers %s %s with %i %s', async (method, path, status, code) => {
    const phone = await registerPhone(await startTestRelay());

    expect(await phone.http[method](path)).toMatchObject(buildErrorResponse(status, code));
  });

  it.each([
    ['malformed JSON', '{"kind":'],
    ['an unknown kind', { kind: 'other', envelope: 'AAAA' }],
    ['an envelope that is not base64', { kind: 'done', envelope: 'npm run build' }],
    ['an extra plaintext field', { kind: 'done', envelope: 'AAAA', command: 'ls' }],
  ])('rejects an event with %s', async (_description, body) => {
    const { helper } = await createPairedClients(await startTestRelay());

    const response = await helper.http.put('/helper/events/item').type('json').send(body);

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
  });

  it.each([
    [MAX_BODY_BYTES, { status: 204 }],
    [MAX_BODY_BYTES + 1, buildErrorResponse(413, 'body_too_large')],
  ])('answers a body of %i bytes with %o', async (bodyBytes, expectedResponse) => {
    const { helper } = await createPairedClients(await startTestRelay());

    const response = await helper.http.put('/helper/events/item').send(buildEventOfSize(bodyBytes));

    expect(response).toMatchObject(expectedResponse);
  });
});

describe('rate limits', () => {
  const proxiedEnvironment = { MAX_REGISTRATIONS_PER_HOUR: '1', TRUSTED_PROXY_COUNT: '1' };

  it.each(['MAX_REQUESTS_PER_MINUTE', 'MAX_TELEMETRY_BATCHES_PER_HOUR'])(
    'answers with 429 and Retry-After above %s',
    async (limitName) => {
      const relay = await startTestRelay({ [limitName]: '1' });
      const batch = { events: [{ name: 'app_opened' }] };
      await supertest(relay.url).post('/telemetry').send(batch).expect(204);

      const response = await supertest(relay.url).post('/telemetry').send(batch);

      expect(response).toMatchObject(buildErrorResponse(429, 'rate_limited'));
      expect(response.headers).toHaveProperty('retry-after');
    },
  );

  it('counts clients behind a trusted proxy separately', async () => {
    const relay = await startTestRelay(proxiedEnvironment);
    await registerFromAddress(relay, '192.0.2.1');

    expect((await registerFromAddress(relay, '192.0.2.2')).status).toBe(201);
  });

  it('ignores addresses that precede the one the proxy added', async () => {
    const relay = await startTestRelay(proxiedEnvironment);
    await registerFromAddress(relay, '192.0.2.1');

    expect((await registerFromAddress(relay, '192.0.2.2, 192.0.2.1')).status).toBe(429);
  });

  it('rejects events above MAX_EVENTS_PER_DAY', async () => {
    const { helper } = await createPairedClients(await startTestRelay({ MAX_EVENTS_PER_DAY: '1' }));
    await helper.postEvent();

    const response = await helper.http
      .put('/helper/events/item')
      .send({ kind: 'done', envelope: createEnvelope() });

    expect(response).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  });

  it('counts events for each phone separately', async () => {
    const { relay, helper } = await createPairedClients(
      await startTestRelay({ MAX_EVENTS_PER_DAY: '1' }),
    );
    const otherClients = await createPairedClients(relay);
    await helper.postEvent();

    await otherClients.helper.postEvent();

    expect((await otherClients.phone.readInbox()).items).toHaveLength(1);
  });
});
