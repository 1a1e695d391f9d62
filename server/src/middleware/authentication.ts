import type { NextFunction, Request, Response } from 'express';
import { ApiError } from '../apiError';
import type { Device } from '../database/models/device';
import type { Pairing } from '../database/models/pairing';
import type { DeviceService } from '../services/device.service';
import type { PairingService } from '../services/pairing.service';

export type DeviceResponse = Response<unknown, { device: Device }>;
export type HelperResponse = Response<unknown, { pairing: Pairing }>;

function getBearerToken(request: Request): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError('unauthorized', 'Authorization header has no bearer token');
  }
  return token;
}

export function requireDevice(devices: DeviceService) {
  return async (request: Request, response: Response, next: NextFunction) => {
    response.locals.device = await devices.authenticateDevice(getBearerToken(request));
    next();
  };
}

/** Reports another device's id as unknown, so that ids cannot be probed. */
export function requireOwnDeviceId(
  request: Request<{ id: string }>,
  response: DeviceResponse,
  next: NextFunction,
): void {
  if (request.params.id !== response.locals.device.id) {
    throw new ApiError('device_not_found', 'id does not match deviceToken');
  }
  next();
}

export function requireHelper(pairings: PairingService) {
  return async (request: Request, response: Response, next: NextFunction) => {
    response.locals.pairing = await pairings.authenticateHelper(getBearerToken(request));
    next();
  };
}
