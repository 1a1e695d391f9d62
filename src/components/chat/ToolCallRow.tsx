import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { toDiffLines } from '../../services/diff/codeLines';
import { getLanguage } from '../../services/diff/highlightSyntax';
import type { ColorName } from '../../theme/tokens';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { ToolCall } from '../../types/chat.types';
import { CodeLineRow } from '../diff/CodeLineRow';
import { DiffStats } from '../diff/DiffStats';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import { Touchable } from '../ui/Touchable';

const MAX_UNCOLLAPSED_TITLE_LENGTH = 80;

const TOOL_ICONS: Record<ToolCall['kind'], IconName> = {
  read: 'file-text',
  edit: 'edit-2',
  command: 'terminal',
  search: 'search',
  question: 'help-circle',
  other: 'tool',
};

interface ToolCallProps {
  toolCall: ToolCall;
}

interface ToolCallRowProps extends ToolCallProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function ToolCallRow({ toolCall, isExpanded, onToggle }: ToolCallRowProps) {
  const hasOutput = toolCall.output !== '';
  const isExpandable = hasOutput || toolCall.title.length > MAX_UNCOLLAPSED_TITLE_LENGTH;
  const heading = (
    <View style={styles.row}>
      <Icon name={TOOL_ICONS[toolCall.kind]} size={15} color="textTertiary" />
      <AppText
        isMono
        variant="footnote"
        numberOfLines={isExpandable && !isExpanded ? 1 : undefined}
        style={styles.title}
      >
        <RevealedText text={toolCall.title} />
      </AppText>
      <ToolSummary toolCall={toolCall} />
    </View>
  );

  if (!isExpandable) {
    return heading;
  }
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        {heading}
      </Touchable>
      {isExpanded && hasOutput && <ToolOutput toolCall={toolCall} />}
    </>
  );
}

function ToolSummary({ toolCall: { status, lineChanges, lineCount, testResult } }: ToolCallProps) {
  const { t } = useTranslation('chat');
  const renderLabel = (label: string, color: ColorName) => (
    <AppText isMono variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {label}
    </AppText>
  );

  if (status === 'running') {
    return renderLabel(t('tool.running'), 'primary');
  }
  if (testResult?.endsWith('failed')) {
    return renderLabel(testResult, 'danger');
  }
  if (status === 'failed') {
    return renderLabel(t('tool.failed'), 'danger');
  }
  if (lineChanges) {
    return <DiffStats {...lineChanges} />;
  }
  if (testResult) {
    return renderLabel(testResult, 'success');
  }
  return (
    lineCount !== undefined &&
    renderLabel(t('tool.lineCount', { count: lineCount }), 'textTertiary')
  );
}

function ToolOutput({ toolCall: { kind, title, output } }: ToolCallProps) {
  const { inputBackground: backgroundColor } = useColors();

  return (
    <View style={[styles.output, { backgroundColor }]}>
      {kind === 'edit' ? (
        toDiffLines(output).map((line, index) => (
          <CodeLineRow key={index} line={line} language={getLanguage(title)} />
        ))
      ) : (
        <AppText selectable isMono variant="caption" color="textSecondary" style={styles.text}>
          {output}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  output: { paddingVertical: spacing.md },
  text: { paddingHorizontal: spacing.card },
});
