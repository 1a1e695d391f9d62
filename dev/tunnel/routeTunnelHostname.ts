import type { ConnectWebSocket } from '../../src/protocols/socket.types';

/** RFC 2606 reserves `.test`, so this name never resolves. */
export const TUNNEL_STAND_IN_HOSTNAME = 'tunnel.holdfast.test';

/** Sends connections for TUNNEL_STAND_IN_HOSTNAME to the stand-in on loopback, which has no TLS. */
export function routeTunnelHostname(
  connectWebSocket: ConnectWebSocket,
  standInPort: number,
): ConnectWebSocket {
  return (options) =>
    options.url === `wss://${TUNNEL_STAND_IN_HOSTNAME}/`
      ? connectWebSocket({ ...options, url: `ws://127.0.0.1:${standInPort}/` })
      : connectWebSocket(options);
}
