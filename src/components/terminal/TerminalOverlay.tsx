import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { applyOpacity, radius, spacing } from '../../theme/tokens';
import type { OpenSession } from '../../types/session.types';
import { Button } from '../ui/Button';
import { SessionBanner } from './SessionBanner';

const DIM_OPACITY = 0.5;
const MAX_BANNER_WIDTH = 480;

interface TerminalOverlayProps {
  session: OpenSession;
  backgroundColor: string;
  isScrolledBack: boolean;
  onScrollToBottom: () => void;
}

/** Everything that floats over the terminal. None of it changes the terminal's size. */
export function TerminalOverlay({
  session,
  backgroundColor,
  isScrolledBack,
  onScrollToBottom,
}: TerminalOverlayProps) {
  const { t } = useTranslation('terminal');
  const dimColor = applyOpacity(backgroundColor, session.state === 'live' ? 0 : DIM_OPACITY);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: dimColor }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="always"
        style={styles.banner}
      >
        <SessionBanner session={session} />
      </ScrollView>
      {isScrolledBack && (
        <Button
          isCompact
          icon="arrow-down"
          label={t('scrollToBottom')}
          onPress={onScrollToBottom}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', pointerEvents: 'box-none' },
  banner: { flexGrow: 0, width: '100%', maxWidth: MAX_BANNER_WIDTH },
  scrollButton: { position: 'absolute', right: spacing.md, bottom: 28, borderRadius: radius.pill },
});
