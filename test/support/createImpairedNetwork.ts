import type { OpenDatagramSocket } from '../../src/protocols/socket.types';
import { createSeededRandom } from './createSeededRandom';
import { nodeSockets } from './nodeSockets';

/** Each value applies to each direction separately. */
export interface Impairments {
  seed?: number;
  delayMs?: number;
  /** Upper bound of a random extra delay, which reorders datagrams. */
  jitterMs?: number;
  lossRate?: number;
  duplicationRate?: number;
}

/** Wraps `openSocket` with seeded delay, loss, duplication and reordering. */
export function createImpairedNetwork(
  { seed = 1, delayMs = 0, jitterMs = 0, lossRate = 0, duplicationRate = 0 }: Impairments = {},
  openSocket: OpenDatagramSocket = nodeSockets.openDatagramSocket,
) {
  const getRandom = createSeededRandom(seed);
  const rebindCallbacks = new Set<() => Promise<void>>();
  let isBlackhole = false;

  function scheduleDelivery(deliverDatagram: () => void): void {
    if (isBlackhole || getRandom() < lossRate) {
      return;
    }
    const copyCount = getRandom() < duplicationRate ? 2 : 1;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      setTimeout(deliverDatagram, delayMs + getRandom() * jitterMs);
    }
  }

  const openDatagramSocket: OpenDatagramSocket = async (options) => {
    let isOpen = true;
    const onMessage = (datagram: Uint8Array) =>
      scheduleDelivery(() => isOpen && options.onMessage(datagram));
    let socket = await openSocket({ ...options, onMessage });

    async function rebindSocket(): Promise<void> {
      socket.close();
      socket = await openSocket({ ...options, onMessage });
      if (!isOpen) {
        socket.close();
      }
    }

    rebindCallbacks.add(rebindSocket);
    return {
      send: (datagram) => scheduleDelivery(() => socket.send(datagram)),
      close() {
        isOpen = false;
        rebindCallbacks.delete(rebindSocket);
        socket.close();
      },
    };
  };

  return {
    openDatagramSocket,
    setBlackhole(isEnabled: boolean): void {
      isBlackhole = isEnabled;
    },
    /** Moves every open socket to a new source port without notifying its user, as a NAT does. */
    async changeAddress(): Promise<void> {
      await Promise.all([...rebindCallbacks].map((rebindSocket) => rebindSocket()));
    },
  };
}
