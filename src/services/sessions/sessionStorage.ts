import { isEqual, sortBy } from 'es-toolkit';
import * as z from 'zod';
import { englishResources } from '../../i18n/locales/en';
import type { ErrorCode } from '../../types/error.types';
import type { OpenSession } from '../../types/session.types';
import { sessionSchema } from '../../types/session.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import type { Database } from '../storage/database';
import { isRetryableSessionError } from './sessionErrors';

const WORKSPACE_ID = 'current';
const DEFAULT_TERMINAL_SIZE = { columns: 80, rows: 24 };
/** `lastSeenAt` changes with every keepalive, which alone is not worth a write. */
const LAST_SEEN_WRITE_INTERVAL_MS = 60_000;

const errorCodeSchema = z
  .custom<ErrorCode>((code) => typeof code === 'string' && code in englishResources.errors)
  .catch('unexpected');

const sessionRecordSchema = sessionSchema.extend({
  tabOrder: z.int(),
  /** An error that waits for the user, such as a refused login. */
  failure: z
    .object({
      code: errorCodeSchema,
      parameters: z.record(z.string(), z.union([z.string(), z.number()])),
    })
    .optional(),
});

const workspaceSchema = z.object({
  id: z.literal(WORKSPACE_ID),
  /** Distinguishes this phone's multiplexer clients from those of the user's other devices. */
  installationId: z.uuid(),
  activeSessionId: z.uuid().optional(),
  terminalSize: z.object({ columns: z.int().positive(), rows: z.int().positive() }),
});

type SessionRecord = z.infer<typeof sessionRecordSchema>;
type Workspace = z.infer<typeof workspaceSchema>;

export type SessionStorage = ReturnType<typeof createSessionStorage>;

function toRestoredSession(record: SessionRecord): OpenSession {
  const { failure, errorMessage = '' } = record;
  const session = { ...sessionSchema.parse(record), isViaTunnel: false };
  return failure
    ? { ...session, error: new AppError(failure.code, errorMessage, failure) }
    : { ...session, state: 'connecting', errorMessage: undefined };
}

function isUpToDate(savedRecord: SessionRecord, currentRecord: SessionRecord): boolean {
  return (
    savedRecord.state === currentRecord.state &&
    Date.parse(currentRecord.lastSeenAt) - Date.parse(savedRecord.lastSeenAt) <
      LAST_SEEN_WRITE_INTERVAL_MS
  );
}

/** Writes each change as it happens, because the OS gives no notice before it kills the app. */
export function createSessionStorage(database: Database, reportError: (error: unknown) => void) {
  const sessionRepository = database.openRepository({
    collection: 'sessions',
    version: 1,
    schema: sessionRecordSchema,
  });
  const workspaceRepository = database.openRepository({
    collection: 'sessionWorkspace',
    version: 1,
    schema: workspaceSchema,
  });
  // These are ahead of the repositories while a write is in progress.
  const recordsById = new Map<string, SessionRecord>();
  let workspace: Workspace | undefined;
  let lastTabOrder = 0;

  function getWorkspace(): Workspace {
    workspace ??= {
      id: WORKSPACE_ID,
      installationId: createId(),
      terminalSize: DEFAULT_TERMINAL_SIZE,
    };
    return workspace;
  }

  async function removeSession(sessionId: string): Promise<void> {
    if (recordsById.delete(sessionId)) {
      await sessionRepository.removeRecord(sessionId);
    }
  }

  return {
    /** Returns the tabs of the previous launch, in order. Call it once, after the database loads. */
    loadSessions(): OpenSession[] {
      const records = sortBy(sessionRepository.getAll(), ['tabOrder']);
      records.forEach((record) => recordsById.set(record.id, record));
      lastTabOrder = records.at(-1)?.tabOrder ?? 0;
      workspace = workspaceRepository.findById(WORKSPACE_ID);
      return records.map(toRestoredSession);
    },
    /** A detached session is removed instead, because it is not restored. */
    saveSession(session: OpenSession): void {
      if (session.state === 'detached') {
        removeSession(session.id).catch(reportError);
        return;
      }
      const savedRecord = recordsById.get(session.id);
      const tabOrder = savedRecord?.tabOrder ?? (lastTabOrder += 1);
      const needsUser = session.state === 'failed' && !isRetryableSessionError(session.error);
      const failure = needsUser ? session.error : undefined;
      const record = { ...session, tabOrder, failure };
      if (!savedRecord || !isUpToDate(savedRecord, record)) {
        recordsById.set(session.id, record);
        sessionRepository.saveRecord(record).catch(reportError);
      }
    },
    removeSession,
    getWorkspace,
    updateWorkspace(changes: Partial<Workspace>): void {
      const updatedWorkspace = { ...getWorkspace(), ...changes };
      if (!isEqual(updatedWorkspace, workspace)) {
        workspace = updatedWorkspace;
        workspaceRepository.saveRecord(workspace).catch(reportError);
      }
    },
  };
}
