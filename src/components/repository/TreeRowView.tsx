import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../i18n/getErrorText';
import type { DirectoryEntry } from '../../services/files/remoteFiles';
import type { TreeRow } from '../../services/repository/buildTreeRows';
import { spacing } from '../../theme/tokens';
import { hasErrorCode } from '../../utils/appError';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { DirectoryEntryRow } from './DirectoryEntryRow';

/** Deeper levels would leave no room for a name. */
const MAX_INDENT_DEPTH = 8;
const CHEVRON_SIZE = 16;

interface TreeRowViewProps {
  row: TreeRow;
  onPress: (entry: DirectoryEntry) => void;
}

export function TreeRowView({ row, onPress }: TreeRowViewProps) {
  const { t, i18n } = useTranslation('files');
  const indent = { marginLeft: Math.min(row.depth, MAX_INDENT_DEPTH) * spacing.lg };

  if (row.type === 'placeholder') {
    const errorColor = hasErrorCode(row.error, 'noNetwork') ? 'warning' : 'danger';
    return (
      <AppText
        variant="footnote"
        color={row.error ? errorColor : 'textTertiary'}
        style={[styles.placeholder, indent]}
      >
        {row.error ? getErrorText(i18n, row.error).title : t('emptyDirectory')}
      </AppText>
    );
  }
  const { entry, isExpanded, isLoading } = row;
  const isDirectory = entry.kind === 'directory';
  const chevron = isExpanded ? 'chevron-down' : 'chevron-right';

  return (
    <DirectoryEntryRow
      entry={entry}
      aria-expanded={isDirectory ? isExpanded : undefined}
      onPress={() => onPress(entry)}
      leading={
        <View style={[styles.chevron, indent]}>
          {isLoading ? (
            <Spinner />
          ) : (
            isDirectory && <Icon name={chevron} size={CHEVRON_SIZE} color="textTertiary" />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  chevron: { width: CHEVRON_SIZE, alignItems: 'center' },
  placeholder: { paddingLeft: CHEVRON_SIZE + spacing.xxl, paddingVertical: spacing.md },
});
