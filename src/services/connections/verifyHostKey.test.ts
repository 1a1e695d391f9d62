import {
  getHostKeyBlob,
  HOST_SECRET_KEY,
  OTHER_SECRET_KEY,
} from '../../../test/support/ssh/createScriptedSshPeer';
import { startConnectionHarness } from '../../../test/support/ssh/startConnectionHarness';
import { formatPublicKeyLine, getFingerprint } from '../../protocols/ssh/keys/publicKey';
import { MessageType } from '../../protocols/ssh/messageType';

const presentedBlob = getHostKeyBlob(OTHER_SECRET_KEY);

const startHarness = (isPinned: boolean) =>
  startConnectionHarness({ isPinned, script: { hostSecretKey: OTHER_SECRET_KEY } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  { kind: 'unknownHostKey', isPinned: false, code: 'hostKeyRejected' },
  { kind: 'changedHostKey', isPinned: true, code: 'hostKeyChanged' },
] as const)('$kind', ({ kind, isPinned, code }) => {
  it('pins the key that the user accepts', async () => {
    const { getConnection, waitForPrompt, runtime } = await startHarness(isPinned);
    const connectPromise = getConnection();

    (await waitForPrompt(kind)).accept();
    await connectPromise;

    expect(runtime.knownHostRepository.getAll()).toMatchObject([
      { publicKeyLine: formatPublicKeyLine(presentedBlob) },
    ]);
  });

  it('sends no credential when the user cancels', async () => {
    const { getConnection, waitForPrompt, peers } = await startHarness(isPinned);
    const connectPromise = getConnection();

    (await waitForPrompt(kind)).cancel();

    await expect(connectPromise).rejects.toMatchObject({ code });
    expect(peers[0]?.listMessages(MessageType.userAuthRequest)).toEqual([]);
  });

  it('rejects a caller that cannot prompt, and shows nothing', async () => {
    const { getConnection, runtime } = await startHarness(isPinned);

    await expect(getConnection({ canPrompt: false })).rejects.toMatchObject({
      code: 'promptRequired',
    });
    expect(runtime.connectionStore.getState().prompts).toEqual([]);
  });
});

it('shows both fingerprints of a changed key', async () => {
  const { getConnection, waitForPrompt } = await startHarness(true);

  getConnection();

  expect(await waitForPrompt('changedHostKey')).toMatchObject({
    fingerprint: getFingerprint(presentedBlob),
    pinnedFingerprint: getFingerprint(getHostKeyBlob(HOST_SECRET_KEY)),
  });
});

it('still prompts for a caller that joined a background attempt', async () => {
  const { getConnection, waitForPrompt } = await startHarness(false);
  getConnection({ canPrompt: false });
  const connectPromise = getConnection();

  (await waitForPrompt('unknownHostKey')).accept();

  await expect(connectPromise).resolves.toMatchObject({ route: 'direct' });
});

it('withdraws the prompt when the server closes the connection', async () => {
  const { getConnection, waitForPrompt, runtime, peers } = await startHarness(false);
  const connectPromise = getConnection();
  await waitForPrompt('unknownHostKey');

  peers[0]?.close();

  await expect(connectPromise).rejects.toMatchObject({ code: 'connectionLost' });
  expect(runtime.connectionStore.getState().prompts).toEqual([]);
});
