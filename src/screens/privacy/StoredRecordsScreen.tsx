import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { describeStoredRecords } from '../../components/privacy/describeStoredRecords';
import { StoredRecordCard } from '../../components/privacy/StoredRecordCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useStoredDevice } from '../../hooks/useStoredDevice';
import type { ScreenProps } from '../../types/navigation.types';

export function StoredRecordsScreen({ route }: ScreenProps<'StoredRecords'>) {
  const { t, i18n } = useTranslation(['privacy', 'common']);
  const contentStyle = useContentStyle();
  const { data: device, error, isPending, isSuccess, refetch } = useStoredDevice();
  const refresh = useAction(() => refetch());

  return (
    <FlashList
      data={device ? describeStoredRecords(i18n, device, route.params.group) : []}
      keyExtractor={(record) => record.key}
      contentContainerStyle={contentStyle}
      refreshing={refresh.isPending}
      onRefresh={refresh.runAction}
      ListHeaderComponent={
        error && (
          <ErrorNotice
            error={error}
            action={{ label: t('common:retry'), onPress: refresh.runAction }}
          />
        )
      }
      ListEmptyComponent={
        <>
          {isPending && <SkeletonRows />}
          {isSuccess && (
            <EmptyState
              icon="cloud-off"
              title={t('stored.nothingTitle')}
              message={t('stored.emptyMessage')}
            />
          )}
        </>
      }
      renderItem={({ item }) => <StoredRecordCard record={item} />}
    />
  );
}
