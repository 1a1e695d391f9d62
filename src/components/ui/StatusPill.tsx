import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { getTintedFill, MAX_COMPACT_FONT_SCALE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface ToneIndicatorProps {
  tone: Tone;
}

interface StatusPillProps extends ToneIndicatorProps {
  label: string;
  /** Replaces the dot. */
  icon?: IconName;
}

export function ToneIndicator({ tone }: ToneIndicatorProps) {
  return <View style={[styles.dot, { backgroundColor: useColors()[tone] }]} />;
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
  dot: { width: 7, height: 7, borderRadius: radius.pill },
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
