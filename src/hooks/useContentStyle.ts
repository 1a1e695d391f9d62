import type { ViewStyle } from 'react-native';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

/** Returns the padding that centres a screen's content and keeps it inside the safe area. */
export function useContentStyle() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: Math.max(
      spacing.screen + Math.max(insets.left, insets.right),
      (width - MAX_CONTENT_WIDTH) / 2,
    ),
    paddingTop: spacing.sm,
    paddingBottom: insets.bottom + spacing.lg,
  } satisfies ViewStyle;
}
