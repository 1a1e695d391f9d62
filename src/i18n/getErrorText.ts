import type { i18n as I18n } from 'i18next';
import { toAppError } from '../utils/appError';

export interface ErrorText {
  title: string;
  message: string;
  /** Untranslated, for the "Details" disclosure. */
  details: string;
}

export function getErrorText(i18n: I18n, error: unknown): ErrorText {
  const { code, parameters, message } = toAppError(error);
  return {
    title: i18n.t(`errors:${code}.title`, { replace: parameters }),
    message: i18n.t(`errors:${code}.message`, { replace: parameters }),
    details: `${code}: ${message}`,
  };
}
