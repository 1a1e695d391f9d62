import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useOfflineError } from '../../hooks/useOfflineError';
import { createDirectoryQuery } from '../../hooks/useRemoteFiles';
import { getErrorText } from '../../i18n/getErrorText';
import { getParentPath } from '../../services/files/remotePath';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { DirectoryEntryRow } from '../repository/DirectoryEntryRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Spinner } from '../ui/Spinner';

/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 6.5;

interface RemoteBrowserProps {
  hostId: string;
  directory: string;
  nameFilter: string;
  onOpenDirectory: (path: string) => void;
  onChooseFile: (path: string) => void;
}

export function RemoteBrowser({
  hostId,
  directory,
  nameFilter,
  onOpenDirectory,
  onChooseFile,
}: RemoteBrowserProps) {
  const { t, i18n } = useTranslation(['files', 'common']);
  const { connectionService } = useAppRuntime();
  const {
    data: entries = [],
    error: listingError,
    isPending,
    refetch,
  } = useQuery(createDirectoryQuery(connectionService, hostId, directory));
  const error = useOfflineError() ?? listingError;
  const retry = useAction(() => refetch());
  const parentPath = getParentPath(directory);
  const emptyText = t(nameFilter === '' ? 'emptyDirectory' : 'download.noMatches');

  return (
    <Card isPadded={false} style={styles.card}>
      <FlashList
        key={directory}
        data={entries.filter(({ name }) => name.toLowerCase().includes(nameFilter.toLowerCase()))}
        keyExtractor={({ path }) => path}
        // React Native's own ScrollView loses its gestures to the sheet on Android.
        renderScrollComponent={ScrollView}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          nameFilter === '' && directory !== parentPath ? (
            <DirectoryEntryRow
              entry={{ kind: 'directory', name: '..', path: parentPath }}
              icon="corner-left-up"
              aria-label={t('download.parentDirectory')}
              onPress={() => onOpenDirectory(parentPath)}
            />
          ) : undefined
        }
        ListEmptyComponent={
          <View style={styles.placeholder}>
            {isPending && !error ? (
              <Spinner />
            ) : (
              <AppText color="textSecondary" align="center">
                {error ? getErrorText(i18n, error).title : emptyText}
              </AppText>
            )}
            {error && (
              <Button
                variant="plain"
                isCompact
                label={t('common:retry')}
                onPress={retry.runAction}
              />
            )}
          </View>
        }
        renderItem={({ item: entry }) => (
          <DirectoryEntryRow
            entry={entry}
            onPress={() =>
              entry.kind === 'directory' ? onOpenDirectory(entry.path) : onChooseFile(entry.path)
            }
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: MIN_TOUCH_SIZE * VISIBLE_ROW_COUNT, overflow: 'hidden' },
  placeholder: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl * 2 },
});
