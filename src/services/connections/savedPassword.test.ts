import { requirePassword } from '../../../test/support/ssh/authScripts';
import { OTHER_SECRET_KEY } from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';

/** Logs in once with a saved password, and then edits the hostname. */
async function startWithEditedHost() {
  const harness = await startConnectionHarness({
    script: requirePassword('secret'),
    isPinned: false,
  });
  const { runtime, host, getConnection, waitForPrompt } = harness;
  await runtime.hostService.saveHost({ host, password: 'secret' });
  const connectPromise = getConnection();
  (await waitForPrompt('unknownHostKey')).accept();
  await connectPromise;
  await runtime.hostService.saveHost({ host: { ...host, hostname: 'other.invalid' } });
  return harness;
}

async function trustAnotherComputer({ script, getConnection, waitForPrompt }) {
  script.hostSecretKey = OTHER_SECRET_KEY;
  getConnection();
  (await waitForPrompt('changedHostKey')).accept();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the saved password to the same computer at its new address', async () => {
  const { getConnection } = await startWithEditedHost();

  await expect(getConnection({ canPrompt: false })).resolves.toMatchObject({ route: 'direct' });
});

it('asks instead of sending the saved password to another computer', async () => {
  const harness = await startWithEditedHost();

  await trustAnotherComputer(harness);

  expect(await harness.waitForPrompt('password')).toMatchObject({ wasRefused: false });
});

it('keeps the password of the previous computer out of duplicates and backups', async () => {
  const harness = await startWithEditedHost();

  await trustAnotherComputer(harness);

  expect(await harness.runtime.hostService.readSecrets(harness.host.id)).toEqual({});
});
