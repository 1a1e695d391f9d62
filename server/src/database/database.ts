import { QueryTypes, Sequelize } from 'sequelize';
import { createMigrator } from './migrator';
import { defineClaim } from './models/claim';
import { defineDevice } from './models/device';
import { defineInboxItem } from './models/inboxItem';
import { definePairing } from './models/pairing';
import { definePushRegistration } from './models/pushRegistration';
import { defineTelemetryCount } from './models/telemetryCount';

export type Database = Awaited<ReturnType<typeof openDatabase>>;

/**
 * Opens and migrates the database at `databasePath`.
 *
 * Services write with single statements, never `sequelize.transaction`: it opens another SQLite
 * connection, which lacks these pragmas and contends for the write lock.
 */
export async function openDatabase(databasePath: string) {
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    storage: databasePath,
    logging: false,
    define: { underscored: true, timestamps: false },
  });
  await sequelize.query('PRAGMA journal_mode = WAL');
  await sequelize.query('PRAGMA synchronous = FULL');
  await sequelize.query('PRAGMA secure_delete = ON');
  await createMigrator(sequelize).up();

  /** Completes an erasure: the write-ahead log holds copies of deleted rows until it is truncated. */
  async function truncateWriteAheadLog(): Promise<void> {
    const result = await sequelize.query<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)', {
      type: QueryTypes.SELECT,
      plain: true,
    });
    if (result?.busy !== 0) {
      throw new Error('wal_checkpoint is blocked by another connection to the database');
    }
  }

  return {
    sequelize,
    truncateWriteAheadLog,
    Claim: defineClaim(sequelize),
    Device: defineDevice(sequelize),
    InboxItem: defineInboxItem(sequelize),
    Pairing: definePairing(sequelize),
    PushRegistration: definePushRegistration(sequelize),
    TelemetryCount: defineTelemetryCount(sequelize),
  };
}
