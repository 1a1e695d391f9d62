import type { ByteStream } from '../../protocols/byteStream';
import { connectTunnel } from '../../protocols/tunnel/connectTunnel';
import { AppError } from '../../utils/appError';
import type { CredentialService } from '../credential.service';
import type { ConnectionRoute, HostDraft } from './connection.types';
import { connectStaggered } from './connectStaggered';
import type { ConnectionDependencies, Endpoint } from './dial.types';

const CONNECT_TIMEOUT_MS = 10_000;
/** Allows for one lost SYN, and is what a host behind NAT costs before its tunnel is tried. */
export const CONNECT_TIMEOUT_WITH_TUNNEL_MS = 2_000;

async function readTunnelSecret(
  credentialService: CredentialService,
  { host, tunnelSecret }: HostDraft,
): Promise<string> {
  if (tunnelSecret) {
    return tunnelSecret;
  }
  const secret = host.tunnelSecretRef && (await credentialService.readSecret(host.tunnelSecretRef));
  if (!secret) {
    throw new AppError('tunnelSecretMissing', `host ${host.id} has no stored tunnel secret`);
  }
  return secret;
}

/** Opens a byte stream to the SSH server of `draft.host`. */
export async function openRoute(
  { adapters, credentialService }: ConnectionDependencies,
  draft: HostDraft,
  route: ConnectionRoute,
  signal: AbortSignal,
): Promise<{ stream: ByteStream; endpoint: Endpoint }> {
  const { hostname, port, tunnelHostname = '', tunnelClientId = '' } = draft.host;
  if (route === 'tunnel') {
    const stream = await connectTunnel({
      connectWebSocket: adapters.connectWebSocket,
      hostname: tunnelHostname,
      clientId: tunnelClientId,
      clientSecret: await readTunnelSecret(credentialService, draft),
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal,
    });
    return { stream, endpoint: { route } };
  }
  const timeoutMs = tunnelHostname ? CONNECT_TIMEOUT_WITH_TUNNEL_MS : CONNECT_TIMEOUT_MS;
  const stream = await connectStaggered(adapters.connectTcp, {
    host: hostname,
    port,
    timeoutMs,
    signal,
  });
  const { remoteAddress, localAddress } = stream;
  return { stream, endpoint: { route, remoteAddress, localAddress } };
}
