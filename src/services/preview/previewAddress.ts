import { parsePort } from '../hosts/parsePort';

const LOOPBACK_HOST = String.raw`(?:localhost|127\.0\.0\.1|0\.0\.0\.0|\[?::1\]?)`;
const LOOPBACK_HOSTNAME = new RegExp(`^${LOOPBACK_HOST}$`, 'i');
const LOOPBACK_URL = new RegExp(`^(?:http://)?${LOOPBACK_HOST}(?::(\\d+))?([/?#].*)?$`, 'i');
/** Text with a scheme, a port or a domain before its first slash. */
const OTHER_AUTHORITY = /^[^/?#]*[:.]/;

export interface PreviewAddress {
  port: number;
  /** Starts with a slash, and includes the query and the fragment. */
  path: string;
}

export function isLoopbackHostname(hostname: string): boolean {
  return LOOPBACK_HOSTNAME.test(hostname);
}

/** Accepts a path on `currentPort`, or an address on the computer's loopback interface. */
export function parsePreviewAddress(text: string, currentPort: number): PreviewAddress | undefined {
  const address = text.trim();
  const match = LOOPBACK_URL.exec(address);
  if (!match && OTHER_AUTHORITY.test(address)) {
    return undefined;
  }
  const port = match?.[1] === undefined ? currentPort : parsePort(match[1]);
  const path = match ? (match[2] ?? '') : address;
  return port === undefined ? undefined : { port, path: path.startsWith('/') ? path : `/${path}` };
}

export function toLocalUrl({ port, path }: PreviewAddress): string {
  return `http://localhost:${port}${path}`;
}

/** Returns the path of `url`, or `undefined` if the page has left the forwarded server. */
export function getForwardedPath(url: string, localPort: number): string | undefined {
  const rootUrl = toLocalUrl({ port: localPort, path: '/' });
  return url.startsWith(rootUrl) ? url.slice(rootUrl.length - 1) : undefined;
}

export function formatAddress({ port, path }: PreviewAddress): string {
  return `localhost:${port}${path === '/' ? '' : path}`;
}
