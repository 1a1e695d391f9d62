import { useStore } from 'zustand';
import type { Entitlement } from '../types/entitlement.types';
import { useAppRuntime } from './useAppRuntime';

/** Only Preview and Smart notices may depend on it: no free feature is ever gated. */
export function useEntitlement(): Entitlement {
  return useStore(useAppRuntime().entitlementStore);
}
