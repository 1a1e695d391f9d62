import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/tokens';
import { WaitingCard } from '../inbox/WaitingCard';
import { QuarantineNotice } from '../privacy/QuarantineNotice';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/Section';
import { OpenSessions } from './OpenSessions';

/** Everything above the saved hosts. */
export function HostsSummary() {
  const { t } = useTranslation('hosts');
  const isOnline = useIsOnline();

  return (
    <View style={styles.summary}>
      {!isOnline && <Notice icon="wifi-off" message={t('offline')} />}
      <QuarantineNotice />
      <WaitingCard />
      <OpenSessions />
      <SectionTitle title={t('savedHosts')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
