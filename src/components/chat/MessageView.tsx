import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';
import type { ChatMessage } from '../../types/chat.types';
import { AppText } from '../ui/AppText';
import { Markdown } from './Markdown';

export const MessageView = memo(function MessageView({ type, text }: ChatMessage) {
  const { primaryFill: backgroundColor } = useColors();

  switch (type) {
    case 'user':
      return (
        <View style={[styles.bubble, { backgroundColor }]}>
          <AppText selectable color="onPrimaryFill">
            {text}
          </AppText>
        </View>
      );
    case 'assistant':
      return <Markdown text={text} />;
    case 'rendered':
      return <AppText selectable>{text}</AppText>;
    case 'notice':
      return (
        <AppText variant="caption" color="textTertiary" align="center">
          {text}
        </AppText>
      );
  }
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.card,
    paddingVertical: 9,
    borderRadius: 20,
    borderBottomRightRadius: radius.badge,
  },
});
