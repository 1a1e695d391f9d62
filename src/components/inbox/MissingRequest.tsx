import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/Skeleton';

interface MissingRequestProps {
  itemId: string;
}

/** Fetches an item that is not cached, as when a notification opens it before the poll has run. */
export function MissingRequest({ itemId }: MissingRequestProps) {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const { inboxService, errorReporter } = useAppRuntime();
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['missingRequest', itemId],
    queryFn: () => inboxService.refreshInbox().then(() => null),
  });

  function retryFetch(): void {
    refetch().catch(errorReporter.reportError);
  }

  if (isFetching) {
    return <SkeletonRows rowCount={3} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={retryFetch} />;
  }
  return (
    <EmptyState
      icon="inbox"
      tone="textSecondary"
      title={t('empty.missingTitle')}
      message={t('empty.missingMessage')}
      action={{ label: t('empty.openInbox'), onPress: () => navigation.popTo('Inbox') }}
    />
  );
}
