import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';
import type { HeroProps } from '../ui/Hero';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

const DOT_COUNT = 4;

type PairingHeroProps = Pick<HeroProps, 'title' | 'message'>;

/** A phone and a computer, joined by a locked line. */
export function PairingHero(heroProps: PairingHeroProps) {
  const backgroundColor = useColors().textTertiary;
  const dots = (
    <View style={styles.dots}>
      {range(DOT_COUNT).map((index) => (
        <View key={index} style={[styles.dot, { backgroundColor }]} />
      ))}
    </View>
  );

  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.picture}>
        <IconTile icon="smartphone" tone="primary" size={56} />
        {dots}
        <Icon name="lock" color="success" />
        {dots}
        <IconTile icon="monitor" tone="violet" size={56} />
      </View>
      <Hero {...heroProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  picture: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 2, height: 2, borderRadius: radius.pill },
});
