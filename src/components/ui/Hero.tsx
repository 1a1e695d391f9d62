import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface HeroProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The centred icon, title and sentence that open a sheet, an empty state or an error. */
export function Hero({ icon, tone = 'primary', title, message }: HeroProps) {
  return (
    <View style={styles.hero}>
      {icon && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={56} isRound />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.xs },
  icon: { alignSelf: 'center', marginBottom: spacing.xs },
});
