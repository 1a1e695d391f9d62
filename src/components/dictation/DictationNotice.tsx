import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useErrorText } from '../../hooks/useErrorText';
import type { ErrorCode } from '../../types/error.types';
import type { AppError } from '../../utils/appError';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

const CODES_FIXED_IN_SETTINGS: ErrorCode[] = [
  'recognizerUnavailable',
  'dictationProviderMissing',
  'dictationKeyRefused',
  'dictationRequestRefused',
  'dictationProviderUnreachable',
];

interface DictationNoticeProps {
  error: AppError;
  /** Opens the Dictation screen. Absent on that screen itself. */
  onOpenSettings?: () => void;
}

export function DictationNotice({ error, onOpenSettings }: DictationNoticeProps) {
  const { t } = useTranslation(['dictation', 'common']);
  const { title, message } = useErrorText(error);
  const appSettings = useAction(useAppRuntime().adapters.externalApps.openAppSettings);

  if (error.code === 'microphoneDenied') {
    const action = { label: t('common:openSettings'), onPress: appSettings.runAction };
    return <Notice icon="mic-off" title={title} message={message} action={action} />;
  }
  if (error.code === 'noSpeechDetected') {
    return <Notice icon="mic" title={title} message={message} />;
  }
  const action = onOpenSettings && { label: t('openSettings'), onPress: onOpenSettings };
  return (
    <ErrorNotice
      error={error}
      action={CODES_FIXED_IN_SETTINGS.includes(error.code) ? action : undefined}
    />
  );
}
