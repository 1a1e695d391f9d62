import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import { spacing } from '../../theme/tokens';
import type { AppTextProps } from './AppText';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import type { TouchableProps } from './Touchable';
import { Touchable } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: ReactNode;
  titleProps?: AppTextProps;
  subtitle?: ReactNode;
  subtitleProps?: AppTextProps;
  icon?: IconName;
  tone?: Tone;
  isLoading?: boolean;
  value?: string;
  /** A pill. Like `value`, it moves under the title when both do not fit on one line. */
  status?: ReactNode;
  /** Non-interactive content that always stays at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own, placed outside the row's touch area. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleProps,
  subtitle,
  subtitleProps,
  icon,
  tone,
  isLoading,
  value,
  status,
  trailing,
  accessory,
  hasChevron = false,
  ...touchableProps
}: ListRowProps) {
  const contentStyle = [styles.content, Boolean(accessory) && styles.contentBeforeAccessory];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} isLoading={isLoading} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText {...titleProps}>{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="footnote" color="textSecondary" {...subtitleProps}>
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
        )}
        {status}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable style={contentStyle} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  contentBeforeAccessory: { paddingRight: 0 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
