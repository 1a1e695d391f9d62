import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
}

interface SectionFooterProps {
  text: string;
}

interface SectionProps extends Partial<SectionTitleProps> {
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View style={styles.content}>{children}</View>
      {footer !== undefined && <SectionFooter text={footer} />}
    </View>
  );
}

export function SectionFooter({ text }: SectionFooterProps) {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.footer}>
      {text}
    </AppText>
  );
}

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <AppText
      role="heading"
      variant="caption"
      weight="semibold"
      color="textTertiary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  content: { gap: spacing.md },
  footer: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
