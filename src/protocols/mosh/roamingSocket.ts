import { noop } from 'es-toolkit';
import type { DatagramSocket, DatagramSocketOptions, OpenDatagramSocket } from '../socket.types';

interface RoamingSocketOptions extends Omit<DatagramSocketOptions, 'onError'> {
  openDatagramSocket: OpenDatagramSocket;
  /** A new socket is in use, and the server has yet to learn its address. */
  onOpen: () => void;
}

/** A datagram socket whose source port can be replaced. */
export function createRoamingSocket(options: RoamingSocketOptions) {
  const { openDatagramSocket, onOpen, ...socketOptions } = options;
  let currentSocket: DatagramSocket | undefined;
  /** Stays open for the replies that are in flight to it. */
  let previousSocket: DatagramSocket | undefined;
  let isClosed = false;

  async function openSocket(): Promise<void> {
    // A failed socket receives nothing, so the link monitor replaces it after its timeout.
    const socket = await openDatagramSocket({ ...socketOptions, onError: noop });
    if (isClosed) {
      socket.close();
      return;
    }
    previousSocket?.close();
    previousSocket = currentSocket;
    currentSocket = socket;
    onOpen();
  }

  function replaceSocket(): void {
    // Opening can fail without a network. The current socket then serves until the next attempt.
    openSocket().catch(noop);
  }

  function closeSockets(): void {
    isClosed = true;
    previousSocket?.close();
    currentSocket?.close();
    previousSocket = undefined;
    currentSocket = undefined;
  }

  return {
    openSocket,
    replaceSocket,
    send: (datagram: Uint8Array) => currentSocket?.send(datagram),
    close: closeSockets,
  };
}
