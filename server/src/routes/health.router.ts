import { type Response, Router } from 'express';
import type { Schemas } from '../api.types';
import type { Services } from '../services/createServices';

export function createHealthRouter({ checkDatabase, push }: Services) {
  const router = Router();

  router.get('/', async (_request, response: Response<Schemas['Health']>) => {
    await checkDatabase();
    response.json({ service: 'holdfast-relay', hasPushGateway: push.hasGateway });
  });

  return router;
}
