import { FlashList } from '@shopify/flash-list';
import { attempt, maxBy } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDiffRows } from '../../hooks/useDiffRows';
import type { AgentEvent } from '../../protocols/envelope/payloads';
import { toCodeLines } from '../../services/diff/codeLines';
import type { DiffFile } from '../../services/diff/diff.types';
import { parseDiff } from '../../services/diff/parseDiff';
import { spacing } from '../../theme/tokens';
import type { OpenedItem } from '../../types/inbox.types';
import { CodeLineRow } from '../diff/CodeLineRow';
import { CodePanelRow } from '../diff/CodePanelRow';
import { DiffRowView } from '../diff/DiffRowView';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroupItem } from '../ui/ListGroup';
import { RevealedText } from '../ui/RevealedText';
import { AnswerTimeline } from './AnswerTimeline';
import { RequestHeader } from './RequestHeader';

interface ApprovalDetailsProps {
  item: OpenedItem;
}

interface DiffDetailsProps extends ApprovalDetailsProps {
  files: DiffFile[];
}

/** Returns no files for a diff that does not parse, such as a truncated one. */
function parseEdit({ content }: AgentEvent): DiffFile[] {
  const [, files] = attempt(() => (content.type === 'edit' ? parseDiff(content.text) : []));
  return files ?? [];
}

/** The whole request: an edit as a diff, and anything else as numbered lines. */
export function ApprovalDetails({ item }: ApprovalDetailsProps) {
  const files = useMemo(() => parseEdit(item.event), [item.event]);
  return files.length > 0 ? <DiffDetails item={item} files={files} /> : <TextDetails item={item} />;
}

function DiffDetails({ item, files }: DiffDetailsProps) {
  const contentStyle = useContentStyle();
  const { rows, toggleFile } = useDiffRows(files);

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<RequestHeader item={item} />}
      ListHeaderComponentStyle={styles.diffHeader}
      ListFooterComponent={<AnswerTimeline item={item} />}
      renderItem={({ item: row }) => <DiffRowView row={row} onToggleFile={toggleFile} />}
    />
  );
}

function TextDetails({ item }: ApprovalDetailsProps) {
  const contentStyle = useContentStyle();
  const { content, directory } = item.event;
  const lines = useMemo(() => toCodeLines(content.text), [content.text]);
  const maxLineNumber = maxBy(lines, ({ lineNumber = 0 }) => lineNumber)?.lineNumber ?? 1;

  return (
    <FlashList
      data={lines}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.textHeader}>
          <RequestHeader item={item} />
          <ListGroupItem isFirst isLast={false}>
            <View style={styles.directoryRow}>
              <Icon name="folder" size={16} color="textTertiary" />
              <AppText isMono variant="footnote" color="textSecondary" style={styles.directory}>
                <RevealedText text={directory} />
              </AppText>
            </View>
          </ListGroupItem>
        </View>
      }
      ListFooterComponent={<AnswerTimeline item={item} />}
      renderItem={({ item: line, index }) => (
        <CodePanelRow isLast={index === lines.length - 1}>
          <View style={index === 0 && styles.firstLine}>
            <CodeLineRow
              line={line}
              maxLineNumber={maxLineNumber}
              language={content.type === 'command' ? 'bash' : undefined}
            />
          </View>
        </CodePanelRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  diffHeader: { paddingBottom: spacing.md },
  textHeader: { gap: spacing.md },
  directoryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  directory: { flex: 1 },
  firstLine: { paddingTop: spacing.sm },
});
