import * as z from 'zod';
import type { components } from './relayApi.generated';

export type TelemetryEvent = components['schemas']['TelemetryBatch']['events'][number];
export type UsageEventName = components['schemas']['UsageEvent']['name'];
export type CrashEvent = components['schemas']['CrashEvent'];

/** The allowlist: an event is queued through this schema, which strips every other field. */
export const telemetryEventSchema: z.ZodType<TelemetryEvent> = z.union([
  z.object({
    name: z.enum([
      'app_opened',
      'install_attributed',
      'host_added',
      'session_connected',
      'session_reconnected',
      'session_failed',
      'computer_paired',
    ]),
  }),
  z.object({
    name: z.literal('crash'),
    errorClass: z.string(),
    stackFrames: z.array(z.object({ functionName: z.string(), line: z.int(), column: z.int() })),
  }),
]);
