import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import type { Tone } from '../../theme/tokens';
import { applyOpacity, darkColors, radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An inline message beside content that stays usable. */
export function Notice({ icon, tone = 'warning', title, message, action, children }: NoticeProps) {
  const toneColor = useColors()[tone];
  // The light palette's tones are so dark that their tints look grey.
  const fillColor = darkColors[tone];
  const backgroundColor = applyOpacity(fillColor, 0.1);
  useAnnouncement(title ?? message);

  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor, borderColor: applyOpacity(toneColor, 0.4) }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="footnote" weight="semibold">
            {title}
          </AppText>
        )}
        <AppText variant="footnote" color={title === undefined ? 'text' : 'textSecondary'}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="secondary"
            isCompact
            {...action}
            style={[styles.action, { backgroundColor: applyOpacity(fillColor, 0.2) }]}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
