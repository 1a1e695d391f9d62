import type { ErrorCode } from '../types/error.types';
import { AppError } from '../utils/appError';

/** iOS, Android and Node report a failed connect only as text, each with its own messages. */
const CONNECT_ERROR_PATTERNS: [RegExp, ErrorCode][] = [
  [/ENOTFOUND|EAI_|nodename nor servname|unable to resolve host|unknownhost/i, 'dnsLookupFailed'],
  [/ECONNREFUSED|connection refused/i, 'connectionRefused'],
  [/ETIMEDOUT|timed out/i, 'connectTimeout'],
];

export function createConnectError(systemMessage: string): AppError {
  const match = CONNECT_ERROR_PATTERNS.find(([pattern]) => pattern.test(systemMessage));
  return new AppError(match?.[1] ?? 'hostUnreachable', systemMessage);
}
