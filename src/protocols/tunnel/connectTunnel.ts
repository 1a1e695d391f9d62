import { AppError } from '../../utils/appError';
import { splitBytes } from '../../utils/splitBytes';
import type { ByteStream } from '../byteStream';
import type { ConnectWebSocket } from '../socket.types';

/** cloudflared before 2026.10.2 silently drops the rest of a longer message. */
const MAX_MESSAGE_BYTES = 16 * 1024;
/** A DNS name and an optional port, so that the secret cannot be sent to another authority. */
const HOSTNAME_PATTERN = /^[\w-]+(\.[\w-]+)*\.?(:\d{1,5})?$/;
/** Visible ASCII only: a line break would start another header. */
const HEADER_VALUE_PATTERN = /^[!-~]+$/;
/** Access redirects a refused token to its login page, which is a 200 if the OS follows it. */
const TOKEN_REFUSED_STATUSES = [200, 302, 401, 403];
const MIN_SERVER_ERROR_STATUS = 500;

interface TunnelOptions {
  connectWebSocket: ConnectWebSocket;
  hostname: string;
  clientId: string;
  clientSecret: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

function parseSetting(name: string, value: string, pattern: RegExp): string {
  const trimmedValue = value.trim();
  if (!pattern.test(trimmedValue)) {
    throw new AppError('tunnelSettingsInvalid', `${name} does not match ${pattern.source}`);
  }
  return trimmedValue;
}

function toTunnelError(error: unknown): unknown {
  if (!(error instanceof AppError) || error.code !== 'webSocketUpgradeRefused') {
    return error;
  }
  const status = Number(error.parameters.status);
  if (TOKEN_REFUSED_STATUSES.includes(status)) {
    return new AppError('tunnelTokenRefused', error.message, { cause: error });
  }
  if (status >= MIN_SERVER_ERROR_STATUS) {
    return new AppError('tunnelDown', error.message, { cause: error });
  }
  return error;
}

/**
 * Opens one TCP stream through a Cloudflare Access tunnel with a service token. Rejects with the
 * code `tunnelSettingsInvalid`, `tunnelTokenRefused`, `tunnelDown` or one of ConnectWebSocket's.
 */
export async function connectTunnel(options: TunnelOptions): Promise<ByteStream> {
  const { connectWebSocket, hostname, clientId, clientSecret, timeoutMs, signal } = options;
  const url = `wss://${parseSetting('hostname', hostname, HOSTNAME_PATTERN).toLowerCase()}/`;
  const headers = {
    'Cf-Access-Client-Id': parseSetting('clientId', clientId, HEADER_VALUE_PATTERN),
    'Cf-Access-Client-Secret': parseSetting('clientSecret', clientSecret, HEADER_VALUE_PATTERN),
  };

  try {
    const stream = await connectWebSocket({ url, headers, timeoutMs, signal });
    return {
      ...stream,
      write(bytes) {
        for (const message of splitBytes(bytes, MAX_MESSAGE_BYTES)) {
          stream.write(message);
        }
      },
    };
  } catch (error) {
    throw toTunnelError(error);
  }
}
