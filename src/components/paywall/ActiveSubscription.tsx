import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useNow } from '../../hooks/useNow';
import { formatShortDate } from '../../i18n/formatters';
import type { Entitlement } from '../../types/entitlement.types';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { StatusPill } from '../ui/StatusPill';
import { ProFeatures } from './ProFeatures';
import { SubscriptionTerms } from './SubscriptionTerms';

interface ActiveSubscriptionProps {
  entitlement: Entitlement;
}

export function ActiveSubscription({ entitlement }: ActiveSubscriptionProps) {
  const { plan, expiresAt, isExpiryEstimated, isFamilyShared } = entitlement;
  const { t, i18n } = useTranslation('pro');
  const { entitlements, externalApps } = useAppRuntime().adapters;
  const now = useNow();
  const manageAction = useAction(() => externalApps.openUrl(entitlements.manageUrl));
  const date = expiresAt && !isExpiryEstimated ? formatShortDate(i18n, expiresAt, now) : undefined;

  const footer = (
    <>
      <Button
        variant="secondary"
        icon="external-link"
        label={t('manage')}
        onPress={manageAction.runAction}
      />
      <SubscriptionTerms />
    </>
  );

  return (
    <Screen footer={footer}>
      <ProFeatures message={t('thanks')} />
      <ListGroup>
        <ListRow
          icon="check"
          tone="success"
          title={plan ? t(`plans.${plan}`) : t('title')}
          titleProps={{ weight: 'semibold' }}
          subtitle={date && t('activeUntil', { date })}
          status={<StatusPill tone="success" label={t('active')} />}
        />
        {isFamilyShared && <ListRow icon="users" tone="violet" title={t('familyShared')} />}
      </ListGroup>
    </Screen>
  );
}
