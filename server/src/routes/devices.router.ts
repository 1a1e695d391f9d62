import { Router } from 'express';
import type { ApiRequest } from '../api.types';
import {
  type DeviceResponse,
  requireDevice,
  requireOwnDeviceId,
} from '../middleware/authentication';
import type { RateLimits } from '../middleware/rateLimits';
import type { Services } from '../services/createServices';
import { serializeStoredDevice } from './serializers';

export function createDevicesRouter({ devices, pairings, push }: Services, limits: RateLimits) {
  const router = Router();

  router.post('/', limits.limitRegistrations, async (_request, response) => {
    response.status(201).json(await devices.registerDevice());
  });

  router.use(requireDevice(devices));
  router.use('/:id', requireOwnDeviceId);

  router.get('/:id', async (_request, response: DeviceResponse) => {
    response.json(serializeStoredDevice(await devices.listRecords(response.locals.device)));
  });

  router.delete('/:id', async (_request, response: DeviceResponse) => {
    await devices.deleteDevice(response.locals.device);
    response.status(204).end();
  });

  router.put(
    '/:id/push-token',
    async (request: ApiRequest<'putPushToken'>, response: DeviceResponse) => {
      await push.storeRegistration(response.locals.device.id, request.body);
      response.status(204).end();
    },
  );

  router.delete('/:id/push-token', async (_request, response: DeviceResponse) => {
    await push.deleteRegistration(response.locals.device.id);
    response.status(204).end();
  });

  router.put(
    '/:id/pairings/:pairingId',
    async ({ params, body }: ApiRequest<'putPairing'>, response: DeviceResponse) => {
      await pairings.storePairing(response.locals.device.id, params.pairingId, body);
      response.status(204).end();
    },
  );

  router.delete(
    '/:id/pairings/:pairingId',
    async ({ params }: ApiRequest<'deletePairing'>, response: DeviceResponse) => {
      await pairings.deletePairing(response.locals.device.id, params.pairingId);
      response.status(204).end();
    },
  );

  return router;
}
