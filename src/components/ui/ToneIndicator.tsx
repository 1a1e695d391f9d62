import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { radius } from '../../theme/tokens';

interface ToneIndicatorProps {
  tone: Tone;
}

export function ToneIndicator({ tone }: ToneIndicatorProps) {
  return <View style={[styles.dot, { backgroundColor: useColors()[tone] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
