import {
  requireChallenges,
  requireLinkVisit,
  requirePassword,
} from '../../../test/support/ssh/authScripts';
import type { ScriptedSshPeer } from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { MessageType } from '../../protocols/ssh/messageType';

const LOGIN_URL = 'https://login.test/a/1f2e';
const BANNER_WAIT_MS = 2_000;

async function startLogin(script = requirePassword('secret'), savedPassword?: string) {
  const harness = await startConnectionHarness({ script });
  const { credentialService } = harness.runtime;
  if (savedPassword) {
    await credentialService.saveCredential(
      { kind: 'password', hostId: harness.host.id },
      savedPassword,
    );
  }
  async function readSavedSecrets() {
    await jest.advanceTimersByTimeAsync(0);
    return Promise.all(
      credentialService.listCredentials().map(({ id }) => credentialService.readSecret(id)),
    );
  }
  return { ...harness, readSavedSecrets, connectPromise: harness.getConnection() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('passwords', () => {
  it.each([
    ['the password method', requirePassword('secret')],
    [
      "PAM's password prompt",
      requireChallenges([{ prompt: 'Password: ', expectedAnswer: 'secret' }, {}]),
    ],
  ])('answers %s with the saved password', async (_title, script) => {
    const { connectPromise } = await startLogin(script, 'secret');

    await expect(connectPromise).resolves.toMatchObject({ route: 'direct' });
  });

  it.each([
    ['missing', undefined, false],
    ['refused', 'outdated', true],
  ])('asks when the saved password is %s', async (_title, savedPassword, wasRefused) => {
    const { waitForPrompt } = await startLogin(undefined, savedPassword);

    expect(await waitForPrompt('password')).toMatchObject({ wasRefused, canSave: true });
  });

  it.each([
    [{ password: 'secret', shouldSave: true }, 'secret'],
    [{ password: 'secret', shouldSave: false }, 'outdated'],
    [{ password: 'mistyped', shouldSave: true }, 'outdated'],
  ])('after the answer %j, the saved password is %j', async (answer, expectedPassword) => {
    const { waitForPrompt, readSavedSecrets } = await startLogin(undefined, 'outdated');

    (await waitForPrompt('password')).submit(answer);

    expect(await readSavedSecrets()).toEqual([expectedPassword]);
  });

  it('reconnects with a password that was typed but not saved', async () => {
    const { waitForPrompt, connectPromise, getConnection, peers } = await startLogin();
    (await waitForPrompt('password')).submit({ password: 'secret', shouldSave: false });
    await connectPromise;

    peers[0]?.close();
    await jest.advanceTimersByTimeAsync(0);

    await expect(getConnection({ canPrompt: false })).resolves.toMatchObject({ route: 'direct' });
  });

  it('ends the attempt when the user cancels', async () => {
    const { waitForPrompt, connectPromise } = await startLogin();

    (await waitForPrompt('password')).cancel();

    await expect(connectPromise).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('challenges', () => {
  it.each(['Verification code: ', 'One-time password: ', 'New password: '])(
    'does not answer %j with the saved password',
    async (text) => {
      const { waitForPrompt } = await startLogin(requireChallenges([{ prompt: text }]), 'secret');

      expect((await waitForPrompt('challenge')).challenge.prompts).toMatchObject([{ text }]);
    },
  );

  it('shows the instructions of a round without prompts in the next round', async () => {
    const script = requireChallenges([{ instructions: 'Code sent' }, { prompt: 'Code: ' }]);

    const { waitForPrompt } = await startLogin(script);

    expect((await waitForPrompt('challenge')).challenge.instructions).toBe('Code sent');
  });
});

describe('banners', () => {
  it('shows the link that the server is waiting on', async () => {
    const { waitForPrompt } = await startLogin(requireLinkVisit(LOGIN_URL));

    expect(await waitForPrompt('banner', BANNER_WAIT_MS)).toMatchObject({ url: LOGIN_URL });
  });

  it('withdraws the link when the server accepts the login', async () => {
    const { waitForPrompt, connectPromise, peers, runtime } = await startLogin(
      requireLinkVisit(LOGIN_URL),
    );
    await waitForPrompt('banner', BANNER_WAIT_MS);

    peers[0]?.sendMessage(MessageType.userAuthSuccess);
    await connectPromise;

    expect(runtime.connectionStore.getState().prompts).toEqual([]);
  });

  it('ends the attempt when the user cancels', async () => {
    const { waitForPrompt, connectPromise } = await startLogin(requireLinkVisit(LOGIN_URL));

    (await waitForPrompt('banner', BANNER_WAIT_MS)).cancel();

    await expect(connectPromise).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('shows no prompt for a notice that the server does not wait on', async () => {
    const sendNotice = (peer: ScriptedSshPeer) =>
      peer.sendMessage(MessageType.userAuthBanner, 'See https://policy.test.', '');
    const { runtime } = await startLogin({
      beforeSend: { [MessageType.userAuthSuccess]: sendNotice },
    });

    await jest.advanceTimersByTimeAsync(BANNER_WAIT_MS);

    expect(runtime.connectionStore.getState().prompts).toEqual([]);
  });
});
