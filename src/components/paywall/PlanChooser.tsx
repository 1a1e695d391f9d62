import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { spacing } from '../../theme/tokens';
import type { Entitlement, Plan } from '../../types/entitlement.types';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/Skeleton';
import { PlanOption } from './PlanOption';
import { ProFeatures } from './ProFeatures';
import { PurchaseNotice } from './PurchaseNotice';
import { SubscriptionTerms } from './SubscriptionTerms';

interface PlanChooserProps {
  entitlement: Entitlement;
}

export function PlanChooser({ entitlement }: PlanChooserProps) {
  const { t } = useTranslation(['pro', 'common']);
  const { adapters, entitlementService } = useAppRuntime();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const plans = useQuery({ queryKey: ['plans'], queryFn: adapters.entitlements.listPlans });
  const retry = useAction(() => plans.refetch());
  const purchase = useMutation({ mutationFn: entitlementService.purchasePlan });
  const selectedOffer = plans.data?.find(({ plan }) => plan === chosenPlan) ?? plans.data?.[0];

  const footer = (
    <>
      <PurchaseNotice entitlement={entitlement} result={purchase.data} error={purchase.error} />
      <Button
        label={t(selectedOffer?.trialDayCount === undefined ? 'subscribe' : 'startTrial')}
        isDisabled={!selectedOffer || entitlement.isPending}
        isLoading={purchase.isPending}
        onPress={() => selectedOffer && purchase.mutate(selectedOffer.plan)}
      />
      <SubscriptionTerms offer={selectedOffer} />
    </>
  );

  return (
    <Screen footer={footer}>
      <ProFeatures message={t('introduction')} />
      {plans.isPending && <SkeletonRows rowCount={3} />}
      {plans.error && (
        <ErrorNotice
          error={plans.error}
          action={{ label: t('common:retry'), onPress: retry.runAction }}
        />
      )}
      {plans.data && (
        <View role="radiogroup" style={styles.plans}>
          {plans.data.map((offer) => (
            <PlanOption
              key={offer.plan}
              offer={offer}
              isSelected={offer === selectedOffer}
              isDisabled={purchase.isPending}
              onSelect={() => setChosenPlan(offer.plan)}
            />
          ))}
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
});
