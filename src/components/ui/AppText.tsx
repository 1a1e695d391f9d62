import type { TextProps, TextStyle } from 'react-native';
import { StyleSheet, Text } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { ColorName, FontWeight, TextVariant } from '../../theme/tokens';
import { fontFamilies, textVariants } from '../../theme/tokens';

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** For anything that the computer would print. */
  isMono?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isMono = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  const fontFamily = fontFamilies[isMono ? 'mono' : 'sans'][weight ?? defaultWeight];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        metrics,
        { color: colors[color], fontFamily, textAlign: align },
        isMono && styles.mono,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  mono: { letterSpacing: 0 },
});
