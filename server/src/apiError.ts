import type { Schemas } from './api.types';

export type ErrorCode = Schemas['ErrorCode'];

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  pairing_proof_invalid: 403,
  route_not_found: 404,
  device_not_found: 404,
  pairing_not_found: 404,
  item_not_found: 404,
  method_not_allowed: 405,
  pairing_conflict: 409,
  claim_conflict: 409,
  item_conflict: 409,
  item_already_decided: 409,
  item_expired: 410,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_full: 507,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
