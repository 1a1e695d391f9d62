import { noop } from 'es-toolkit';
import { createByteStream } from './byteStream';
import { coalesceWrites } from './coalesceWrites';

function createRecordedStream() {
  const events = [];
  const { stream } = createByteStream({
    write: (bytes) => events.push([...bytes]),
    callWhenDrained: () => events.push('callWhenDrained'),
    close: () => events.push('close'),
    pause: noop,
    resume: noop,
  });
  return { stream: coalesceWrites(stream), events };
}

it('joins the writes of one tick, in order', async () => {
  const { stream, events } = createRecordedStream();

  stream.write(Uint8Array.of(1, 2));
  stream.write(Uint8Array.of(3));
  await Promise.resolve();

  expect(events).toEqual([[1, 2, 3]]);
});

it.each(['close', 'callWhenDrained'])('writes queued bytes before %s', (methodName) => {
  const { stream, events } = createRecordedStream();

  stream.write(Uint8Array.of(1));
  stream[methodName](noop);

  expect(events).toEqual([[1], methodName]);
});
