import { createFakeSecureStore } from '../../../test/fakes/fakeStorage';
import { createId } from '../../utils/createId';
import { createSecretStorage } from './secretStorage';

const LARGE_SECRET = 'ключ🔑'.repeat(400);

it.each([
  ['an empty', ''],
  ['a short', 'hunter2'],
  ['a multi-chunk', LARGE_SECRET],
])('reads back %s secret', async (_description, secret) => {
  const secretStorage = createSecretStorage(createFakeSecureStore());

  await secretStorage.writeSecret('id', secret);

  expect(await secretStorage.readSecret('id')).toBe(secret);
});

it('removes every chunk of a secret', async () => {
  const secureStore = createFakeSecureStore();
  const secretStorage = createSecretStorage(secureStore);
  await secretStorage.writeSecret('id', LARGE_SECRET);
  await secretStorage.writeSecret('id', `${LARGE_SECRET}2`);

  await secretStorage.removeSecret('id');

  expect([...secureStore.entries.keys()]).toEqual(['secret-index-0']);
});

it.each([0, 1, 2])('keeps the previous secret when write %i fails', async (failingWriteIndex) => {
  const secureStore = createFakeSecureStore();
  const secretStorage = createSecretStorage(secureStore);
  await secretStorage.writeSecret('id', LARGE_SECRET);
  const { setItem } = secureStore;
  let writeCount = 0;
  secureStore.setItem = (key, value) =>
    writeCount++ === failingWriteIndex ? Promise.reject(new Error('killed')) : setItem(key, value);

  await expect(secretStorage.writeSecret('id', 'x'.repeat(4_000))).rejects.toThrow('killed');

  expect(await secretStorage.readSecret('id')).toBe(LARGE_SECRET);
});

it('lists the secrets that an earlier installation wrote', async () => {
  const secureStore = createFakeSecureStore();
  await createSecretStorage(secureStore).writeSecret('old-id', 'secret');

  expect(await createSecretStorage(secureStore).listSecretIds()).toEqual(['old-id']);
});

describe('with 500 secrets', () => {
  async function writeSecrets() {
    const secureStore = createFakeSecureStore();
    const secretStorage = createSecretStorage(secureStore);
    const secretIds = Array.from({ length: 500 }, () => createId());
    await Promise.all(secretIds.map((secretId) => secretStorage.writeSecret(secretId, 'secret')));
    return { secureStore, secretStorage, secretIds };
  }

  it('adds another with two writes', async () => {
    const { secureStore, secretStorage } = await writeSecrets();
    const setItem = jest.spyOn(secureStore, 'setItem');

    await secretStorage.writeSecret(createId(), 'secret');

    expect(setItem).toHaveBeenCalledTimes(2);
  });

  it('lists the others after the oldest are removed and the app relaunches', async () => {
    const { secureStore, secretStorage, secretIds } = await writeSecrets();

    await Promise.all(secretIds.slice(0, 100).map(secretStorage.removeSecret));

    expect(await createSecretStorage(secureStore).listSecretIds()).toEqual(secretIds.slice(100));
  });
});
