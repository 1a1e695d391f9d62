import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';

/** Mocks gorush's `POST /api/push` with `core.sync` on: failures are `logs` entries in a 200. */
export async function startMockGateway({ apnsError = '', counts = 1, unavailableCount = 0 } = {}) {
  const gateway = { url: '', notifications: [], authorizationHeaders: [] };
  const app = express().use(express.json());

  app.post('/api/push', (request, response) => {
    gateway.authorizationHeaders.push(request.headers.authorization);
    if (gateway.authorizationHeaders.length <= unavailableCount) {
      response.status(503).json({ code: 503, message: 'verifier unavailable' });
      return;
    }
    gateway.notifications.push(...request.body.notifications);
    const failure = { type: 'failed-push', platform: 'ios', token: '***', error: apnsError };
    response.json({ success: 'ok', counts, logs: apnsError ? [failure] : [] });
  });

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => once(server.close(), 'close'));
  gateway.url = `http://127.0.0.1:${server.address().port}`;
  return gateway;
}
