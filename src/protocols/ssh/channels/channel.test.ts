import { noop, sumBy } from 'es-toolkit';
import { connectToScriptedPeer } from '../../../../test/support/ssh/connectToScriptedPeer';
import type {
  ScriptedSshPeer,
  SshScript,
} from '../../../../test/support/ssh/createScriptedSshPeer';
import { MessageType } from '../messageType';
import { MAX_UINT32 } from '../wire';

const CHANNEL_ID = 0;
const WINDOW_BYTES = 1_000;

async function openChannel(script?: SshScript) {
  const fixture = await connectToScriptedPeer(script);
  const handlers = { onData: jest.fn(), onClose: jest.fn() };
  const channel = await fixture.connection.openSession({ windowBytes: WINDOW_BYTES }, handlers);
  return { ...fixture, ...handlers, channel };
}

async function listSentMessages(peer: ScriptedSshPeer, messageType: number) {
  await jest.advanceTimersByTimeAsync(0);
  return peer.listMessages(messageType).filter((reader) => reader.readUint32() === CHANNEL_ID);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("sends no more than the server's window allows", async () => {
  const { peer, channel } = await openChannel({ channelWindowBytes: 10 });

  channel.write(new Uint8Array(100));
  peer.sendMessage(MessageType.channelWindowAdjust, CHANNEL_ID, 5);

  const messages = await listSentMessages(peer, MessageType.channelData);
  expect(sumBy(messages, (reader) => reader.readBytes().length)).toBe(15);
});

it('defers EOF while data is queued', async () => {
  const { peer, channel } = await openChannel({ channelWindowBytes: 10 });

  channel.write(new Uint8Array(11));
  channel.endInput();

  expect(await listSentMessages(peer, MessageType.channelEof)).toEqual([]);
});

it('extends the receive window only once it is resumed', async () => {
  const { peer, channel } = await openChannel();
  channel.pause();
  peer.sendMessage(MessageType.channelData, CHANNEL_ID, new Uint8Array(WINDOW_BYTES));
  expect(await listSentMessages(peer, MessageType.channelWindowAdjust)).toEqual([]);

  channel.resume();

  const [adjustment] = await listSentMessages(peer, MessageType.channelWindowAdjust);
  expect(adjustment?.readUint32()).toBe(WINDOW_BYTES);
});

it.each<[string, ...Parameters<ScriptedSshPeer['sendMessage']>]>([
  ['data beyond the window', MessageType.channelData, CHANNEL_ID, new Uint8Array(WINDOW_BYTES + 1)],
  ['data for an unknown channel', MessageType.channelData, CHANNEL_ID + 1, 'data'],
  ['a data length beyond its packet', MessageType.channelData, CHANNEL_ID, MAX_UINT32],
  ['a window that overflows', MessageType.channelWindowAdjust, CHANNEL_ID, MAX_UINT32],
  ['a second open confirmation', MessageType.channelOpenConfirmation, CHANNEL_ID, 1, 1, 1],
  ['a reply to no request', MessageType.channelSuccess, CHANNEL_ID],
])('ends the connection on %s', async (_title, ...message) => {
  const { peer, ended } = await openChannel();

  peer.sendMessage(...message);

  expect(await ended).toMatchObject({ code: 'sshProtocolError' });
});

it('refuses a channel that the server opens', async () => {
  const { peer } = await connectToScriptedPeer();

  peer.sendMessage(MessageType.channelOpen, 'auth-agent@openssh.com', CHANNEL_ID, 1_000, 1_000);

  expect(await listSentMessages(peer, MessageType.channelOpenFailure)).toHaveLength(1);
});

it('calls no handler after close()', async () => {
  const { peer, channel, onData, onClose } = await openChannel();

  peer.sendMessage(MessageType.channelData, CHANNEL_ID, 'in flight');
  channel.close();
  await jest.advanceTimersByTimeAsync(0);

  expect([...onData.mock.calls, ...onClose.mock.calls]).toEqual([]);
});

it("passes the connection's error to an open channel", async () => {
  const { peer, ended, onClose } = await openChannel();

  peer.close();
  await ended;

  expect(onClose.mock.calls).toMatchObject([[{ error: { code: 'connectionLost' } }]]);
});

it('rejects an open that is pending when the connection ends', async () => {
  const openPromise = openChannel({
    handlers: { [MessageType.channelOpen]: (peer) => peer.close() },
  });

  await expect(openPromise).rejects.toMatchObject({ code: 'connectionLost' });
});

it('rejects an open on a closed connection', async () => {
  const { connection } = await connectToScriptedPeer();
  connection.close();

  const openPromise = connection.openSession({}, { onData: noop, onClose: noop });

  await expect(openPromise).rejects.toMatchObject({ code: 'connectionLost' });
});
