import { noop } from 'es-toolkit';
import { connectToScriptedPeer } from '../../../../test/support/ssh/connectToScriptedPeer';
import { MessageType } from '../messageType';
import { MAX_REOPEN_COUNT } from './dropbearWorkaround';

/** The server closes its first `closedChannelCount` channels instead of answering their requests. */
function connectToPeer(closedChannelCount: number, serverVersion = 'SSH-2.0-dropbear_2022.83') {
  return connectToScriptedPeer({
    serverVersion,
    handlers: {
      [MessageType.channelRequest]({ sendMessage }, reader) {
        const id = reader.readUint32();
        if (id < closedChannelCount) {
          sendMessage(MessageType.channelEof, id);
          sendMessage(MessageType.channelClose, id);
        } else {
          sendMessage(MessageType.channelSuccess, id);
        }
      },
      [MessageType.channelClose]: noop,
    },
  });
}

async function openSession(...args: Parameters<typeof connectToPeer>) {
  const { peer, connection } = await connectToPeer(...args);
  const onClose = jest.fn();
  const opening = connection.openSession({ commandLine: 'make' }, { onData: noop, onClose });
  const [result] = await Promise.allSettled([opening, jest.advanceTimersByTimeAsync(2_000)]);
  return { peer, result, onClose };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reopens a channel that was closed early, without notifying its handlers', async () => {
  const { result, onClose } = await openSession(MAX_REOPEN_COUNT);

  expect(result.status).toBe('fulfilled');
  expect(onClose).not.toHaveBeenCalled();
});

it('reopens a subsystem that was closed early', async () => {
  const { peer, connection } = await connectToPeer(1);

  await Promise.all([connection.openSubsystem('sftp'), jest.advanceTimersByTimeAsync(2_000)]);

  expect(peer.listMessages(MessageType.channelOpen)).toHaveLength(2);
});

it.each([
  ['the line that starts the command', MessageType.channelData],
  ['a window', MessageType.channelWindowAdjust],
])('sends %s only to the accepted channel', async (_title, messageType) => {
  const { peer } = await openSession(1);

  expect(peer.listMessages(messageType).map((reader) => reader.readUint32())).toEqual([1]);
});

it('rejects after MAX_REOPEN_COUNT reopens', async () => {
  const { result } = await openSession(MAX_REOPEN_COUNT + 1);

  expect(result).toMatchObject({ reason: { code: 'channelRequestRefused' } });
});

it('does not repeat a command on another server, which may have run it', async () => {
  const { peer } = await openSession(1, 'SSH-2.0-Other');

  expect(peer.listMessages(MessageType.channelOpen)).toHaveLength(1);
});
