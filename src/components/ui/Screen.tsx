import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useColors } from '../../hooks/useColors';
import { useContentStyle } from '../../hooks/useContentStyle';
import { spacing } from '../../theme/tokens';

/** Keeps a field's error message above the keyboard too. */
const KEYBOARD_OFFSET = 56;

interface ScreenFooterProps {
  children: ReactNode;
}

interface ScreenProps extends ScreenFooterProps {
  /** The main actions, pinned under the content. */
  footer?: ReactNode;
}

/** A scrolling page of cards and forms. A long list uses FlashList with useContentStyle instead. */
export function Screen({ children, footer }: ScreenProps) {
  const contentStyle = useContentStyle();

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          contentStyle,
          Boolean(footer) && styles.aboveFooter,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

export function ScreenFooter({ children }: ScreenFooterProps) {
  // Fades the content that scrolls under the footer's top edge.
  const boxShadow = `0 -4px 8px 4px ${useColors().background}`;
  return <View style={[styles.footer, useContentStyle(), { boxShadow }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  aboveFooter: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm },
});
