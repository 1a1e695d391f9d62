import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface ChoiceCaptionProps {
  title: string;
  subtitle: string;
}

/** The name under a ChoiceCard's preview, with room for the card's accessory. */
export function ChoiceCaption({ title, subtitle }: ChoiceCaptionProps) {
  return (
    <View style={styles.caption}>
      <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle">
        {title}
      </AppText>
      <AppText variant="caption" color="textTertiary" numberOfLines={1}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: MIN_TOUCH_SIZE - spacing.sm,
  },
});
