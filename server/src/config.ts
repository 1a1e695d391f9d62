import { omitBy } from 'es-toolkit';
import { z } from 'zod';

const limitSchema = z.coerce.number().int().positive();

const configSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATABASE_PATH: z.string().default('relay.sqlite'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGIN: z.string().optional(),
  MAX_REQUESTS_PER_MINUTE: limitSchema.default(1_200),
  MAX_REGISTRATIONS_PER_HOUR: limitSchema.default(30),
  MAX_TELEMETRY_BATCHES_PER_HOUR: limitSchema.default(240),
  MAX_EVENTS_PER_DAY: limitSchema.default(5_000),
  MAX_DATABASE_MIB: limitSchema.default(1_024),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema
    .refine((config) => !config.PUSH_GATEWAY_URL || config.APNS_TOPIC, {
      path: ['APNS_TOPIC'],
      error: 'Required when PUSH_GATEWAY_URL is set',
    })
    .safeParse(omitBy(environment, (value) => !value?.trim()));
  if (!result.success) {
    throw new Error(`invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
