import { Router } from 'express';
import type { ApiRequest } from '../api.types';
import { type HelperResponse, requireHelper } from '../middleware/authentication';
import type { RateLimits } from '../middleware/rateLimits';
import type { Services } from '../services/createServices';
import { getPollOptions } from './getPollOptions';

export function createHelperRouter({ inbox, pairings }: Services, limits: RateLimits) {
  const router = Router();
  router.use(requireHelper(pairings));

  router.get('/pairing', async (_request, response: HelperResponse) => {
    await pairings.confirmPairing(response.locals.pairing);
    response.status(204).end();
  });

  router.delete('/pairing', async (_request, response: HelperResponse) => {
    const { deviceId, id } = response.locals.pairing;
    await pairings.deletePairing(deviceId, id);
    response.status(204).end();
  });

  router.put('/events/:id', limits.limitEvents);
  router.put(
    '/events/:id',
    async ({ params, body }: ApiRequest<'putEvent'>, response: HelperResponse) => {
      await inbox.storeEvent(response.locals.pairing, params.id, body);
      response.status(204).end();
    },
  );

  router.get(
    '/events/:id/decision',
    async ({ params, query }: ApiRequest<'getDecision'>, response: HelperResponse) => {
      const options = getPollOptions(query, response);
      const envelope = await inbox.pollDecision(response.locals.pairing, params.id, options);
      if (envelope) {
        response.json({ envelope });
      } else {
        response.status(204).end();
      }
    },
  );

  router.put(
    '/events/:id/outcome',
    async ({ params, body }: ApiRequest<'putOutcome'>, response: HelperResponse) => {
      await inbox.storeOutcome(response.locals.pairing, params.id, body.envelope);
      response.status(204).end();
    },
  );

  return router;
}
