import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useInputColors } from '../../hooks/useInputColors';
import { fontFamilies, MIN_TOUCH_SIZE, spacing, textVariants } from '../../theme/tokens';

const MAX_FIELD_HEIGHT = 148;
/** More than fills MAX_FIELD_HEIGHT at any width. */
const MAX_MEASURED_LENGTH = 1_000;

interface MessageFieldProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  accessory: ReactNode;
}

/** An invisible copy of the text sets the height, so it also follows text that the app inserts. */
export function MessageField({ text, placeholder, onChangeText, accessory }: MessageFieldProps) {
  const { t } = useTranslation('chat');
  const colors = useColors();
  const inputColors = useInputColors();

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.inputBackground, borderColor: colors.border },
      ]}
    >
      <View style={styles.textArea}>
        <Text aria-hidden style={[styles.text, styles.invisible]}>
          {`${text.slice(0, MAX_MEASURED_LENGTH) || placeholder} `}
        </Text>
        <TextInput
          aria-label={t('composer.label')}
          multiline
          value={text}
          onChangeText={onChangeText}
          placeholder={placeholder}
          {...inputColors}
          style={[StyleSheet.absoluteFill, styles.text, styles.input, { color: colors.text }]}
        />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2 + 1,
  },
  textArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, maxHeight: MAX_FIELD_HEIGHT, overflow: 'hidden' },
  text: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 0,
    fontFamily: fontFamilies.sans.regular,
    fontSize: textVariants.body.fontSize,
    lineHeight: 20,
  },
  invisible: { opacity: 0 },
  input: { textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
