import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadRow } from '../../components/downloads/DownloadRow';
import { DownloadSheet } from '../../components/downloads/DownloadSheet';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { SectionTitle } from '../../components/ui/Section';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDownloadStore, useDownloadTotals } from '../../hooks/useDownloadStore';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation('files');
  const { downloadService } = useAppRuntime();
  const contentStyle = useContentStyle();
  const downloads = useDownloadStore((state) => state.downloads);
  const totals = useDownloadTotals();
  const detailSheet = useSheetSubject<string | undefined>();
  const { subject: removedIds = [], ...removalSheet } = useSheetSubject<string[]>();
  const removeAction = useAction(() =>
    Promise.all(removedIds.map((id) => downloadService.removeDownload(id))),
  );

  return (
    <>
      {downloads.length === 0 ? (
        <Screen>
          <EmptyState
            icon="download"
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
            action={{ label: t('downloads.chooseHost'), onPress: () => navigation.popToTop() }}
          />
        </Screen>
      ) : (
        <FlashList
          data={downloads}
          keyExtractor={({ id }) => id}
          contentContainerStyle={contentStyle}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<SectionTitle title={t('downloads.kept', totals)} />}
          ListFooterComponent={
            <Button
              variant="danger"
              label={t('downloads.removeAll')}
              onPress={() => removalSheet.onOpen(downloads.map(({ id }) => id))}
              style={styles.removeAll}
            />
          }
          renderItem={({ item: download, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === downloads.length - 1}>
              <DownloadRow
                download={download}
                onPress={() => detailSheet.onOpen(download.id)}
                onRemove={() => removalSheet.onOpen([download.id])}
              />
            </ListGroupItem>
          )}
        />
      )}
      <DownloadSheet {...detailSheet} />
      <ConfirmSheet
        {...removalSheet}
        title={t('downloads.removeTitle', { count: removedIds.length })}
        message={t('downloads.removeMessage')}
        confirmLabel={t('downloads.remove')}
        onConfirm={removeAction.runAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  removeAll: { marginTop: spacing.lg },
});
