import type { Unsubscribe } from '../types/subscription.types';

export function combineUnsubscribes(unsubscribes: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
