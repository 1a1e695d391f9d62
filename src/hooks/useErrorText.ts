import { useTranslation } from 'react-i18next';
import type { ErrorText } from '../i18n/getErrorText';
import { getErrorText } from '../i18n/getErrorText';

export function useErrorText(error: unknown): ErrorText {
  return getErrorText(useTranslation().i18n, error);
}
