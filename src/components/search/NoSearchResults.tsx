import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHostStore } from '../../hooks/useHostStore';
import { useSearchStore } from '../../hooks/useSearchStore';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';

interface NoSearchResultsProps {
  onClear: () => void;
}

export function NoSearchResults({ onClear }: NoSearchResultsProps) {
  const { t } = useTranslation(['search', 'hosts']);
  const navigation = useAppNavigation();
  const { searchService } = useAppRuntime();
  const hasHosts = useHostStore((state) => state.hosts.length > 0);
  const isRefreshing = useSearchStore((state) => state.isRefreshing);

  function addHost(): void {
    searchService.closeSearch();
    navigation.navigate('HostEditor');
  }

  if (!hasHosts) {
    return (
      <EmptyState
        icon="server"
        title={t('noHostsTitle')}
        message={t('noHostsMessage')}
        action={{ label: t('hosts:addHost'), icon: 'plus', onPress: addHost }}
      />
    );
  }
  if (isRefreshing) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={3} />
      </View>
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="textSecondary"
      title={t('noMatchTitle')}
      message={t('noMatchMessage')}
      action={{ label: t('showAll'), variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm },
});
