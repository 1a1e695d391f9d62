import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { ColorName } from '../../theme/tokens';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'inset' | 'danger' | 'plain' | 'plainDanger';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'primaryFill', content: 'onPrimaryFill' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  inset: { fill: 'background', content: 'text' },
  danger: { fill: 'surfaceRaised', content: 'danger' },
  plain: { content: 'primary' },
  plainDanger: { content: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...labelProps
}: ButtonProps) {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading ? <Spinner color={content} /> : icon && <Icon name={icon} color={content} />}
      <AppText
        weight="semibold"
        color={content}
        align="center"
        style={styles.label}
        {...labelProps}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.card },
  label: { flexShrink: 1 },
});
