import { Router } from 'express';
import type { ApiRequest } from '../api.types';
import type { RateLimits } from '../middleware/rateLimits';
import type { Services } from '../services/createServices';

export function createTelemetryRouter({ telemetry }: Services, limits: RateLimits) {
  const router = Router();
  router.use(limits.limitTelemetry);

  router.post('/', async ({ body }: ApiRequest<'postTelemetry'>, response) => {
    await telemetry.countEvents(body.events);
    response.status(204).end();
  });

  return router;
}
