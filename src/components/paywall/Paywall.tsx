import { useEntitlement } from '../../hooks/useEntitlement';
import { ActiveSubscription } from './ActiveSubscription';
import { PaywallHeader } from './PaywallHeader';
import { PlanChooser } from './PlanChooser';

export function Paywall() {
  const entitlement = useEntitlement();

  return (
    <>
      <PaywallHeader canRestore={!entitlement.isPro} />
      {entitlement.isPro ? (
        <ActiveSubscription entitlement={entitlement} />
      ) : (
        <PlanChooser entitlement={entitlement} />
      )}
    </>
  );
}
