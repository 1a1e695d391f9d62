import type { ServerResponse } from 'node:http';
import type { PollOptions } from '../services/longPoll.service';
import { SECOND_MS } from '../utils/time';

export function getPollOptions(
  query: { timeoutSeconds: number },
  response: ServerResponse,
): PollOptions {
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableEnded) {
      controller.abort();
    }
  });
  return {
    timeoutMs: response.closed ? 0 : query.timeoutSeconds * SECOND_MS,
    signal: controller.signal,
  };
}
