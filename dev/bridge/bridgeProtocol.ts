/**
 * One WebSocket carries one socket. The page sends a BridgeRequest and gets one reply. After
 * that, binary messages are payload, and a text message from the page is a consumed byte count.
 * A listener's payload is the id of each incoming connection, which an `accept` request then opens.
 */
import * as z from 'zod';
import type { PlatformAdapters } from '../../src/platform/platformAdapters.types';
import { portSchema } from '../../src/types/host.types';
import { jsonTextSchema } from '../../src/utils/jsonSchema';

/** The bridge stops reading a stream while this many bytes are unacknowledged. */
export const RECEIVE_WINDOW_BYTES = 256 * 1024;

export const bridgeRequestSchema = jsonTextSchema.pipe(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('tcp'), host: z.string(), port: portSchema, timeoutMs: z.number() }),
    z.object({
      kind: z.literal('webSocket'),
      url: z.string(),
      headers: z.record(z.string(), z.string()),
      timeoutMs: z.number(),
    }),
    z.object({ kind: z.literal('udp'), address: z.string(), port: portSchema }),
    z.object({ kind: z.literal('listen'), port: portSchema.or(z.literal(0)) }),
    z.object({ kind: z.literal('accept'), connectionId: z.string() }),
  ]),
);

const socketErrorCodeSchema = z.enum([
  'connectionLost',
  'connectionRefused',
  'connectTimeout',
  'dnsLookupFailed',
  'hostUnreachable',
  'listenFailed',
  'webSocketUpgradeRefused',
]);

export const bridgeReplySchema = jsonTextSchema.pipe(
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('open'),
      remoteAddress: z.string().optional(),
      localAddress: z.string().optional(),
      localPort: portSchema.optional(),
    }),
    z.object({
      type: z.literal('error'),
      code: socketErrorCodeSchema.catch('hostUnreachable'),
      message: z.string(),
      parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  ]),
);

export type BridgeRequest = z.infer<typeof bridgeRequestSchema>;
export type StreamRequest = Exclude<BridgeRequest, { kind: 'udp' | 'listen' }> & {
  timeoutMs: number;
};

export interface SocketAddresses {
  remoteAddress?: string;
  localAddress?: string;
  localPort?: number;
}

export type SocketAdapters = Pick<
  PlatformAdapters,
  'connectTcp' | 'connectWebSocket' | 'openDatagramSocket' | 'openLoopbackListener'
>;
