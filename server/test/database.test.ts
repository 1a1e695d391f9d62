import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/database';
import { createMigrator } from '../src/database/migrator';
import { createDatabasePath } from './support/startTestRelay';

async function openTestDatabase() {
  const { sequelize } = await openDatabase(createDatabasePath());
  onTestFinished(() => sequelize.close());
  return sequelize;
}

describe('database', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['secure_delete', 1],
    ['foreign_keys', 1],
  ])('sets %s to %s', async (pragma, expectedValue) => {
    const sequelize = await openTestDatabase();

    const row = await sequelize.query(`PRAGMA ${pragma}`, { plain: true });

    expect(row).toEqual({ [pragma]: expectedValue });
  });

  it('migrates to exactly the columns of the models', async () => {
    const sequelize = await openTestDatabase();

    for (const model of Object.values(sequelize.models)) {
      const modelColumns = Object.values(model.getAttributes()).map(({ field }) => field);
      expect(Object.keys(await model.describe()).sort()).toEqual(modelColumns.sort());
    }
  });

  it('drops every table when the migrations are reverted', async () => {
    const sequelize = await openTestDatabase();

    await createMigrator(sequelize).down({ to: 0 });

    expect(await sequelize.getQueryInterface().showAllTables()).toEqual(['sequelize_meta']);
  });
});
