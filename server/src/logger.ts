import { type DestinationStream, type Logger, pino } from 'pino';

/** Omits an error's other properties: Sequelize attaches the SQL and its bound values. */
export function serializeError({ name, message, stack }: Error) {
  return { name, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
