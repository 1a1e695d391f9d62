import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { applyOpacity, radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface BannerProps {
  icon: IconName;
  tone: Tone;
  isLoading?: boolean;
  title: string;
  message: string;
  /** Beside the text, or under it where both do not fit. */
  inlineAction?: ButtonProps;
  trailing?: ReactNode;
  /** A row of buttons under the text. */
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

/** A card that floats over the terminal. */
export function Banner({
  title,
  message,
  inlineAction,
  trailing,
  actions,
  children,
  ...iconProps
}: BannerProps) {
  const { surfaceRaised: backgroundColor, border: borderColor, scrim } = useColors();
  const boxShadow = `0 8px 20px ${applyOpacity(scrim, 0.45)}`;
  useAnnouncement(title);

  return (
    <View style={[styles.banner, { backgroundColor, borderColor, boxShadow }]}>
      <View style={styles.row}>
        <IconTile {...iconProps} />
        <View style={styles.body}>
          <View style={styles.texts}>
            <AppText role="alert" weight="semibold">
              {title}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {message}
            </AppText>
          </View>
          {inlineAction && (
            <Button variant="inset" isCompact {...inlineAction} style={styles.inlineAction} />
          )}
        </View>
        {trailing}
      </View>
      {actions && <ButtonRow isCompact buttons={actions} />}
      {Boolean(children) && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    // Less than the terminal's padding, so that no partial column shows beside the banner.
    margin: 3,
    marginBottom: spacing.xxl,
    padding: 10,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: 2 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%' },
  inlineAction: { maxWidth: '100%' },
  footer: { marginVertical: -10 },
});
