import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { PlanOffer } from '../../types/entitlement.types';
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
          <AppText variant="footnote" align="center">
            {describePrice(offer)}
          </AppText>
          <AppText variant="caption" color="textTertiary" align="center">
            {t(`renewal.${offer.plan}`)}
          </AppText>
        </>
      )}
      <View style={styles.links}>
        {hasFamilySharing && (
          <AppText variant="caption" color="textTertiary">
            {t('familySharing')}
          </AppText>
        )}
        {links.map(({ label, onPress }) => (
          <Touchable key={label} role="link" onPress={onPress} style={styles.link}>
            <AppText variant="caption" color="primary" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch area takes the place of the footer's bottom padding.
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
