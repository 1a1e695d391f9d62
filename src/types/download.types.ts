import * as z from 'zod';
import type { AppError } from '../utils/appError';

export const downloadSchema = z.object({
  id: z.uuid(),
  hostId: z.uuid(),
  /** A copy, because a kept file outlives its host. */
  hostName: z.string(),
  remotePath: z.string(),
  /** The size of the file on the phone; 0 until all of it has arrived. */
  bytes: z.int(),
  /** Present if, and only if, the whole file is on the phone. */
  localSha256: z.string().optional(),
  remoteSha256: z.string().optional(),
  status: z.enum(['running', 'verified', 'mismatch', 'failed']),
  createdAt: z.iso.datetime(),
  durationMs: z.number().optional(),
});

export type Download = z.infer<typeof downloadSchema>;

export interface DownloadProgress {
  phase: 'connecting' | 'transferring' | 'reconnecting' | 'verifying';
  receivedBytes: number;
  totalBytes: number;
  bytesPerSecond: number;
}

/** A download, and what is known about it in this process only. */
export interface TrackedDownload extends Download {
  progress?: DownloadProgress;
  error?: AppError;
}
