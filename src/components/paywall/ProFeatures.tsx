import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { FeatureRow } from '../ui/FeatureRow';

/** A shorter window needs the logo's space to show every plan. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 740;

interface ProFeaturesProps {
  message: string;
}

export function ProFeatures({ message }: ProFeaturesProps) {
  const { t } = useTranslation('pro');
  const { height } = useWindowDimensions();

  return (
    <>
      <View style={styles.heading}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && (
          <View style={styles.logo}>
            <AppLogo size={64} />
          </View>
        )}
        <AppText
          role="heading"
          variant="largeTitle"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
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
  logo: { marginBottom: spacing.sm },
  features: { gap: spacing.md, padding: spacing.sm },
});
