import { Router } from 'express';
import type { ApiRequest } from '../api.types';
import { type DeviceResponse, requireDevice } from '../middleware/authentication';
import type { Services } from '../services/createServices';
import { getPollOptions } from './getPollOptions';

export function createClaimsRouter({ claims, devices }: Services) {
  const router = Router();

  // The host helper has no token yet. A claim holds no secret, and its id cannot be guessed.
  router.get('/:claimId', async ({ params, query }: ApiRequest<'getClaim'>, response) => {
    const claim = await claims.pollClaim(params.claimId, getPollOptions(query, response));
    if (claim) {
      response.json({ payload: claim.payload });
    } else {
      response.status(204).end();
    }
  });

  router.use(requireDevice(devices));

  router.put(
    '/:claimId',
    async ({ params, body }: ApiRequest<'putClaim'>, response: DeviceResponse) => {
      await claims.storeClaim(response.locals.device.id, params.claimId, body.payload);
      response.status(204).end();
    },
  );

  return router;
}
