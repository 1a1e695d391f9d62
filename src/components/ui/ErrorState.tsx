import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorText } from '../../hooks/useErrorText';
import { hasErrorCode } from '../../utils/appError';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ErrorDetails } from './ErrorDetails';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  secondaryAction?: ButtonProps;
}

/** Replaces content that could not be loaded. */
export function ErrorState({ error, onRetry, isRetrying, secondaryAction }: ErrorStateProps) {
  const { t } = useTranslation();
  const { title, message } = useErrorText(error);
  const isOffline = hasErrorCode(error, 'noNetwork');
  useAnnouncement(title);

  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-triangle'}
      tone={isOffline ? 'warning' : 'danger'}
      title={title}
      message={message}
      action={{ label: t('retry'), icon: 'refresh-cw', isLoading: isRetrying, onPress: onRetry }}
    >
      {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      {!isOffline && <ErrorDetails error={error} isCentered />}
    </EmptyState>
  );
}
