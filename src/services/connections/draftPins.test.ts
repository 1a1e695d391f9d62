import { noop } from 'es-toolkit';
import { requirePassword } from '../../../test/support/ssh/authScripts';
import { getHostKeyBlob, OTHER_SECRET_KEY } from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { formatPublicKeyLine } from '../../protocols/ssh/keys/publicKey';

/** Tests an unsaved edit of a pinned host's address, and trusts the other key that answers there. */
async function trustKeyInEditor() {
  const harness = await startConnectionHarness({
    host: { multiplexer: 'none' },
    script: { ...requirePassword('secret'), hostSecretKey: OTHER_SECRET_KEY },
  });
  const { runtime, host, waitForPrompt } = harness;
  await runtime.hostService.saveHost({ host, password: 'secret' });
  const originalPins = runtime.knownHostRepository.getAll();
  const draft = { host: { ...host, hostname: 'other.invalid' }, password: 'secret' };
  const testing = runtime.connectionService.testConnection(draft, noop);
  (await waitForPrompt('changedHostKey')).accept();
  await testing;
  await jest.advanceTimersByTimeAsync(0);
  return { ...harness, draft, originalPins };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the stored pin while the edit is unsaved', async () => {
  const { runtime, originalPins } = await trustKeyInEditor();

  expect(runtime.knownHostRepository.getAll()).toEqual(originalPins);
});

it('stores the trusted key when the edit is saved', async () => {
  const { runtime, draft } = await trustKeyInEditor();

  await runtime.hostService.saveHost(draft);

  expect(runtime.knownHostRepository.getAll()).toMatchObject([
    { publicKeyLine: formatPublicKeyLine(getHostKeyBlob(OTHER_SECRET_KEY)) },
  ]);
});

it('keeps the stored pin when the host is saved with its previous address', async () => {
  const { runtime, host, originalPins } = await trustKeyInEditor();

  await runtime.hostService.saveHost({ host });

  expect(runtime.knownHostRepository.getAll()).toEqual(originalPins);
});

it('does not store the key of a discarded edit on a later save', async () => {
  const { runtime, draft, originalPins } = await trustKeyInEditor();

  runtime.connectionService.discardDraftPin(draft.host.id);
  await runtime.hostService.saveHost(draft);

  expect(runtime.knownHostRepository.getAll()).toEqual(originalPins);
});

it('accepts the trusted key in a second test without a prompt', async () => {
  const { runtime, draft } = await trustKeyInEditor();
  const onProgress = jest.fn();

  await runtime.connectionService.testConnection(draft, onProgress);

  expect(onProgress.mock.lastCall).toMatchObject([{ hostKey: { state: 'passed' } }]);
});

it('does not send the saved password to the computer with the trusted key', async () => {
  const { runtime, draft, waitForPrompt } = await trustKeyInEditor();

  runtime.connectionService.testConnection({ host: draft.host }, noop);

  expect(await waitForPrompt('password')).toMatchObject({ wasRefused: false });
});
