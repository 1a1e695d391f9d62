import { StyleSheet, View } from 'react-native';
import { getQuestionCount } from '../../protocols/envelope/payloads';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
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
  const { status, event } = item;
  // Questions are answered in their form.
  const hasActions = status === 'pending' && event.isAnswerable && getQuestionCount(event) === 0;
  const linkProps = {
    item,
    variant: hasActions ? 'plain' : 'secondary',
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    style: styles.link,
  } as const;

  return (
    <ScreenFooter>
      {hasActions && <RequestActions item={item} onReply={onReply} />}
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
