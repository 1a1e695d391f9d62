import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorDetails } from '../ui/ErrorDetails';
import { Screen } from '../ui/Screen';

interface RecoveryScreenProps {
  error: unknown;
  onRecover: () => void;
}

export function RecoveryScreen({ error, onRecover }: RecoveryScreenProps) {
  const { t } = useTranslation('privacy');
  const { telemetryService, errorReporter } = useAppRuntime();
  useAnnouncement(t('recovery.title'));

  useEffect(() => {
    telemetryService.reportCrash(error).catch(errorReporter.reportError);
  }, [error, telemetryService, errorReporter]);

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Screen footer={<Button label={t('recovery.action')} onPress={onRecover} />}>
        <EmptyState
          icon="life-buoy"
          tone="warning"
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <ErrorDetails error={error} isCentered />
        </EmptyState>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
