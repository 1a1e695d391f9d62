import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

type ValidatedRequest = Request & { openapi?: { openApiRoute?: string } };

function describeRequest({ method, openapi }: ValidatedRequest): string {
  return `${method} ${openapi?.openApiRoute ?? '(unmatched)'}`;
}

/** Logs the route template, status and duration; never an address, header, id or body. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<ValidatedRequest, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: () => undefined,
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customSuccessMessage: describeRequest,
    customErrorMessage: describeRequest,
  });
}
