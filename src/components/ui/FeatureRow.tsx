import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FeatureRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** One benefit on an introductory screen. */
export function FeatureRow({ icon, tone, title, message }: FeatureRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flexShrink: 1 },
});
