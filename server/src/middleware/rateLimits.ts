import type { Response } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';
import { ApiError } from '../apiError';
import type { Config } from '../config';
import type { Pairing } from '../database/models/pairing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/time';

export type RateLimits = ReturnType<typeof createRateLimits>;

/** Counts per client address unless `keyGenerator` is given. */
function createRateLimit(limit: number, windowMs: number, keyGenerator?: Options['keyGenerator']) {
  return rateLimit({
    limit,
    windowMs,
    keyGenerator,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `more than ${limit} requests in ${windowMs} ms`)),
  });
}

function getRecipientDeviceId(
  _request: unknown,
  response: Response<unknown, { pairing?: Pairing }>,
) {
  if (!response.locals.pairing) {
    throw new Error('limitEvents must follow requireHelper');
  }
  return response.locals.pairing.deviceId;
}

export function createRateLimits(config: Config) {
  return {
    limitRequests: createRateLimit(config.MAX_REQUESTS_PER_MINUTE, MINUTE_MS),
    limitRegistrations: createRateLimit(config.MAX_REGISTRATIONS_PER_HOUR, HOUR_MS),
    limitTelemetry: createRateLimit(config.MAX_TELEMETRY_BATCHES_PER_HOUR, HOUR_MS),
    limitEvents: createRateLimit(config.MAX_EVENTS_PER_DAY, DAY_MS, getRecipientDeviceId),
  };
}
