import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import type { HeroProps } from './Hero';
import { Hero } from './Hero';

interface EmptyStateProps extends HeroProps {
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ action, children, ...heroProps }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Hero {...heroProps} />
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl * 2,
  },
  action: { alignSelf: 'center', minWidth: 200, marginTop: spacing.sm },
});
