import { createByteStream } from '../../protocols/byteStream';
import { HIGH_WATER_MARK_BYTES, pipeStream } from './pipeStream';

function createEndpoint() {
  const backend = {
    write: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    close: jest.fn(),
    callWhenDrained: jest.fn(),
  };
  return { ...createByteStream(backend), backend };
}

function createPipe() {
  const [source, destination] = [createEndpoint(), createEndpoint()];
  const onEnd = jest.fn();
  pipeStream(source.stream, destination.stream, onEnd);
  return {
    source,
    onEnd,
    drainDestination: () => destination.backend.callWhenDrained.mock.lastCall[0](),
  };
}

it('pauses the source while the destination holds HIGH_WATER_MARK_BYTES', () => {
  const { source } = createPipe();

  source.emitData(new Uint8Array(HIGH_WATER_MARK_BYTES));

  expect(source.backend.pause).toHaveBeenCalledTimes(1);
  expect(source.backend.resume).not.toHaveBeenCalled();
});

it('resumes the source once the destination has drained', () => {
  const { source, drainDestination } = createPipe();
  source.emitData(new Uint8Array(HIGH_WATER_MARK_BYTES));

  drainDestination();

  expect(source.backend.resume).toHaveBeenCalledTimes(1);
});

it('ends only after the destination has sent the last bytes', () => {
  const { source, onEnd, drainDestination } = createPipe();
  source.emitData(Uint8Array.of(1));
  source.emitClose();
  expect(onEnd).not.toHaveBeenCalled();

  drainDestination();

  expect(onEnd).toHaveBeenCalledTimes(1);
});
