import { orderBy } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { StoredFilePath } from '../../platform/files.types';
import type { Download, TrackedDownload } from '../../types/download.types';
import { downloadSchema } from '../../types/download.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { createId } from '../../utils/createId';
import type { ErrorReporter } from '../errorReporter';
import type { FileHost } from '../files/remoteFiles';
import { getBaseName, toSafeFileName } from '../files/remotePath';
import type { Database } from '../storage/database';
import { createProgressTracker } from './progressTracker';
import type { DownloadJob } from './runDownload';
import { runDownload } from './runDownload';

/** `remotePath` is absolute. */
type DownloadRequest = Pick<Download, 'hostId' | 'hostName' | 'remotePath'>;

export interface DownloadService {
  /** Newest first. */
  listDownloads: () => TrackedDownload[];
  /** Resolves with the download's id as soon as it has started. */
  startDownload: (request: DownloadRequest) => Promise<string>;
  /** Starts a new download. A file that `previous` kept is removed once the new one has arrived. */
  retryDownload: (previous: Download) => Promise<string>;
  /** Resolves when the download has ended; with `undefined` if it was removed. */
  waitForDownload: (id: string) => Promise<TrackedDownload | undefined>;
  /** Cancels the download if it is running, and removes its file and its record. */
  removeDownload: (id: string) => Promise<void>;
  shareDownload: (download: Download) => Promise<void>;
  /** Marks the downloads that an earlier process left running as failed, and removes their files. */
  failInterruptedDownloads: () => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
  dispose: () => void;
}

interface DownloadDependencies {
  adapters: DownloadJob['adapters'];
  database: Database;
  errorReporter: ErrorReporter;
  getRemoteHost: (hostId: string) => FileHost;
  /** Keeps the app running in the background until the returned function is called. */
  acquireHold: () => Unsubscribe;
}

function getStoredDirectory(id: string): StoredFilePath {
  return ['downloads', id];
}

function getStoredPath({ id, remotePath }: Download): StoredFilePath {
  return [...getStoredDirectory(id), toSafeFileName(getBaseName(remotePath))];
}

export function createDownloadService(dependencies: DownloadDependencies): DownloadService {
  const { adapters, database, errorReporter, getRemoteHost, acquireHold } = dependencies;
  const repository = database.openRepository({
    collection: 'downloads',
    version: 1,
    schema: downloadSchema,
  });
  const events = createNanoEvents<{ change: () => void }>();
  const jobsById = new Map<string, { controller: AbortController; completion: Promise<void> }>();
  const detailsById = new Map<string, Pick<TrackedDownload, 'progress' | 'error'>>();
  repository.onChange(() => events.emit('change'));

  function addDetails(download: Download): TrackedDownload {
    return { ...download, ...detailsById.get(download.id) };
  }

  async function runJob(
    download: Download,
    signal: AbortSignal,
    replacedId?: string,
  ): Promise<void> {
    const { id, hostId, remotePath, createdAt } = download;
    const { error, ...result } = await runDownload({
      adapters,
      host: getRemoteHost(hostId),
      remotePath,
      storedPath: getStoredPath(download),
      signal,
      tracker: createProgressTracker((progress) => {
        detailsById.set(id, { progress });
        events.emit('change');
      }),
    });
    if (signal.aborted) {
      return;
    }
    // This precedes the record's update, for which a full disk has no room.
    if (result.localSha256 === undefined) {
      await adapters.fileStore.removePath(getStoredDirectory(id)).catch(errorReporter.reportError);
    } else if (replacedId !== undefined) {
      await removeDownload(replacedId).catch(errorReporter.reportError);
    }
    detailsById.set(id, { error });
    await repository.updateRecord(id, {
      ...result,
      durationMs: Date.now() - Date.parse(createdAt),
    });
  }

  async function startJob(request: DownloadRequest, replacedId?: string): Promise<string> {
    const { hostId, hostName, remotePath } = request;
    const id = createId();
    const createdAt = new Date().toISOString();
    const download: Download = {
      id,
      hostId,
      hostName,
      remotePath,
      bytes: 0,
      status: 'running',
      createdAt,
    };
    await repository.saveRecord(download);

    const controller = new AbortController();
    const releaseHold = acquireHold();
    const completion = runJob(download, controller.signal, replacedId)
      .catch(errorReporter.reportError)
      .finally(() => {
        // After a failed transfer, the host may still be hashing.
        controller.abort();
        jobsById.delete(id);
        releaseHold();
      });
    jobsById.set(id, { controller, completion });
    return id;
  }

  async function removeDownload(id: string): Promise<void> {
    const job = jobsById.get(id);
    job?.controller.abort();
    await job?.completion;
    await adapters.fileStore.removePath(getStoredDirectory(id));
    await repository.removeRecord(id);
    detailsById.delete(id);
  }

  return {
    listDownloads: () => orderBy(repository.getAll(), ['createdAt'], ['desc']).map(addDetails),
    startDownload: (request) => startJob(request),
    async retryDownload(previous) {
      const id = await startJob(previous, previous.id);
      if (previous.localSha256 === undefined) {
        removeDownload(previous.id).catch(errorReporter.reportError);
      }
      return id;
    },
    async waitForDownload(id) {
      await jobsById.get(id)?.completion;
      const download = repository.findById(id);
      // A cancelled download keeps its status until its record is removed.
      return download && download.status !== 'running' ? addDetails(download) : undefined;
    },
    removeDownload,
    shareDownload: (download) => adapters.fileStore.shareFile(getStoredPath(download)),
    async failInterruptedDownloads() {
      const interruptedDownloads = repository
        .getAll()
        .filter(({ id, status }) => status === 'running' && !jobsById.has(id));
      for (const { id } of interruptedDownloads) {
        await adapters.fileStore.removePath(getStoredDirectory(id));
        await repository.updateRecord(id, { status: 'failed' });
      }
    },
    onChange: (listener) => events.on('change', listener),
    dispose: () => jobsById.forEach(({ controller }) => controller.abort()),
  };
}
