import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DiffFile } from '../../services/diff/diff.types';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

const COUNT_PROPS = {
  isMono: true,
  variant: 'footnote',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

type DiffStatsProps = Pick<DiffFile, 'addedCount' | 'removedCount'>;

export function DiffStats({ addedCount, removedCount }: DiffStatsProps) {
  const { t } = useTranslation('diff');

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats', { addedCount, removedCount })}
      style={styles.stats}
    >
      {addedCount > 0 && (
        <AppText {...COUNT_PROPS} color="success">
          +{addedCount}
        </AppText>
      )}
      {removedCount > 0 && (
        <AppText {...COUNT_PROPS} color="danger">
          -{removedCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.sm },
});
