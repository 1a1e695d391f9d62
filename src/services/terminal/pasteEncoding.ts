import { AppError } from '../../utils/appError';

export const MAX_PASTE_LENGTH = 1_000_000;

/** ESC or CSI could end a bracketed paste early, and the other controls would act as keys. */
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;

export function encodePaste(text: string, isBracketed: boolean): string {
  if (text.length > MAX_PASTE_LENGTH) {
    throw new AppError(
      'pasteTooLarge',
      `text length ${text.length} exceeds MAX_PASTE_LENGTH ${MAX_PASTE_LENGTH}`,
    );
  }
  const content = text
    .replace(/^\ufeff/, '')
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(/\r?\n/g, '\r');
  return isBracketed ? `\x1b[200~${content}\x1b[201~` : content;
}
