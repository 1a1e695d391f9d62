import { createEntitlementService } from '../services/entitlements/entitlement.service';
import { createProviderService } from '../services/provider.service';
import type { SmartNoticeDependencies } from '../services/smartNotices/smartNotice.service';
import { createSmartNoticeService } from '../services/smartNotices/smartNotice.service';
import { createDerivedStore } from '../store/createDerivedStore';
import { createSmartNoticeStore } from '../store/smartNoticeStore';
import type { CoreRuntime } from './createCoreRuntime';

/** Builds the subscription's state, and smart notices, which depend on it. */
export function createProRuntime(
  areas: CoreRuntime &
    Pick<SmartNoticeDependencies, 'connectionService' | 'hostService' | 'pairingRegistry'>,
) {
  const { credentialService, lifecycle } = areas;
  const entitlementService = createEntitlementService(areas);
  const noticeProviderService = createProviderService(credentialService, 'smartNoticeKey');
  const smartNoticeService = createSmartNoticeService({
    ...areas,
    entitlementService,
    noticeProviderService,
  });

  lifecycle.onStart(() => {
    lifecycle.onDispose(entitlementService.watchEntitlement());
    lifecycle.onDispose(smartNoticeService.watchComputers());
  });

  return {
    entitlementService,
    entitlementStore: createDerivedStore([entitlementService], entitlementService.getEntitlement),
    noticeProviderService,
    smartNoticeService,
    smartNoticeStore: createSmartNoticeStore(smartNoticeService, credentialService),
  };
}
