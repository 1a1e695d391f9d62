import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { ListGroupItem } from '../ui/ListGroup';
import { Spinner } from '../ui/Spinner';
import type { ChatRow } from './buildChatRows';
import { DialogCard } from './DialogCard';
import { ItemCard } from './ItemCard';
import { MessageView } from './MessageView';
import { ToolCallRow } from './ToolCallRow';

interface ChatRowViewProps {
  row: ChatRow;
  isExpanded: boolean;
  onToggle: () => void;
  onAnswered: () => void;
}

/** Cards have a key, so that a selection never carries over when the list reuses their cell. */
export function ChatRowView({ row, isExpanded, onToggle, onAnswered }: ChatRowViewProps) {
  const { t } = useTranslation('chat');

  switch (row.type) {
    case 'message':
      return <MessageView type={row.message.type} text={row.message.text} />;
    case 'tool':
      return (
        <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
          <ToolCallRow toolCall={row.toolCall} isExpanded={isExpanded} onToggle={onToggle} />
        </ListGroupItem>
      );
    case 'item':
      return <ItemCard key={row.key} item={row.item} />;
    case 'dialog':
      return (
        <DialogCard key={row.key} pane={row.pane} dialog={row.dialog} onAnswered={onAnswered} />
      );
    case 'plainText':
      return (
        <>
          <CodeBox>
            <AppText isMono selectable variant="caption">
              {row.text}
            </AppText>
          </CodeBox>
          <MessageView type="notice" text={t('plainText')} />
        </>
      );
    case 'working':
      return (
        <View style={styles.working}>
          <Spinner />
          <AppText variant="footnote" color="textSecondary" style={styles.workingText}>
            {t('agentIsWorking', { agent: row.agentName })}
          </AppText>
        </View>
      );
    case 'earlierMessages':
      return <MessageView type="notice" text={t('earlierMessages')} />;
  }
}

const styles = StyleSheet.create({
  working: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  workingText: { flex: 1 },
});
