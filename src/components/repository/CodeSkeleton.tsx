import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { CodeBox } from '../ui/CodeBox';
import { SkeletonBlock } from '../ui/Skeleton';

const LINE_WIDTH_PERCENTAGES = [72, 48, 84, 30, 60, 78, 54, 90, 66, 40, 22, 12];

export function CodeSkeleton() {
  const { t } = useTranslation();
  return (
    <CodeBox accessible role="progressbar" aria-label={t('loading')} style={styles.panel}>
      {LINE_WIDTH_PERCENTAGES.map((percentage) => (
        <SkeletonBlock key={percentage} width={`${percentage}%`} height={10} />
      ))}
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, padding: spacing.card, borderRadius: radius.card },
});
