import { delay, noop } from 'es-toolkit';
import { createByteStream } from '../../../src/protocols/byteStream';
import type { ConnectTcp } from '../../../src/protocols/socket.types';
import { waitForConnect } from '../../../src/protocols/waitForConnect';
import { AppError } from '../../../src/utils/appError';
import { nodeSockets } from '../nodeSockets';

/** Real TCP with a simulated round-trip time, outages and resets. */
export function createUnreliableTcp(roundTripMs = 0) {
  const connections = new Set<{ isReachable: boolean; resetSocket: () => void }>();
  let isLinkUp = true;

  const connectTcp: ConnectTcp = async (options) => {
    await waitForConnect(isLinkUp ? delay(roundTripMs) : new Promise(noop), options, noop);
    const socket = await nodeSockets.connectTcp(options);
    const { stream, emitData, emitClose } = createByteStream({
      ...socket,
      write: (bytes) => scheduleDelivery(() => socket.write(bytes)),
      close: () => scheduleDelivery(socket.close),
    });
    const connection = {
      isReachable: true,
      resetSocket() {
        socket.close();
        emitClose(new AppError('connectionLost', 'connection reset by the test'));
      },
    };

    function scheduleDelivery(deliverEvent: () => void): void {
      setTimeout(() => connection.isReachable && deliverEvent(), roundTripMs / 2);
    }

    connections.add(connection);
    socket.setHandlers({
      onData: (bytes) => scheduleDelivery(() => emitData(bytes)),
      onClose: (error) => scheduleDelivery(() => emitClose(error)),
    });
    return { ...stream, remoteAddress: socket.remoteAddress };
  };

  return {
    connectTcp,
    /** Open connections never deliver data again, as after an address change, and new ones time out. */
    startOutage(): void {
      isLinkUp = false;
      connections.forEach((connection) => (connection.isReachable = false));
    },
    endOutage(): void {
      isLinkUp = true;
    },
    /** Closes every connection at both ends and discards the bytes in flight. */
    resetConnections(): void {
      connections.forEach((connection) => connection.resetSocket());
      connections.clear();
    },
  };
}
