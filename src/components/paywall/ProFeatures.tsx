import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { FeatureRow } from '../ui/FeatureRow';

interface ProFeaturesProps {
  message: string;
}

export function ProFeatures({ message }: ProFeaturesProps) {
  const { t } = useTranslation('pro');

  return (
    <>
      <View style={styles.heading}>
        <AppLogo size={64} />
        <AppText role="heading" variant="largeTitle" align="center" style={styles.title}>
          {t('title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.features}>
        <FeatureRow
          icon="globe"
          tone="primary"
          title={t('features.previews')}
          message={t('features.previewsMessage')}
        />
        <FeatureRow
          icon="smartphone"
          tone="cyan"
          title={t('features.mirroring')}
          message={t('features.mirroringMessage')}
        />
        <FeatureRow
          icon="zap"
          tone="violet"
          title={t('features.notices')}
          message={t('features.noticesMessage')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  features: { gap: spacing.card, padding: spacing.sm },
});
