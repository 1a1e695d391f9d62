import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { type Express } from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Config } from './config';
import { handleError } from './middleware/errorHandler';
import { createRateLimits } from './middleware/rateLimits';
import { createRequestLogger } from './middleware/requestLogger';
import { createClaimsRouter } from './routes/claims.router';
import { createDevicesRouter } from './routes/devices.router';
import { createHealthRouter } from './routes/health.router';
import { createHelperRouter } from './routes/helper.router';
import { createInboxRouter } from './routes/inbox.router';
import { createTelemetryRouter } from './routes/telemetry.router';
import type { Services } from './services/createServices';

const API_SPEC_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_BODY_BYTES = 256 * 1_024;

export interface AppOptions {
  config: Config;
  logger: Logger;
  /** Turns a response that violates openapi.yaml into a 500. */
  validateResponses?: boolean;
}

export function createApp(
  services: Services,
  { config, logger, validateResponses }: AppOptions,
): Express {
  const limits = createRateLimits(config);
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.disable('etag');

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  if (config.CORS_ORIGIN) {
    app.use(cors({ origin: config.CORS_ORIGIN, exposedHeaders: 'Retry-After' }));
  }
  app.use(limits.limitRequests);
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(createOpenApiValidator({ apiSpec: API_SPEC_PATH, validateResponses }));

  app.use('/inbox', createInboxRouter(services));
  app.use('/helper', createHelperRouter(services, limits));
  app.use('/devices', createDevicesRouter(services, limits));
  app.use('/claims', createClaimsRouter(services));
  app.use('/telemetry', createTelemetryRouter(services, limits));
  app.use('/health', createHealthRouter(services));
  app.use(handleError);
  return app;
}
