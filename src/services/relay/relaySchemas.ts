import * as z from 'zod';
import { itemKindSchema } from '../../protocols/envelope/payloads';
import type { components } from '../../types/relayApi.generated';

type Schemas = components['schemas'];

export type RelayHealth = Schemas['Health'];
export type RelayItem = Schemas['InboxItem'];
export type StoredDevice = Schemas['StoredDevice'];

export const errorBodySchema = z.object({ code: z.string() });

export const healthSchema: z.ZodType<RelayHealth> = z.object({
  service: z.literal('holdfast-relay'),
  hasPushGateway: z.boolean(),
});

export const registrationSchema: z.ZodType<Schemas['DeviceRegistration']> = z.object({
  relayDeviceId: z.uuid(),
  deviceToken: z.string(),
});

export const inboxPageSchema: z.ZodType<Schemas['InboxPage']> = z.object({
  items: z.array(
    z.object({
      id: z.string(),
      pairingId: z.string(),
      kind: itemKindSchema,
      status: z.enum(['pending', 'decided', 'resolved', 'expired']),
      eventEnvelope: z.string().optional(),
      decisionEnvelope: z.string().optional(),
      outcomeEnvelope: z.string().optional(),
      createdAt: z.string(),
      expiresAt: z.string(),
    }),
  ),
  cursor: z.int(),
  hasMore: z.boolean(),
});

export const storedDeviceSchema: z.ZodType<StoredDevice> = z.object({
  id: z.string(),
  tokenHash: z.string(),
  createdAt: z.string(),
  lastSeenOn: z.string().optional(),
  pushRegistration: z
    .object({
      token: z.string(),
      environment: z.enum(['production', 'development']),
      mutedKinds: z.array(itemKindSchema),
      fallbackBody: z.string(),
    })
    .optional(),
  pairings: z.array(
    z.object({
      id: z.string(),
      computerName: z.string(),
      createdAt: z.string(),
      confirmedAt: z.string().optional(),
    }),
  ),
  items: z.array(
    z.object({
      id: z.string(),
      pairingId: z.string(),
      kind: itemKindSchema,
      cursor: z.int(),
      ciphertextLength: z.int(),
      createdAt: z.string(),
      expiresAt: z.string(),
    }),
  ),
  claims: z.array(z.object({ id: z.string(), payload: z.string(), expiresAt: z.string() })),
});
