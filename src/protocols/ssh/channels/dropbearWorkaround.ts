import { delay, Mutex, retry } from 'es-toolkit';
import { encodeUtf8 } from '../../../utils/encoding';
import { runExclusive } from '../../../utils/runExclusive';
import type { ChannelRequest } from './channel';
import { EarlyCloseError } from './channel';
import type { OpenChannel } from './channelTable';

export const DROPBEAR_VERSION_PREFIX = 'SSH-2.0-dropbear';
export const MAX_REOPEN_COUNT = 8;
/** Lets the closed channel's own process exit, which would otherwise close the new channel too. */
const REOPEN_DELAY_MS = 100;
/** Valid in every login shell. On a closed channel it gets no line, and runs nothing. */
const START_GUARD = "sh -c 'read line' || exit; ";

function isEarlyClose(error: unknown): boolean {
  return error instanceof EarlyCloseError;
}

function addStartGuard(request: ChannelRequest): ChannelRequest {
  const [commandLine] = request.fields;
  return request.name === 'exec' && typeof commandLine === 'string'
    ? { ...request, fields: [START_GUARD + commandLine] }
    : request;
}

/**
 * When a session's process exits, Dropbear 2022.82 to 2024.85 closes every session that has no
 * process yet. It still runs their commands, and drops the connection when it reads their output.
 * So a session gets its window and starts its command only after the server has accepted it, which
 * costs one round trip and makes it safe to reopen a closed one.
 */
export function addDropbearWorkaround(openChannel: OpenChannel): OpenChannel {
  // Concurrent reopens would keep closing each other.
  const reopenMutex = new Mutex();

  const reopenChannel: OpenChannel = (options) =>
    runExclusive(reopenMutex, () =>
      retry(() => delay(REOPEN_DELAY_MS).then(() => openChannel(options)), {
        retries: MAX_REOPEN_COUNT - 1,
        shouldRetry: isEarlyClose,
      }),
    );

  return async (options) => {
    const requests = options.requests.map(addStartGuard);
    const guardedOptions = { ...options, requests, isWindowDeferred: true };
    const channel = await openChannel(guardedOptions).catch((error: unknown) => {
      if (isEarlyClose(error)) {
        return reopenChannel(guardedOptions);
      }
      throw error;
    });
    if (requests.some(({ name }) => name === 'exec')) {
      channel.write(encodeUtf8('\n'));
    }
    return channel;
  };
}
