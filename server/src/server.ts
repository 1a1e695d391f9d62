import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AppOptions, createApp } from './app';
import { openDatabase } from './database/database';
import { createServices } from './services/createServices';
import { SECOND_MS } from './utils/time';

/** Longer than a reverse proxy's usual 60 s, so that the proxy closes idle connections first. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections, and gives requests in progress SHUTDOWN_TIMEOUT_MS to finish. */
async function drainConnections(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(options: AppOptions) {
  const { config, logger } = options;
  const database = await openDatabase(config.DATABASE_PATH);
  const services = await createServices(config, database, logger);
  const app = createApp(services, options);

  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  services.retention.startCleanups();

  async function stopServer(): Promise<void> {
    logger.info({ pollCount: services.longPolls.countPolls() }, 'relay stopping');
    services.longPolls.close();
    await drainConnections(httpServer);
    await Promise.all([services.retention.stopCleanups(), services.push.flushPushes()]);
    await database.sequelize.close();
  }

  return { httpServer, database, services, stop: stopServer };
}
