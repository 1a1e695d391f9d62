import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInboxStore } from '../../hooks/useInboxStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePairingStore } from '../../hooks/usePairingStore';
import { NotificationPermissionNotice } from '../notifications/NotificationPermissionNotice';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

interface InboxNoticesProps {
  refresh: Action<[]>;
}

/** Says why requests may not be arriving. */
export function InboxNotices({ refresh }: InboxNoticesProps) {
  const { t } = useTranslation(['inbox', 'pairing', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const syncState = useInboxStore((state) => state.syncState);
  const isPaired = usePairingStore(({ pairings }) =>
    pairings.some(({ state }) => state === 'active'),
  );
  const endedPairing = usePairingStore(({ pairings }) =>
    pairings.find(({ state }) => state !== 'active'),
  );

  return (
    <>
      {!isOnline && <Notice icon="wifi-off" message={t('offline')} />}
      {isOnline && syncState.status === 'failed' && syncState.error.code !== 'noNetwork' && (
        <ErrorNotice
          error={syncState.error}
          action={{
            label: t('common:retry'),
            isLoading: refresh.isPending,
            onPress: refresh.runAction,
          }}
        />
      )}
      {endedPairing && (
        <Notice
          icon="link"
          message={t('pairing:computers.needsPairing', { name: endedPairing.computerName })}
          action={{
            label: t('pairing:computers.pairAgain'),
            onPress: () => navigation.navigate('PairComputer', { hostId: endedPairing.hostId }),
          }}
        />
      )}
      {isPaired && <NotificationPermissionNotice />}
    </>
  );
}
