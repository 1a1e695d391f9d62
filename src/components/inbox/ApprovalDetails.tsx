import type { FlashListProps } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { attempt, maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useDiffRows } from '../../hooks/useDiffRows';
import type { AgentEvent } from '../../protocols/envelope/payloads';
import { toCodeLines, toDiffLines } from '../../services/diff/codeLines';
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

/** With more rows than this, the answer's progress goes above them, where it is seen at once. */
const MAX_ROWS_ABOVE_TIMELINE = 12;

interface ApprovalDetailsProps {
  item: OpenedItem;
}

interface DiffDetailsProps extends ApprovalDetailsProps {
  files: DiffFile[];
}

interface DetailsListProps<Row>
  extends
    ApprovalDetailsProps,
    Pick<FlashListProps<Row>, 'renderItem' | 'keyExtractor' | 'getItemType'> {
  rows: Row[];
  panelHeader?: ReactNode;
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

function DetailsList<Row>({ item, rows, panelHeader, ...listProps }: DetailsListProps<Row>) {
  const contentStyle = useContentStyle();
  const timeline = <AnswerTimeline item={item} />;
  const isLong = rows.length > MAX_ROWS_ABOVE_TIMELINE;

  return (
    <FlashList
      data={rows}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <RequestHeader item={item} />
          {isLong && timeline}
          <View>{panelHeader}</View>
        </View>
      }
      ListFooterComponent={isLong ? null : timeline}
      {...listProps}
    />
  );
}

function DiffDetails({ item, files }: DiffDetailsProps) {
  const { rows, toggleFile } = useDiffRows(files);

  return (
    <DetailsList
      item={item}
      rows={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: row }) => <DiffRowView row={row} onToggleFile={toggleFile} />}
    />
  );
}

function TextDetails({ item }: ApprovalDetailsProps) {
  const { content, directory } = item.event;
  const lines = useMemo(
    () => (content.type === 'edit' ? toDiffLines(content.text) : toCodeLines(content.text)),
    [content],
  );
  const maxLineNumber = maxBy(lines, ({ lineNumber = 0 }) => lineNumber)?.lineNumber;
  const language = content.type === 'command' ? 'bash' : undefined;

  return (
    <DetailsList
      item={item}
      rows={lines}
      panelHeader={
        <ListGroupItem isFirst isLast={false}>
          <View style={styles.directoryRow}>
            <Icon name="folder" size={16} color="textTertiary" />
            <AppText isMono variant="footnote" color="textSecondary" style={styles.directory}>
              <RevealedText text={directory} />
            </AppText>
          </View>
        </ListGroupItem>
      }
      renderItem={({ item: line, index }) => (
        <CodePanelRow isLast={index === lines.length - 1}>
          <View style={index === 0 && styles.firstLine}>
            <CodeLineRow line={line} maxLineNumber={maxLineNumber} language={language} />
          </View>
        </CodePanelRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  directoryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  directory: { flex: 1, minWidth: 0 },
  firstLine: { paddingTop: spacing.sm },
});
