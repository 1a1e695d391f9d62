import type { ErrorCode, ErrorParameters } from '../types/error.types';

interface AppErrorOptions {
  parameters?: ErrorParameters;
  cause?: unknown;
}

/** `code` selects the text that users see; `message` is the technical detail behind "Details". */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.parameters = options.parameters ?? {};
  }
}

/** Returns `error` itself if it is an AppError, and otherwise wraps it with `fallbackCode`. */
export function toAppError(error: unknown, fallbackCode: ErrorCode = 'unexpected'): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const message = error instanceof Error ? error.message : String(error);
  return new AppError(fallbackCode, message, { cause: error });
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
