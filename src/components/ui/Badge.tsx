import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { getTintedFill, MAX_COMPACT_FONT_SCALE, radius } from '../../theme/tokens';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone: Tone;
}

/** A short tag, such as a protocol's name or PRO. */
export function Badge({ label, tone }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getTintedFill(useColors()[tone]) }]}>
      <AppText
        isMono
        variant="caption"
        color={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: radius.badge },
  label: { fontSize: 11, letterSpacing: 0.4 },
});
