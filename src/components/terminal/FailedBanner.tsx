import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useErrorText } from '../../hooks/useErrorText';
import type { ErrorCode } from '../../types/error.types';
import type { OpenSession } from '../../types/session.types';
import { hasErrorCode } from '../../utils/appError';
import { ErrorDetails } from '../ui/ErrorDetails';
import { Banner } from './Banner';

/** The failures that another attempt with the same host settings cannot fix. */
const SETTINGS_ERROR_CODES: ErrorCode[] = [
  'keyRefused',
  'keyRequired',
  'keySecretMissing',
  'multiplexerMissing',
  'notSshServer',
  'shellUnsupported',
  'tunnelSecretMissing',
  'tunnelSettingsInvalid',
  'tunnelTokenRefused',
];

interface FailedBannerProps {
  session: OpenSession;
}

export function FailedBanner({ session: { id, hostId, error } }: FailedBannerProps) {
  const { t } = useTranslation(['terminal', 'common']);
  const navigation = useAppNavigation();
  const { sessionService } = useAppRuntime();
  const { title, message } = useErrorText(error);
  const retryAction = {
    label: t(hasErrorCode(error, 'hostKeyChanged') ? 'banner.reviewKey' : 'common:retry'),
    onPress: () => sessionService.retrySession(id),
  };
  const editAction = {
    label: t('banner.editHost'),
    onPress: () => navigation.navigate('HostEditor', { hostId }),
  };
  const [mainAction, otherAction] = hasErrorCode(error, ...SETTINGS_ERROR_CODES)
    ? [editAction, retryAction]
    : [retryAction, editAction];

  return (
    <Banner
      icon={hasErrorCode(error, 'noNetwork') ? 'wifi-off' : 'alert-triangle'}
      tone="danger"
      title={title}
      message={message}
      actions={[{ ...otherAction, variant: 'inset' }, mainAction]}
    >
      <ErrorDetails error={error} isCentered />
    </Banner>
  );
}
