import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonBlock } from '../ui/Skeleton';

interface MissingRequestProps {
  itemId: string;
}

/** Fetches an item that is not cached, as when a notification opens it before the poll has run. */
export function MissingRequest({ itemId }: MissingRequestProps) {
  const { t } = useTranslation(['inbox', 'common']);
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
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
        <SkeletonBlock width="45%" height={24} />
        <SkeletonBlock width="75%" height={12} />
        <SkeletonBlock width="100%" height={180} />
      </View>
    );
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

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.xs },
});
