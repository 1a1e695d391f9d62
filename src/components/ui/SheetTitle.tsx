import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export interface SheetTitleProps {
  title: string;
  isMono?: boolean;
  subtitle?: string;
  isSubtitleMono?: boolean;
  trailing?: ReactNode;
}

export function SheetTitle({ title, isMono, subtitle, isSubtitleMono, trailing }: SheetTitleProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" isMono={isMono} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textSecondary" isMono={isSubtitleMono}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexGrow: 1, maxWidth: '100%', gap: 2 },
});
