import { AppError } from '../../utils/appError';

const MAX_QUOTED_LENGTH = 40;

export function createMissingKeyError(key: string): AppError {
  return new AppError('themeKeyMissing', `required key "${key}" is missing`, {
    parameters: { key },
  });
}

export function createSyntaxError(lineNumber: number, reason: string): AppError {
  return new AppError('themeSyntaxInvalid', `line ${lineNumber}: ${reason}`, {
    parameters: { lineNumber },
  });
}

export function createValueError(
  code: 'themeColorInvalid' | 'themePaletteEntryInvalid' | 'themeComponentInvalid',
  lineNumber: number,
  text: string,
): AppError {
  const value = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return new AppError(code, `line ${lineNumber}: invalid value "${value}"`, {
    parameters: { lineNumber, value },
  });
}
