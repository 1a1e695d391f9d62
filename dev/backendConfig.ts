import * as z from 'zod';
import { protocolSchema } from '../src/types/host.types';

/** Has no extension, because the phone's Metro serves any `.json` file to the local network. */
export const BACKEND_CONFIG_PATH = '/backend-config';

const demoHostConfigSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  hostname: z.string(),
  port: z.number(),
  username: z.string(),
  protocol: protocolSchema,
  password: z.string(),
  hostKeyBase64: z.string(),
  tunnel: z
    .object({ hostname: z.string(), clientId: z.string(), clientSecret: z.string() })
    .optional(),
});

/** What the page reads from its own origin at launch, so that no address is part of the bundle. */
export const backendConfigSchema = z.object({
  /** Differs for each start of the backend, whose ports and home directories are then new. */
  runId: z.string(),
  bridgeUrl: z.string(),
  relayUrl: z.string(),
  hosts: z.array(demoHostConfigSchema),
  /** Whether a newly seeded demo starts with a few open sessions. */
  shouldOpenSessions: z.boolean().optional(),
  /** Whether notifications appear over the app. They always appear on the lock screen. */
  shouldShowBanners: z.boolean().optional(),
  /** Whether a newly seeded demo is paired, and has scripted agents that ask for answers. */
  shouldStartAgents: z.boolean().optional(),
});

export type BackendConfig = z.infer<typeof backendConfigSchema>;
export type DemoHostConfig = z.infer<typeof demoHostConfigSchema>;
