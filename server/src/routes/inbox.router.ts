import { Router } from 'express';
import type { ApiRequest } from '../api.types';
import { type DeviceResponse, requireDevice } from '../middleware/authentication';
import type { Services } from '../services/createServices';
import { getPollOptions } from './getPollOptions';
import { serializeInboxPage } from './serializers';

export function createInboxRouter({ changeFeed, devices, inbox }: Services) {
  const router = Router();
  router.use(requireDevice(devices));

  router.get('/', async ({ query }: ApiRequest<'getInbox'>, response: DeviceResponse) => {
    const options = getPollOptions(query, response);
    const page = await changeFeed.pollPage(response.locals.device.id, query.since, options);
    response.json(serializeInboxPage(page));
  });

  router.post(
    '/:id/decision',
    async ({ params, body }: ApiRequest<'postDecision'>, response: DeviceResponse) => {
      await inbox.storeDecision(response.locals.device.id, params.id, body.envelope);
      response.status(204).end();
    },
  );

  return router;
}
