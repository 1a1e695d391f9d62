import { noop } from 'es-toolkit';
import { createByteStream } from '../../../src/protocols/byteStream';
import type { ConnectTcp, TcpStream } from '../../../src/protocols/socket.types';
import { waitForConnect } from '../../../src/protocols/waitForConnect';
import { AppError } from '../../../src/utils/appError';
import type { Impairments } from '../createImpairedNetwork';
import { createImpairedNetwork } from '../createImpairedNetwork';
import { nodeSockets } from '../nodeSockets';

/** Real sockets behind a phone's unreliable link. No fault fires the OS's network-change event. */
export function createFaultyNetwork(datagramImpairments?: Impairments) {
  const datagramNetwork = createImpairedNetwork(datagramImpairments);
  const resetCallbacks = new Set<() => void>();
  /** What TCP would retransmit when the blackhole ends. */
  const delayedActions: (() => void)[] = [];
  let addressIndex = 0;
  let isBlackhole = false;
  let isUdpBlocked = false;

  function runWhenLinkIsUp(action: () => void): void {
    if (isBlackhole) {
      delayedActions.push(action);
    } else {
      action();
    }
  }

  function wrapStream(socket: TcpStream): TcpStream {
    const socketAddressIndex = addressIndex;
    // After an address change nothing is delivered, so the host is left with a half-open socket.
    const runIfReachable = (action: () => void) =>
      runWhenLinkIsUp(() => socketAddressIndex === addressIndex && action());
    const { stream, emitData, emitClose } = createByteStream({
      write: (bytes) => runIfReachable(() => socket.write(bytes)),
      pause: socket.pause,
      resume: socket.resume,
      close: () => runIfReachable(closeSocket),
    });

    function closeSocket(error?: AppError): void {
      resetCallbacks.delete(resetSocket);
      socket.close();
      emitClose(error);
    }

    function resetSocket(): void {
      closeSocket(new AppError('connectionLost', 'ECONNRESET'));
    }

    resetCallbacks.add(resetSocket);
    socket.setHandlers({
      onData: (bytes) => runIfReachable(() => emitData(bytes)),
      onClose: (error) => runIfReachable(() => closeSocket(error)),
    });
    const localAddress = `${socket.localAddress}%${socketAddressIndex}`;
    return { ...stream, remoteAddress: socket.remoteAddress, localAddress };
  }

  const connectTcp: ConnectTcp = async (options) => {
    await waitForConnect(new Promise(runWhenLinkIsUp), options, noop);
    return wrapStream(await nodeSockets.connectTcp(options));
  };

  return {
    sockets: { connectTcp, openDatagramSocket: datagramNetwork.openDatagramSocket },
    /** Drops every packet in both directions, with no error on either side. */
    setBlackhole(isEnabled: boolean): void {
      datagramNetwork.setBlackhole(isEnabled || isUdpBlocked);
      // Anything sent in response to a delayed action queues behind the others.
      while (!isEnabled && delayedActions.length > 0) {
        delayedActions.shift()?.();
      }
      isBlackhole = isEnabled;
    },
    setUdpBlocked(isEnabled: boolean): void {
      isUdpBlocked = isEnabled;
      datagramNetwork.setBlackhole(isBlackhole || isUdpBlocked);
    },
    /** Blackholes every open TCP connection, and moves every UDP socket to a new source port. */
    async changeAddress(): Promise<void> {
      addressIndex += 1;
      await datagramNetwork.changeAddress();
    },
    /** Closes every TCP connection on both sides, half-open ones included. */
    resetConnections(): void {
      [...resetCallbacks].forEach((resetSocket) => resetSocket());
    },
  };
}
