import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { DictationControl } from '../../hooks/useDictation';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 26;

interface DictationBarProps {
  dictation: DictationControl;
  style?: StyleProp<ViewStyle>;
}

/** The level meter of a running dictation, between its Cancel and Finish buttons. */
export function DictationBar({ dictation, style }: DictationBarProps) {
  const { t } = useTranslation('dictation');
  const colors = useColors();
  const isListening = dictation.status === 'listening';
  const meterColor = isListening ? colors.primary : colors.border;

  return (
    <View style={[styles.row, style]}>
      <RoundButton icon="x" label={t('cancel')} onPress={dictation.cancelDictation} />
      <View
        role="status"
        style={[
          styles.status,
          { backgroundColor: colors.inputBackground, borderColor: meterColor },
        ]}
      >
        <AppText
          variant="footnote"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t(isListening ? 'listening' : 'transcribing')}
        </AppText>
        <View style={styles.meter}>
          {dictation.levels.map((level, index) => (
            <View
              key={index}
              style={[styles.bar, { height: level * MAX_BAR_HEIGHT, backgroundColor: meterColor }]}
            />
          ))}
        </View>
      </View>
      <RoundButton
        isPrimary
        icon="check"
        label={t('stop')}
        isLoading={!isListening}
        onPress={dictation.stopListening}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: radius.pill },
});
