import type { HelperErrorCode } from '../src/protocols/envelope/helperApi';

/** `code` selects the text that the app shows for a failed `api` request. */
export class HelperError extends Error {
  constructor(
    readonly code: HelperErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** The daemon's stderr is its log file. Messages never contain the content of a request. */
export function logError(error: unknown): void {
  console.error(new Date().toISOString(), getErrorMessage(error));
}
