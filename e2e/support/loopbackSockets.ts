import net from 'node:net';
import type { SocketAdapters } from '../../dev/bridge/bridgeProtocol';
import { LOOPBACK_ADDRESS } from '../../dev/loopback';
import { AppError } from '../../src/utils/appError';
import { nodeSockets } from '../../test/support/nodeSockets';

function requireLoopback(host: string): void {
  if (host !== LOOPBACK_ADDRESS && host !== 'localhost') {
    const code = net.isIP(host) ? 'hostUnreachable' : 'dnsLookupFailed';
    throw new AppError(code, `host ${host} is outside the test network`);
  }
}

/** Keeps a test on this machine, whatever hostname it types into the app. */
export const loopbackSockets: SocketAdapters = {
  openLoopbackListener: nodeSockets.openLoopbackListener,
  async connectTcp(options) {
    requireLoopback(options.host);
    return nodeSockets.connectTcp(options);
  },
  async connectWebSocket(options) {
    requireLoopback(new URL(options.url).hostname);
    return nodeSockets.connectWebSocket(options);
  },
  async openDatagramSocket(options) {
    requireLoopback(options.address);
    return nodeSockets.openDatagramSocket(options);
  },
};
