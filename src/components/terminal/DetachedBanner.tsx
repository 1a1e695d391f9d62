import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { OpenSession } from '../../types/session.types';
import { hasErrorCode } from '../../utils/appError';
import { Banner } from './Banner';

interface DetachedBannerProps {
  session: OpenSession;
  hostName: string;
}

/** A session of that name may have been started on the computer since it ended. */
function ignoreNameTaken(error: unknown): void {
  if (!hasErrorCode(error, 'sessionNameTaken')) {
    throw error;
  }
}

export function DetachedBanner({ session, hostName }: DetachedBannerProps) {
  const { t } = useTranslation('terminal');
  const { sessionService, sessionListingService } = useAppRuntime();
  const { id, hostId, multiplexerKind, multiplexerName, title: name } = session;
  const reason = session.detachReason === 'ended' ? 'ended' : 'detached';
  const closeAction = useAction(() => sessionService.disconnectSession(id));
  const resumeAction = useAction(async () => {
    if (reason === 'ended' && multiplexerKind) {
      await sessionListingService
        .createRemoteSession(hostId, multiplexerKind, multiplexerName)
        .catch(ignoreNameTaken);
    }
    sessionService.retrySession(id);
  });

  return (
    <Banner
      icon={reason === 'ended' ? 'power' : 'pause'}
      tone="textSecondary"
      title={t(`banner.${reason}.title`)}
      message={t(`banner.${reason}.message`, { name, hostName })}
      actions={[
        { label: t('closeTab'), variant: 'inset', onPress: closeAction.runAction },
        {
          label: t(`banner.${reason}.action`),
          isLoading: resumeAction.isPending,
          onPress: resumeAction.runAction,
        },
      ]}
    />
  );
}
