import * as z from 'zod';
import type { AppError } from '../utils/appError';
import type { Protocol } from './host.types';
import { multiplexerKindSchema } from './host.types';

export const sessionSchema = z.object({
  id: z.uuid(),
  hostId: z.uuid(),
  /** Absent for a plain shell, whose `multiplexerName` is empty. */
  multiplexerKind: multiplexerKindSchema.optional(),
  multiplexerName: z.string(),
  title: z.string(),
  state: z.enum(['connecting', 'live', 'reconnecting', 'detached', 'failed']),
  lastSeenAt: z.iso.datetime(),
  errorMessage: z.string().optional(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionTarget = Pick<Session, 'hostId' | 'multiplexerKind' | 'multiplexerName'>;

/** `ended`: the shell or the multiplexer session no longer exists on the host. */
export type DetachReason = 'disconnected' | 'detached' | 'ended';

/** A session with a tab, and what is known about it in this process only. */
export interface OpenSession extends Session {
  /** Differs from the host's protocol after a fallback to SSH, which `fallbackReason` explains. */
  activeProtocol?: Protocol;
  fallbackReason?: AppError;
  isViaTunnel: boolean;
  roundTripMs?: number;
  /** Why the session is reconnecting or has failed. */
  error?: AppError;
  /** Why the session is `detached`. */
  detachReason?: DetachReason;
  /** `scrollSession` has left the pane showing its history. */
  isScrolledBack?: boolean;
}

/** One row of a multiplexer's session list on a host. */
const remoteSessionSchema = z.object({
  multiplexerKind: multiplexerKindSchema,
  name: z.string(),
  /** Window, tab and workspace names and pane titles. */
  titles: z.array(z.string()),
  windowCount: z.int().optional(),
  currentCommand: z.string().optional(),
  /** Of the active pane, with the home directory shortened to `~`. */
  directory: z.string().optional(),
  lastActivityAt: z.iso.datetime().optional(),
  /** The input that the session's configured prefix key sends. */
  prefixSequence: z.string().optional(),
});

export type RemoteSession = z.infer<typeof remoteSessionSchema>;

/** The last listing of a host; `id` is the host's. */
export const sessionListingSchema = z.object({
  id: z.uuid(),
  listedAt: z.iso.datetime(),
  multiplexers: z.array(z.object({ kind: multiplexerKindSchema, version: z.string() })),
  sessions: z.array(remoteSessionSchema),
});

export type SessionListing = z.infer<typeof sessionListingSchema>;
