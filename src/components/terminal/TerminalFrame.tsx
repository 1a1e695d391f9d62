import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { useIsShortWindow, useIsSidebarVisible } from '../../hooks/useWindowLayout';
import type { OpenSession } from '../../types/session.types';
import { SessionTabs } from './SessionTabs';
import { TerminalHeader } from './TerminalHeader';

interface TerminalFrameProps {
  session: OpenSession;
  onOpenMenu: () => void;
  toolbar: ReactNode;
  children: ReactNode;
}

/** Lays out the header, the terminal and its toolbar between the safe area and the keyboard. */
export function TerminalFrame({ session, onOpenMenu, toolbar, children }: TerminalFrameProps) {
  const { border: borderColor } = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const isSidebarVisible = useIsSidebarVisible();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottom, -keyboardOffset.value),
  }));
  const tabs = <SessionTabs activeSession={session} />;

  return (
    <Animated.View
      style={[
        styles.fill,
        { paddingTop: top, paddingRight: right, paddingLeft: left },
        keyboardStyle,
      ]}
    >
      {!(isShort && isKeyboardVisible) && (
        <View style={[styles.header, { borderColor }]}>
          <TerminalHeader session={session} onOpenMenu={onOpenMenu}>
            {isShort && tabs}
          </TerminalHeader>
          {!isShort && !isSidebarVisible && tabs}
        </View>
      )}
      {children}
      <View style={styles.toolbar}>{toolbar}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingBottom: 2, borderBottomWidth: 1 },
  toolbar: { height: 52, justifyContent: 'center' },
});
