import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(fraction, 0, 1) * 100)}
    >
      <Bar
        progress={fraction}
        animated={!isMotionReduced}
        width={null}
        height={6}
        borderWidth={0}
        color={colors[tone]}
        unfilledColor={colors.surfaceRaised}
      />
    </View>
  );
}
