import type { NextFunction, Request, Response } from 'express';
import { DatabaseError, ForeignKeyConstraintError } from 'sequelize';
import { ApiError, type ErrorCode } from '../apiError';

/** The statuses that Express, its body parser and the OpenAPI validator attach to their errors. */
const CODE_BY_LIBRARY_STATUS = new Map<unknown, ErrorCode>([
  [400, 'invalid_request'],
  [401, 'unauthorized'],
  [404, 'route_not_found'],
  [405, 'method_not_allowed'],
  [413, 'body_too_large'],
  [415, 'unsupported_media_type'],
]);

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Every foreign key refers to a device.
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError('device_not_found', 'device was deleted during the request');
  }
  if (error instanceof DatabaseError && error.message.startsWith('SQLITE_FULL')) {
    return new ApiError('database_full', 'write exceeds MAX_DATABASE_MIB or the free disk space');
  }
  if (error instanceof Error && 'status' in error) {
    const code = CODE_BY_LIBRARY_STATUS.get(error.status);
    if (code) {
      return new ApiError(code, error.message);
    }
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message } = convertToApiError(error);
  // Client errors are not logged, because their messages can quote the request body.
  if (code === 'internal_error') {
    request.log.error({ err: error }, 'request failed');
  }
  response.status(status).json({ code, message });
}
