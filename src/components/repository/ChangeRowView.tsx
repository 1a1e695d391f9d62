import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DiffFile } from '../../services/diff/diff.types';
import type { ChangeRow } from '../../services/repository/buildChangeRows';
import { spacing } from '../../theme/tokens';
import { DiffFileHeader } from '../diff/DiffFileHeader';
import { DiffRowView } from '../diff/DiffRowView';
import { IconButton } from '../ui/IconButton';
import { ListGroupItem } from '../ui/ListGroup';
import { SectionTitle } from '../ui/Section';
import { Touchable } from '../ui/Touchable';

interface ChangeRowViewProps {
  row: ChangeRow;
  onToggle: () => void;
  onOpenFile: (file: DiffFile) => void;
  canQuote: boolean;
  onQuote: (files: DiffFile[]) => void;
}

/** Whether only the viewer can show `file`. A path that ends in a slash is a nested repository. */
function needsViewer({ hunks, change, path }: DiffFile): boolean {
  return hunks.length === 0 && change !== 'deleted' && !path.endsWith('/');
}

export function ChangeRowView({
  row,
  onToggle,
  onOpenFile,
  canQuote,
  onQuote,
}: ChangeRowViewProps) {
  const { t } = useTranslation('files');

  if (row.type === 'group') {
    return <SectionTitle title={t(`changes.group.${row.key}`)} />;
  }
  if (row.type === 'header') {
    const { file, isExpanded, isFirst, isLast } = row;
    const header = <DiffFileHeader file={file} isCollapsed={!isExpanded} onPress={onToggle} />;
    return (
      <View style={isLast && styles.cardEnd}>
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          {needsViewer(file) ? (
            <Touchable onPress={() => onOpenFile(file)}>{header}</Touchable>
          ) : (
            header
          )}
        </ListGroupItem>
      </View>
    );
  }
  return (
    <DiffRowView
      row={row}
      onToggleFile={onToggle}
      renderHunkAccessory={(hunk, file) => (
        <IconButton
          icon="message-square"
          size={16}
          color="primary"
          label={t('changes.quoteHunk')}
          isDisabled={!canQuote}
          onPress={() => onQuote([{ ...file, hunks: [hunk] }])}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  cardEnd: { paddingBottom: spacing.md },
});
