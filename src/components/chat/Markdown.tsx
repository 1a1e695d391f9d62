import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { MarkdownBlock } from '../../services/chat/parseMarkdown';
import { parseMarkdown } from '../../services/chat/parseMarkdown';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CodeBlock } from './CodeBlock';
import { MarkdownSpans } from './MarkdownSpans';
import { MarkdownTable } from './MarkdownTable';

interface MarkdownProps {
  text: string;
}

interface BlockListProps {
  blocks: MarkdownBlock[];
}

interface BlockViewProps {
  block: MarkdownBlock;
}

export function Markdown({ text }: MarkdownProps) {
  const blocks = useMemo(() => parseMarkdown(text), [text]);
  return <BlockList blocks={blocks} />;
}

function BlockList({ blocks }: BlockListProps) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
    </View>
  );
}

function BlockView({ block }: BlockViewProps) {
  const { border: borderColor } = useColors();

  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return (
        <AppText
          selectable
          {...(block.type === 'heading' && { role: 'heading', variant: 'headline' })}
        >
          <MarkdownSpans spans={block.spans} />
        </AppText>
      );
    case 'code':
      return <CodeBlock text={block.text} language={block.language} />;
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <AppText color="textTertiary" style={styles.marker}>
                {marker}
              </AppText>
              <View style={styles.itemContent}>
                <BlockList blocks={blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={[styles.quote, { borderColor }]}>
          <BlockList blocks={block.blocks} />
        </View>
      );
    case 'table':
      return <MarkdownTable rows={block.rows} />;
    case 'rule':
      return <View style={[styles.rule, { borderColor }]} />;
  }
}

const styles = StyleSheet.create({
  blocks: { gap: 10 },
  list: { gap: spacing.xs },
  item: { flexDirection: 'row', gap: spacing.xs },
  marker: { minWidth: spacing.lg },
  itemContent: { flex: 1 },
  quote: { paddingLeft: spacing.md, borderLeftWidth: 3 },
  rule: { borderTopWidth: 1 },
});
