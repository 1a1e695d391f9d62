import type { ReactNode, Ref } from 'react';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useInputColors } from '../../hooks/useInputColors';
import { usePlatformComponents } from '../../hooks/usePlatformComponents';
import { fontFamilies, MIN_TOUCH_SIZE, radius, spacing, textVariants } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Marks the field without a message, where the caller shows that elsewhere. */
  isInvalid?: boolean;
  icon?: IconName;
  accessory?: ReactNode;
  isMono?: boolean;
  /** Hides the text, and adds a button that reveals it. */
  isSecret?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Autocorrect and capitalization are off unless the caller turns them on. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  icon,
  accessory,
  isMono = false,
  isSecret = false,
  containerStyle,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const inputColors = useInputColors();
  const { SheetTextInput } = usePlatformComponents();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  const fontFamily = fontFamilies[isMono ? 'mono' : 'sans'].regular;

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="footnote" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { backgroundColor: colors.inputBackground, borderColor }]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textTertiary" />
          </View>
        )}
        <Input
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={isSecret && !isRevealed}
          {...inputColors}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text, fontFamily },
            inputProps.style,
          ]}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            size={18}
            color="textTertiary"
            label={t(isRevealed ? 'hideSecret' : 'showSecret')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textTertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.input },
  icon: { paddingLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 108, maxHeight: 200, textAlignVertical: 'top' },
});
