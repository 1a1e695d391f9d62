import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useFontFamily } from '../../hooks/useFontFamily';
import { useTheme } from '../../hooks/useThemeStore';
import { formatByteSize } from '../../i18n/formatters';
import { spacing } from '../../theme/tokens';
import type { Font, ImportedFont } from '../../types/font.types';
import { ChoiceCaption } from '../themes/ChoiceCaption';
import { ChoiceCard } from '../themes/ChoiceCard';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** The second line has the characters that fonts most often draw alike. */
const SAMPLE_LINES = ['$ git commit -m "Quick fix"', '0O 1lI| {[()]} ~/@#%& 2345'];

interface FontCardProps {
  font: Font;
  isSelected: boolean;
  onSelect: () => void;
  onDelete: (font: ImportedFont) => void;
}

export function FontCard({ font, isSelected, onSelect, onDelete }: FontCardProps) {
  const { t, i18n } = useTranslation('themes');
  const { background, foreground } = useTheme();
  const { fontFamily, isError } = useFontFamily(font);
  const isImported = font.source === 'imported';
  const hasWarning = isError || (isImported && !font.isMonospaced);
  const subtitle = isImported
    ? `${t('source.imported')} · ${formatByteSize(i18n, font.sizeBytes)}`
    : t('source.builtin');

  return (
    <ChoiceCard
      label={font.name}
      isSelected={isSelected}
      onSelect={onSelect}
      accessory={
        isImported && (
          <IconButton
            icon="trash-2"
            size={18}
            color="textSecondary"
            label={t('deleteFont', { name: font.name })}
            onPress={() => onDelete(font)}
          />
        )
      }
      style={styles.card}
    >
      <View aria-hidden style={[styles.sample, { backgroundColor: background }]}>
        {SAMPLE_LINES.map((line) => (
          <Text
            key={line}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.line, { color: foreground, fontFamily }]}
          >
            {line}
          </Text>
        ))}
      </View>
      {hasWarning && (
        <AppText variant="caption" color="warning" style={styles.warning}>
          {t(isError ? 'fontUnavailable' : 'notMonospaced')}
        </AppText>
      )}
      <ChoiceCaption title={font.name} subtitle={subtitle} />
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.md / 2 },
  sample: { padding: spacing.md },
  line: { fontSize: 14, lineHeight: 22 },
  warning: { paddingHorizontal: spacing.md, paddingTop: 10 },
});
