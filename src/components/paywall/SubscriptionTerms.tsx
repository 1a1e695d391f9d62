import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { PlanOffer } from '../../types/entitlement.types';
import type { AppTextProps } from '../ui/AppText';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface SubscriptionTermsProps {
  offer?: PlanOffer;
}

export function SubscriptionTerms({ offer }: SubscriptionTermsProps) {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();
  const { device, entitlements, externalApps } = useAppRuntime().adapters;
  const openTerms = useAction(() => externalApps.openUrl(entitlements.termsUrl));
  const links = [
    { label: t('terms'), onPress: openTerms.runAction },
    { label: t('privacy'), onPress: () => navigation.navigate('Privacy') },
  ];
  // Google Play does not share subscriptions with a family.
  const hasFamilySharing = device.operatingSystem === 'ios';

  function describePrice({ plan, displayPrice, trialDayCount }: PlanOffer): string {
    const price = t(`prices.${plan}`, { price: displayPrice });
    return trialDayCount === undefined ? price : t('trialTerms', { count: trialDayCount, price });
  }

  return (
    <View style={styles.terms}>
      {offer && (
        <>
          <FooterText variant="footnote">{describePrice(offer)}</FooterText>
          <FooterText color="textTertiary">{t(`renewal.${offer.plan}`)}</FooterText>
        </>
      )}
      <View style={styles.links}>
        {hasFamilySharing && <FooterText color="textTertiary">{t('familySharing')}</FooterText>}
        {links.map(({ label, onPress }) => (
          <Touchable key={label} role="link" onPress={onPress} style={styles.link}>
            <FooterText color="primary">{label}</FooterText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** The footer does not scroll, so at the full text size it would cover the plans. */
function FooterText(textProps: AppTextProps) {
  return (
    <AppText
      variant="caption"
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // The links' touch area replaces the footer's bottom padding.
  terms: { marginBottom: -spacing.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  link: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
