import {
  connectToScriptedPeer,
  startScriptedHandshake,
} from '../../../../test/support/ssh/connectToScriptedPeer';
import type { ScriptedSshPeer } from '../../../../test/support/ssh/createScriptedSshPeer';
import { OTHER_SECRET_KEY } from '../../../../test/support/ssh/createScriptedSshPeer';
import { AppError } from '../../../utils/appError';
import { MessageType } from '../messageType';
import { encodeFields } from '../wire';

type MessageName = keyof typeof MessageType;

function injectMessage(injectedName: MessageName, followingName: MessageName) {
  const sendInjected = (peer: ScriptedSshPeer) => peer.sendMessage(MessageType[injectedName], '');
  return { [MessageType[followingName]]: sendInjected };
}

function readOfferedLists(peer: ScriptedSshPeer): string[][] {
  const reader = peer.listMessages(MessageType.kexInit)[0]!;
  reader.readRawBytes(16);
  return Array.from({ length: 6 }, () => reader.readNameList());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('negotiation', () => {
  it('offers no SHA-1, MD5 or CBC algorithm', async () => {
    const { peer } = await connectToScriptedPeer();

    expect(readOfferedLists(peer).join()).not.toMatch(/sha1|md5|cbc|ssh-rsa|ssh-dss/);
  });

  it('offers the algorithms of the pinned key type first', async () => {
    const { peer } = await connectToScriptedPeer({}, { knownHostKeyType: 'ssh-rsa' });

    expect(readOfferedLists(peer)[1]?.slice(0, 2)).toEqual(['rsa-sha2-256', 'rsa-sha2-512']);
  });

  it('rejects a server that has only a SHA-1 key exchange', async () => {
    const { ended } = startScriptedHandshake({ kexNames: ['diffie-hellman-group14-sha1'] });

    expect(await ended).toMatchObject({ code: 'noCommonAlgorithm' });
  });
});

describe('host authentication', () => {
  it('rejects a signature by another key without asking about the host key', async () => {
    const verifyHostKey = jest.fn();

    const { ended } = startScriptedHandshake(
      { signingSecretKey: OTHER_SECRET_KEY },
      { verifyHostKey },
    );

    expect(await ended).toMatchObject({ code: 'hostSignatureInvalid' });
    expect(verifyHostKey).not.toHaveBeenCalled();
  });

  it.each([
    ['undecided', () => new Promise<void>(() => {})],
    ['rejected', () => Promise.reject(new AppError('hostKeyRejected', 'rejected by the test'))],
  ])('sends no authentication request while the host key is %s', async (_title, verifyHostKey) => {
    const { peer } = startScriptedHandshake({}, { verifyHostKey });

    await jest.advanceTimersByTimeAsync(1_000);

    expect(peer.listMessages(MessageType.kexEcdhInit)).toHaveLength(1);
    expect(peer.listMessages(MessageType.userAuthRequest)).toEqual([]);
  });

  it('rejects a low-order X25519 point', async () => {
    const sendZeroPoint = (peer: ScriptedSshPeer) =>
      peer.sendMessage(MessageType.kexEcdhReply, '', new Uint8Array(32), '');

    const { ended } = startScriptedHandshake({
      handlers: { [MessageType.kexEcdhInit]: sendZeroPoint },
    });

    expect(await ended).toMatchObject({ code: 'sshProtocolError' });
  });

  it('ends the connection if the host key changes in a rekey', async () => {
    const script = {};
    const { peer, ended } = await connectToScriptedPeer(script);

    Object.assign(script, { hostSecretKey: OTHER_SECRET_KEY });
    peer.startRekey();

    expect(await ended).toMatchObject({ code: 'hostKeyChanged' });
  });
});

describe('message order', () => {
  const KEX_MESSAGES: MessageName[] = ['kexInit', 'kexEcdhReply', 'newKeys'];

  it.each(KEX_MESSAGES)('rejects IGNORE before %s in a strict key exchange', async (name) => {
    const { ended } = startScriptedHandshake({ beforeSend: injectMessage('ignore', name) });

    expect(await ended).toMatchObject({ code: 'sshProtocolError' });
  });

  it.each(KEX_MESSAGES)('allows IGNORE before %s without strict key exchange', async (name) => {
    const script = { kexNames: ['curve25519-sha256'], beforeSend: injectMessage('ignore', name) };

    const { connection } = await connectToScriptedPeer(script);

    expect(connection.keyExchangeName).toBe('curve25519-sha256');
  });

  it.each<[MessageName, MessageName]>([
    ['userAuthSuccess', 'kexInit'],
    ['kexEcdhReply', 'kexInit'],
    ['newKeys', 'kexEcdhReply'],
    ['kexInit', 'kexEcdhReply'],
    ['serviceAccept', 'newKeys'],
    ['userAuthSuccess', 'serviceAccept'],
    ['channelOpen', 'userAuthSuccess'],
    ['globalRequest', 'userAuthSuccess'],
  ])('rejects %s before %s', async (injectedName, followingName) => {
    const { ended } = startScriptedHandshake({
      beforeSend: injectMessage(injectedName, followingName),
    });

    expect((await ended).message).toContain(`messageType ${MessageType[injectedName]} is invalid`);
  });

  it.each<MessageName>([
    'newKeys',
    'kexEcdhReply',
    'userAuthSuccess',
    'userAuthInfoRequest',
    'requestSuccess',
  ])('rejects an unsolicited %s after the login', async (name) => {
    const { peer, ended } = await connectToScriptedPeer();

    peer.sendMessage(MessageType[name]);

    expect(await ended).toMatchObject({ code: 'sshProtocolError' });
  });

  it('rejects a connection message in the middle of a rekey', async () => {
    const { peer, ended } = await connectToScriptedPeer();

    peer.startRekey();
    peer.sendMessage(MessageType.globalRequest, 'request', false);

    expect(await ended).toMatchObject({ code: 'sshProtocolError' });
  });

  it('answers an unknown message type with UNIMPLEMENTED', async () => {
    const { peer } = await connectToScriptedPeer();

    peer.sendMessage(200);
    await jest.advanceTimersByTimeAsync(0);

    expect(peer.listMessages(MessageType.unimplemented)).toHaveLength(1);
  });

  it('closes the stream after a forged packet', async () => {
    const { peer, ended } = await connectToScriptedPeer();

    peer.sendBytes(encodeFields(16, new Uint8Array(28)));

    expect(await ended).toMatchObject({ code: 'sshProtocolError' });
    expect(peer.isClosedByClient()).toBe(true);
  });
});
