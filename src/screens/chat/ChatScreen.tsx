import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChatContent } from '../../components/chat/ChatContent';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { Composer } from '../../components/chat/Composer';
import { useChat } from '../../hooks/useChat';
import { useAppendToDraft } from '../../hooks/useChatDraft';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useVisibleSession } from '../../hooks/useVisibleSession';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import type { ScreenProps } from '../../types/navigation.types';
import type { SessionTarget } from '../../types/session.types';

interface ChatViewProps {
  target: SessionTarget;
  itemId: string | undefined;
}

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>) {
  const { target, itemId, quotedText } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const appendToDraft = useAppendToDraft(target);

  useEffect(() => {
    if (quotedText) {
      appendToDraft(quotedText, '\n');
      navigation.setParams({ quotedText: undefined });
    }
  }, [quotedText, appendToDraft, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottom }]}>
        <ChatView
          key={[target.hostId, target.multiplexerName, itemId].join()}
          target={target}
          itemId={itemId}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

function ChatView({ target, itemId }: ChatViewProps) {
  const chat = useChat(target, itemId);
  const openSession = useOpenSession();
  const isShort = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const session = chat.pane ?? target;
  useVisibleSession(session);

  return (
    <>
      {!(isShort && isKeyboardVisible) && (
        <ChatHeader chat={chat} session={session} onOpenTerminal={() => openSession(session)} />
      )}
      <ChatContent chat={chat} onOpenTerminal={() => openSession(session)} />
      <Composer chat={chat} target={target} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
