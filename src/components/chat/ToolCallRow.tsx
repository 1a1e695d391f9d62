import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { CodeLine } from '../../services/diff/diff.types';
import { getLanguage } from '../../services/diff/highlightSyntax';
import type { ColorName } from '../../theme/tokens';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { ToolCall } from '../../types/chat.types';
import { CodeLineRow } from '../diff/CodeLineRow';
import { DiffStats } from '../diff/DiffStats';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import { Touchable } from '../ui/Touchable';

const TOOL_ICONS: Record<ToolCall['kind'], IconName> = {
  read: 'file-text',
  edit: 'edit-2',
  command: 'terminal',
  search: 'search',
  question: 'help-circle',
  other: 'tool',
};

const DIFF_LINE_KINDS: Record<string, CodeLine['kind']> = {
  '+': 'added',
  '-': 'removed',
  ' ': 'context',
};

interface ToolCallProps {
  toolCall: ToolCall;
}

interface ToolCallRowProps extends ToolCallProps {
  isExpanded: boolean;
  onToggle: () => void;
}

export function ToolCallRow({ toolCall, isExpanded, onToggle }: ToolCallRowProps) {
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <Icon name={TOOL_ICONS[toolCall.kind]} size={15} color="textTertiary" />
        <AppText
          isMono
          variant="footnote"
          numberOfLines={isExpanded ? undefined : 1}
          style={styles.title}
        >
          <RevealedText text={toolCall.title} />
        </AppText>
        <ToolSummary toolCall={toolCall} />
      </Touchable>
      {isExpanded && toolCall.output !== '' && <ToolOutput toolCall={toolCall} />}
    </>
  );
}

function ToolSummary({ toolCall: { status, lineChanges, lineCount, testResult } }: ToolCallProps) {
  const { t } = useTranslation('chat');
  const renderLabel = (label: string, color: ColorName) => (
    <AppText isMono variant="caption" color={color}>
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

function toCodeLine(diffLine: string): CodeLine {
  const kind = DIFF_LINE_KINDS[diffLine.charAt(0)];
  return kind ? { kind, text: diffLine.slice(1) } : { kind: 'note', text: diffLine };
}

function ToolOutput({ toolCall: { kind, title, output } }: ToolCallProps) {
  const { inputBackground: backgroundColor } = useColors();

  return (
    <View style={[styles.output, { backgroundColor }]}>
      {kind === 'edit' ? (
        output
          .trimEnd()
          .split('\n')
          .map((diffLine, index) => (
            <CodeLineRow key={index} line={toCodeLine(diffLine)} language={getLanguage(title)} />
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
  title: { flex: 1 },
  output: { paddingVertical: spacing.md },
  text: { paddingHorizontal: spacing.card },
});
