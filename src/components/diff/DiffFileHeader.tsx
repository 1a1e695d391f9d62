import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DiffFile } from '../../services/diff/diff.types';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RevealedText } from '../ui/RevealedText';
import { Touchable } from '../ui/Touchable';
import { DiffStats } from './DiffStats';

interface DiffFileHeaderProps {
  file: DiffFile;
  isCollapsed: boolean;
  onPress: () => void;
}

function describeFile(t: TFunction<'diff'>, { change, oldPath, isBinary }: DiffFile): string {
  return [change !== 'modified' && t(`change.${change}`, { oldPath }), isBinary && t('binaryFile')]
    .filter(Boolean)
    .join(' · ');
}

export function DiffFileHeader({ file, isCollapsed, onPress }: DiffFileHeaderProps) {
  const { t } = useTranslation('diff');
  const description = describeFile(t, file);
  const hasHunks = file.hunks.length > 0;
  const chevron = isCollapsed ? 'chevron-right' : 'chevron-down';
  const content = (
    <>
      <Icon name={hasHunks ? chevron : 'file'} size={16} color="textTertiary" />
      <View style={styles.texts}>
        <AppText isMono variant="footnote" weight="bold">
          <RevealedText text={file.path} />
        </AppText>
        {description !== '' && (
          <AppText variant="caption" color="textSecondary">
            <RevealedText text={description} />
          </AppText>
        )}
      </View>
      {hasHunks && <DiffStats {...file} />}
    </>
  );

  return hasHunks ? (
    <Touchable aria-expanded={!isCollapsed} onPress={onPress} style={styles.header}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.header}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
