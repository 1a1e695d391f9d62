import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

// Makes the database files private to the relay's user.
process.umask(0o077);

const shutdownRequest = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

const config = parseConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer({ config, logger });
logger.info({ listener: server.httpServer.address() }, 'relay listening');

await shutdownRequest;
await server.stop();
