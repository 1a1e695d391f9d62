import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeleteDataSection } from '../../components/privacy/DeleteDataSection';
import { PrivacyControls } from '../../components/privacy/PrivacyControls';
import { StoredDataSection } from '../../components/privacy/StoredDataSection';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Screen } from '../../components/ui/Screen';
import { spacing } from '../../theme/tokens';

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');

  return (
    <Screen>
      <Card accessible style={styles.card}>
        <IconTile icon="user-x" tone="success" size={44} isRound />
        <View style={styles.texts}>
          <AppText variant="headline">{t('noAccountTitle')}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('noAccountMessage')}
          </AppText>
        </View>
      </Card>
      <StoredDataSection />
      <PrivacyControls />
      <DeleteDataSection />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
