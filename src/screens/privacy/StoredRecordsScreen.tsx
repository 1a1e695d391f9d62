import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeStoredRecords } from '../../components/privacy/describeStoredRecords';
import { StoredRecordCard } from '../../components/privacy/StoredRecordCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStoredDevice } from '../../hooks/useStoredDevice';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';

export function StoredRecordsScreen({ route }: ScreenProps<'StoredRecords'>) {
  const { t, i18n } = useTranslation(['privacy', 'common']);
  const contentStyle = useContentStyle();
  const { data: device, error, isPending, isSuccess, refetch } = useStoredDevice();
  const refresh = useAction(() => refetch());
  const records = device ? describeStoredRecords(i18n, device, route.params.group) : [];

  if (isSuccess && records.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off"
          title={t('stored.nothingTitle')}
          message={t('stored.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <FlashList
      data={records}
      keyExtractor={(record) => record.key}
      contentContainerStyle={contentStyle}
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      ListHeaderComponent={
        error && (
          <View style={styles.notice}>
            <ErrorNotice
              error={error}
              action={{ label: t('common:retry'), onPress: refresh.runAction }}
            />
          </View>
        )
      }
      ListEmptyComponent={isPending ? <SkeletonRows /> : undefined}
      renderItem={({ item }) => <StoredRecordCard record={item} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
