import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';
import type { AppError } from '../../utils/appError';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';

interface InterruptionNoticeProps {
  error?: AppError;
  retry: Action<[]>;
}

/** Says why the page or frame below it is no longer updating, if that is so. */
export function InterruptionNotice({ error, retry }: InterruptionNoticeProps) {
  const { t } = useTranslation(['preview', 'common']);
  const isOnline = useIsOnline();
  const action = { label: t('common:retry'), isLoading: retry.isPending, onPress: retry.runAction };

  if (isOnline && !error) {
    return null;
  }
  return (
    <View style={styles.container}>
      {isOnline ? (
        <ErrorNotice error={error} action={action} />
      ) : (
        <Notice icon="wifi-off" message={t('offline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
