import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/tokens';
import { ListGroup } from './ListGroup';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

interface SkeletonRowsProps {
  rowCount?: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps) {
  return (
    <View style={[styles.block, { width, height, backgroundColor: useColors().surfaceRaised }]} />
  );
}

/** The shape of a ListGroup whose rows are still loading. */
export function SkeletonRows({ rowCount = 4 }: SkeletonRowsProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {range(rowCount).map((index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={32} height={32} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 === 0 ? '35%' : '48%'} height={13} />
              <SkeletonBlock width={index % 2 === 0 ? '70%' : '58%'} height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.input },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.card },
  lines: { flex: 1, gap: spacing.sm },
});
