import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/tokens';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { ToolCall } from '../../types/chat.types';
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

const DIFF_LINE_COLORS: Record<string, ColorName> = { '+': 'success', '-': 'danger' };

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

function ToolOutput({ toolCall: { kind, output } }: ToolCallProps) {
  const { inputBackground: backgroundColor } = useColors();
  const parts = kind === 'edit' ? output.split(/^/m) : [output];

  return (
    <View style={[styles.output, { backgroundColor }]}>
      <AppText selectable variant="caption">
        {parts.map((part, index) => (
          <AppText
            key={index}
            isMono
            variant="caption"
            color={
              (kind === 'edit' ? DIFF_LINE_COLORS[part.charAt(0)] : undefined) ?? 'textSecondary'
            }
          >
            {part}
          </AppText>
        ))}
      </AppText>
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
  output: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
