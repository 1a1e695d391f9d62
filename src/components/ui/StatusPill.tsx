import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { getTintedFill, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { ToneIndicator } from './ToneIndicator';

interface StatusPillProps {
  tone: Tone;
  label: string;
  /** Replaces the dot. */
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: getTintedFill(useColors()[tone]) }]}>
      {icon ? <Icon name={icon} size={13} color={tone} /> : <ToneIndicator tone={tone} />}
      <AppText
        variant="caption"
        weight="semibold"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
