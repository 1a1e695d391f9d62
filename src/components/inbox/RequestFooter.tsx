import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { OpenedItem } from '../../types/inbox.types';
import { OpenChatButton } from '../chat/OpenChatButton';
import { ScreenFooter } from '../ui/Screen';
import { OpenTerminalButton } from './OpenTerminalButton';
import { RequestActions } from './RequestActions';

interface RequestFooterProps {
  item: OpenedItem;
  onReply: (itemId: string) => void;
}

export function RequestFooter({ item, onReply }: RequestFooterProps) {
  const canAnswer = item.status === 'pending' && item.event.isAnswerable;
  const linkProps = {
    item,
    variant: canAnswer ? 'plain' : 'secondary',
    style: styles.link,
  } as const;

  return (
    <ScreenFooter>
      {canAnswer && <RequestActions item={item} onReply={onReply} />}
      <View style={styles.links}>
        <OpenTerminalButton {...linkProps} />
        <OpenChatButton {...linkProps} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { flexGrow: 1 },
});
