import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/tokens';
import { RestoreButton } from '../backup/RestoreButton';
import { QuarantineNotice } from '../privacy/QuarantineNotice';
import { SharingDisclosure } from '../privacy/SharingDisclosure';
import { AppLogo } from '../ui/AppLogo';
import { Button } from '../ui/Button';
import { FeatureRow } from '../ui/FeatureRow';
import { Hero } from '../ui/Hero';
import { Screen } from '../ui/Screen';

/** A shorter window needs the compact spacing to show every feature without scrolling. */
const MIN_REGULAR_HEIGHT = 720;

/** The Hosts screen's empty state, which is also the first run. */
export function Welcome() {
  const { t } = useTranslation('hosts');
  const navigation = useAppNavigation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;

  return (
    <Screen
      footer={
        <>
          <Button
            icon="plus"
            label={t('welcome.addFirstHost')}
            onPress={() => navigation.navigate('HostEditor')}
          />
          <View>
            <RestoreButton />
            <SharingDisclosure />
          </View>
        </>
      }
    >
      <QuarantineNotice />
      <View style={[styles.content, isCompact && styles.compact]}>
        <AppLogo size={isCompact ? 64 : 88} />
        <Hero title={t('welcome.title')} message={t('welcome.message')} />
        <View style={[styles.features, isCompact && styles.compact]}>
          <FeatureRow
            icon="refresh-cw"
            tone="success"
            title={t('welcome.resumeTitle')}
            message={t('welcome.resumeMessage')}
          />
          <FeatureRow
            icon="shield"
            tone="warning"
            title={t('welcome.agentsTitle')}
            message={t('welcome.agentsMessage')}
          />
          <FeatureRow
            icon="lock"
            tone="primary"
            title={t('welcome.privacyTitle')}
            message={t('welcome.privacyMessage')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 340,
    gap: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  features: {
    alignSelf: 'stretch',
    gap: spacing.xl,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  compact: { gap: spacing.md, paddingTop: 0, paddingBottom: 0 },
});
