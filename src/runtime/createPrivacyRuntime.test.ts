import { buildHost } from '../../test/builders/buildHost';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { startTestRuntime } from '../../test/support/startTestRuntime';

async function installWithKey() {
  const { runtime, adapters } = await startTestRuntime();
  return { ...adapters, keyId: await runtime.keyService.generateKey('Phone key') };
}

describe('secrets of an earlier launch', () => {
  it('are erased after a reinstall', async () => {
    const { secureStore, keyId } = await installWithKey();

    const { runtime } = await startTestRuntime({ secureStore });

    expect(await runtime.secretStorage.readSecret(keyId)).toBeUndefined();
  });

  it('are kept on a phone that has a key and no host', async () => {
    const { storage, secureStore, keyId } = await installWithKey();

    const { runtime } = await startTestRuntime({ storage, secureStore });

    expect(await runtime.secretStorage.readSecret(keyId)).toContain('PRIVATE KEY');
  });

  it('are kept when their record is quarantined', async () => {
    const { storage, secureStore, keyId } = await installWithKey();
    storage.entries.set(`record/credentials/${keyId}`, '{');

    const { runtime } = await startTestRuntime({ storage, secureStore });

    expect(await runtime.secretStorage.readSecret(keyId)).toContain('PRIVATE KEY');
  });

  it('are kept by a launch before the first unlock, when storage may look empty', async () => {
    const { secureStore, keyId } = await installWithKey();
    const getItem = () => Promise.reject(new Error('errSecInteractionNotAllowed'));

    await startTestRuntime({ secureStore: { ...secureStore, getItem } });

    expect(secureStore.entries.has(`secret.${keyId}`)).toBe(true);
  });
});

it('keeps the hosts that an OS restore brought without their secrets', async () => {
  const host = buildHost();
  const oldPhone = await startTestRuntime();
  await oldPhone.runtime.hostService.saveHost({ host, password: 'hunter2' });

  const { runtime } = await startTestRuntime({ storage: oldPhone.adapters.storage });

  expect(runtime.hostStore.getState().hosts).toEqual([host]);
});

describe('an unreadable settings record', () => {
  const createDamagedStorage = () => createFakeStorage(new Map([['record/settings/current', '{']]));

  it('leaves usage sharing off', async () => {
    const { runtime } = await startTestRuntime({ storage: createDamagedStorage() });

    expect(runtime.settingsStore.getState().usageSharing).toBe(false);
  });

  it('does not override a later choice to share', async () => {
    const storage = createDamagedStorage();
    const firstRun = await startTestRuntime({ storage });
    await firstRun.runtime.settingsService.updateSettings({ usageSharing: true });

    const { runtime } = await startTestRuntime({ storage });

    expect(runtime.settingsStore.getState().usageSharing).toBe(true);
  });
});
