import { entitlementSchema } from '../../src/types/entitlement.types';
import { jsonTextSchema } from '../../src/utils/jsonSchema';
import { createFakeEntitlements } from '../../test/fakes/fakeEntitlements';

const STORAGE_KEY = 'standIn/entitlement';

/** The fake store, with a purchase that survives a reload as a store account's does. */
export function createStandInEntitlements() {
  const savedEntitlement = jsonTextSchema
    .pipe(entitlementSchema)
    .safeParse(localStorage.getItem(STORAGE_KEY));
  const entitlements = createFakeEntitlements(savedEntitlement.data);
  entitlements.onChange(() => {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(entitlements.state.entitlement));
  });
  return entitlements;
}
