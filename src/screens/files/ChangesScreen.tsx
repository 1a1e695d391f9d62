import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangeList } from '../../components/repository/ChangeList';
import { FileTree } from '../../components/repository/FileTree';
import { NoChanges } from '../../components/repository/NoChanges';
import { PathTitle } from '../../components/repository/PathTitle';
import { QueryPlaceholder } from '../../components/repository/QueryPlaceholder';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRepositoryChanges } from '../../hooks/useRepositoryChanges';
import { listChangedFiles } from '../../services/repository/readChanges';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';

export function ChangesScreen({ navigation, route }: ScreenProps<'Changes'>) {
  const { target } = route.params;
  const { t } = useTranslation('files');
  const { paddingHorizontal } = useContentStyle();
  const [tab, setTab] = useState<'changes' | 'files'>('changes');
  // Only one tab is mounted, so the screen keeps what is expanded in each.
  const [expandedFileKeys, setExpandedFileKeys] = useState<string[]>();
  const [expandedPaths, setExpandedPaths] = useState<string[]>([]);
  const { directory: path = '…', location, changes, error, refresh } = useRepositoryChanges(target);
  const fileCount = changes ? listChangedFiles(changes).length : 0;
  const hasTotal = fileCount > 0 && !changes?.isPartial;
  const title = t(tab === 'changes' ? 'changes.title' : 'changes.filesTab');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => <PathTitle title={title} path={path} />,
      headerRight: () => (
        <IconButton
          icon="refresh-cw"
          size={20}
          label={t('changes.refresh')}
          isDisabled={refresh.isPending}
          onPress={refresh.runAction}
        />
      ),
    });
  }, [navigation, t, title, path, refresh.isPending, refresh.runAction]);

  function renderTab() {
    if (tab === 'files' && location) {
      return (
        <FileTree
          hostId={target.hostId}
          directory={location.directory}
          expandedPaths={expandedPaths}
          onExpandedPathsChange={setExpandedPaths}
          refresh={refresh}
        />
      );
    }
    if (changes === undefined || (changes?.isPartial && fileCount === 0)) {
      return <QueryPlaceholder error={error} retry={refresh} />;
    }
    if (changes === null || fileCount === 0) {
      return <NoChanges branch={changes?.branch} onBrowseFiles={() => setTab('files')} />;
    }
    return (
      <ChangeList
        target={target}
        changes={changes}
        expandedKeys={expandedFileKeys}
        onExpandedKeysChange={setExpandedFileKeys}
        refresh={refresh}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingHorizontal }]}>
        <SegmentedControl
          label={t('changes.tabsLabel')}
          value={tab}
          onChange={setTab}
          options={[
            {
              value: 'changes',
              label: hasTotal
                ? t('changes.tabWithTotal', { total: fileCount })
                : t('changes.title'),
            },
            { value: 'files', label: t('changes.filesTab') },
          ]}
        />
        {error && changes !== undefined && <ErrorNotice error={error} />}
      </View>
      {renderTab()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
});
