import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import type { TextSpan } from '../../services/chat/parseMarkdown';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { MarkdownSpans } from './MarkdownSpans';

const MIN_COLUMN_WIDTH = 112;
const LARGE_TEXT_MIN_COLUMN_WIDTH = 160;

interface MarkdownTableProps {
  rows: TextSpan[][][];
}

export function MarkdownTable({ rows }: MarkdownTableProps) {
  const width = useIsLargeText() ? LARGE_TEXT_MIN_COLUMN_WIDTH : MIN_COLUMN_WIDTH;

  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      <ListGroup>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((spans, columnIndex) => (
              <AppText
                key={columnIndex}
                selectable
                variant="footnote"
                style={[styles.cell, { width }]}
              >
                <MarkdownSpans spans={spans} />
              </AppText>
            ))}
          </View>
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, flexDirection: 'column', paddingTop: 1 },
  row: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
