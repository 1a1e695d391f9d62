import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFileTree } from '../../hooks/useFileTree';
import type { DirectoryEntry } from '../../services/files/remoteFiles';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { RefreshableList } from '../ui/RefreshableList';
import { QueryPlaceholder } from './QueryPlaceholder';
import { TreeRowView } from './TreeRowView';

interface FileTreeProps {
  hostId: string;
  directory: string;
  expandedPaths: string[];
  onExpandedPathsChange: (paths: string[]) => void;
  refresh: Action<[]>;
}

export function FileTree({
  hostId,
  directory,
  expandedPaths,
  onExpandedPathsChange,
  refresh,
}: FileTreeProps) {
  const { t } = useTranslation('files');
  const navigation = useAppNavigation();
  const { rootListing, rows } = useFileTree(hostId, directory, expandedPaths);

  function openEntry({ kind, path }: DirectoryEntry): void {
    if (kind === 'directory') {
      onExpandedPathsChange(xor(expandedPaths, [path]));
    } else {
      navigation.navigate('FileViewer', { hostId, path });
    }
  }

  if (!rootListing.entries) {
    return <QueryPlaceholder error={rootListing.error} retry={refresh} />;
  }
  return (
    <RefreshableList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      refresh={refresh}
      ListEmptyComponent={<EmptyState icon="folder" title={t('emptyDirectory')} />}
      renderItem={({ item: row, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <TreeRowView row={row} onPress={openEntry} />
        </ListGroupItem>
      )}
    />
  );
}
