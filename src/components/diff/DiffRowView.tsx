import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DiffFile, DiffHunk, DiffRow } from '../../services/diff/diff.types';
import { getLanguage } from '../../services/diff/highlightSyntax';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListGroupItem } from '../ui/ListGroup';
import { CodeLineRow } from './CodeLineRow';
import { CodePanelRow } from './CodePanelRow';
import { DiffFileHeader } from './DiffFileHeader';

interface DiffRowViewProps {
  row: DiffRow;
  onToggleFile: (file: DiffFile) => void;
  /** Returns a control for the end of a hunk's header. */
  renderHunkAccessory?: (hunk: DiffHunk, file: DiffFile) => ReactNode;
}

/** One row of `buildDiffRows`. The rows of a file together draw one card. */
export function DiffRowView({ row, onToggleFile, renderHunkAccessory }: DiffRowViewProps) {
  const { file, isLast } = row;

  if (row.type === 'file') {
    return (
      <View style={isLast && styles.lastRow}>
        <ListGroupItem isFirst isLast={isLast}>
          <DiffFileHeader
            file={file}
            isCollapsed={row.isCollapsed}
            onPress={() => onToggleFile(file)}
          />
        </ListGroupItem>
      </View>
    );
  }
  return (
    <CodePanelRow isLast={isLast}>
      {row.type === 'hunk' ? (
        <View style={styles.hunkHeader}>
          <AppText isMono variant="caption" color="textTertiary" style={styles.hunkRange}>
            {row.hunk.header}
          </AppText>
          {renderHunkAccessory?.(row.hunk, file)}
        </View>
      ) : (
        <CodeLineRow
          line={row.line}
          maxLineNumber={row.maxLineNumber}
          language={getLanguage(file.path)}
        />
      )}
    </CodePanelRow>
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.md },
  hunkHeader: { flexDirection: 'row', alignItems: 'center' },
  hunkRange: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
