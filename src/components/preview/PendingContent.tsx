import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import type { AppError } from '../../utils/appError';
import { AppText } from '../ui/AppText';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

interface PendingContentProps {
  message: string;
  error?: AppError;
  retry: Action<[]>;
}

/** The placeholder of a page that has not loaded: its error, or else `message`. */
export function PendingContent({ message, error, retry }: PendingContentProps) {
  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={retry.runAction} isRetrying={retry.isPending} />
      ) : (
        <View style={styles.progress}>
          <Spinner />
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
