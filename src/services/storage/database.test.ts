import * as z from 'zod';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { createDatabase } from './database';

const schema = z.object({ id: z.string(), text: z.string(), count: z.number().optional() });

async function openDatabase(storage = createFakeStorage()) {
  const database = createDatabase(storage);
  const repository = database.openRepository({ collection: 'notes', version: 1, schema });
  await database.loadRecords();
  return { storage, database, repository };
}

describe('repository', () => {
  it('loads a saved record after a relaunch', async () => {
    const { storage, repository } = await openDatabase();
    await repository.saveRecord({ id: 'a', text: 'first' });

    const reopenedDatabase = await openDatabase(storage);

    expect(reopenedDatabase.repository.getAll()).toEqual([{ id: 'a', text: 'first' }]);
  });

  it('keeps both of two concurrent updates', async () => {
    const { repository } = await openDatabase();
    await repository.saveRecord({ id: 'a', text: 'first' });

    await Promise.all([
      repository.updateRecord('a', { text: 'second' }),
      repository.updateRecord('a', { count: 2 }),
    ]);

    expect(repository.findById('a')).toEqual({ id: 'a', text: 'second', count: 2 });
  });

  it('does not recreate a removed record on update', async () => {
    const { storage, repository } = await openDatabase();
    await repository.saveRecord({ id: 'a', text: 'first' });

    await Promise.all([repository.removeRecord('a'), repository.updateRecord('a', { count: 1 })]);

    expect(storage.entries.size).toBe(0);
  });

  it('keeps the previous record when storage refuses a write', async () => {
    const { storage, repository } = await openDatabase();
    await repository.saveRecord({ id: 'a', text: 'first' });
    storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

    const savePromise = repository.saveRecord({ id: 'a', text: 'second' });

    await expect(savePromise).rejects.toMatchObject({ code: 'storageWriteFailed' });
    expect(repository.findById('a').text).toBe('first');
  });

  it('refuses a record that Android could not read back', async () => {
    const { repository } = await openDatabase();

    const savePromise = repository.saveRecord({ id: 'a', text: 'x'.repeat(700_000) });

    await expect(savePromise).rejects.toMatchObject({ code: 'storageWriteFailed' });
  });
});

describe.each([
  ['invalid JSON', '{"version":1,'],
  ['an invalid shape', '{"version":1,"data":{"id":"bad"}}'],
  ['a newer version', '{"version":2,"data":{"id":"bad","text":""}}'],
])('a stored record with %s', (_description, value) => {
  function createStorage() {
    const validValue = '{"version":1,"data":{"id":"good","text":"kept"}}';
    return createFakeStorage(
      new Map([
        ['record/notes/bad', value],
        ['record/notes/good', validValue],
      ]),
    );
  }

  it('does not affect the other records', async () => {
    const { repository } = await openDatabase(createStorage());

    expect(repository.getAll()).toEqual([{ id: 'good', text: 'kept' }]);
  });

  it('is reported as quarantined', async () => {
    const { database } = await openDatabase(createStorage());

    expect(database.quarantineRepository.getAll()).toMatchObject([
      { originalKey: 'record/notes/bad' },
    ]);
  });

  it('survives a new record with the same id', async () => {
    const { storage, repository } = await openDatabase(createStorage());

    await repository.saveRecord({ id: 'bad', text: 'new' });

    expect([...storage.entries.values()]).toContain(value);
  });
});
