import type { Fetch } from '../../src/platform/http.types';
import type { StandInNetwork } from './standInNetwork';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** The browser's `fetch`, subject to airplane mode. Like the sockets, it reaches only loopback. */
export function createStandInFetch(network: StandInNetwork): Fetch {
  return async (input, init) => {
    const request = new Request(input, init);
    const { hostname } = new URL(request.url);
    if (!network.isOnline() || !LOOPBACK_HOSTNAMES.includes(hostname)) {
      throw new TypeError(`hostname ${hostname} is unreachable from the preview`);
    }
    const response = await fetch(request);
    await new Promise<void>((resolve) => network.runWhenOnline(resolve));
    return response;
  };
}
