import { createByteStream } from './byteStream';

function createSubject() {
  const events = [];
  const backend = { write: jest.fn(), pause: jest.fn(), resume: jest.fn(), close: jest.fn() };
  const handlers = {
    onData: (bytes) => events.push(bytes[0]),
    onClose: () => events.push('close'),
  };
  return { ...createByteStream(backend), events, handlers };
}

it('delivers the events that arrived before the handlers, in order', () => {
  const { stream, emitData, emitClose, events, handlers } = createSubject();
  emitData(Uint8Array.of(1));
  emitData(Uint8Array.of(2));
  emitClose();

  stream.setHandlers(handlers);

  expect(events).toEqual([1, 2, 'close']);
});

it('reports a close once', () => {
  const { stream, emitClose, events, handlers } = createSubject();
  stream.setHandlers(handlers);

  emitClose();
  emitClose();

  expect(events).toEqual(['close']);
});

it('delivers nothing after a local close', () => {
  const { stream, emitData, emitClose, events, handlers } = createSubject();
  stream.setHandlers(handlers);

  stream.close();
  emitData(Uint8Array.of(1));
  emitClose();

  expect(events).toEqual([]);
});
