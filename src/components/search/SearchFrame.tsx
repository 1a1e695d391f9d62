import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, MOTION_DURATION_MS, radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const FADE_IN = FadeIn.duration(MOTION_DURATION_MS);
const KEY_HINTS = [
  { legend: '↑↓', action: 'move' },
  { legend: '↵', action: 'open' },
  { legend: 'esc', action: 'close' },
] as const;

interface SearchFrameProps {
  isPalette: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Fills the screen, or floats over it as a palette. Either way it ends above the keyboard. */
export function SearchFrame({ isPalette, onClose, children }: SearchFrameProps) {
  const { t } = useTranslation(['search', 'common']);
  const { background: backgroundColor, border: borderColor, scrim } = useColors();
  const { top } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const boxShadow = `0 24px 64px ${applyOpacity(scrim, 0.5)}`;
  const panelStyle = isPalette
    ? [styles.palette, { marginTop: top + 64, borderColor, boxShadow }]
    : { paddingTop: top + spacing.sm };

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={t('title')}
      onAccessibilityEscape={onClose}
      entering={FADE_IN}
      style={[StyleSheet.absoluteFill, { paddingBottom: keyboardHeight }]}
    >
      {isPalette ? (
        <Pressable
          role="button"
          aria-label={t('common:close')}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(scrim, 0.55) }]}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      )}
      <View style={[styles.panel, { backgroundColor }, panelStyle]}>
        {children}
        {isPalette && (
          <View aria-hidden style={[styles.hints, { borderColor }]}>
            {KEY_HINTS.map(({ legend, action }) => (
              <AppText key={action} variant="caption" color="textTertiary">
                {legend} {t(`hints.${action}`)}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  palette: {
    alignSelf: 'center',
    width: 520,
    maxHeight: 540,
    marginBottom: spacing.lg,
    paddingTop: spacing.card,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
