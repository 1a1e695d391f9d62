import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Host } from '../types/host.types';
import { AppError } from '../utils/appError';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';
import { useIsOnline } from './useIsOnline';
import { useOpenSession } from './useOpenSession';
import { useSessionListingStore } from './useSessionListingStore';

const OFFLINE_ERROR = new AppError('noNetwork', 'the OS reports no network');

export type HostListing = ReturnType<typeof useHostListing>;

/** Returns the host's cached sessions, refreshed on focus and on every network change. */
export function useHostListing(host: Host) {
  const { sessionListingService, adapters } = useAppRuntime();
  const openSession = useOpenSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const listing = useSessionListingStore((state) => state.listingsByHostId.get(host.id));
  const {
    data: refreshedListing,
    error,
    refetch,
  } = useQuery({
    queryKey: ['sessionListing', host.id],
    queryFn: () => sessionListingService.refreshListing(host.id),
    enabled: isFocused,
  });
  const refresh = useAction(() => refetch());
  const defaultSession = useAction(async () =>
    openSession(await sessionListingService.resolveDefaultTarget(host.id)),
  );

  useEffect(
    () => (isFocused ? adapters.network.onChange(refresh.runAction) : undefined),
    [adapters, isFocused, refresh.runAction],
  );

  // Only after the first listing: ending the last session must not create another.
  const createSessionIfNone = useEffectEvent(() => {
    const isEmpty =
      refreshedListing?.sessions.length === 0 && refreshedListing.multiplexers.length > 0;
    if (host.multiplexer === 'auto' && isEmpty && isFocused) {
      defaultSession.runAction();
    }
  });
  const hasRefreshedListing = refreshedListing !== undefined;
  useEffect(() => createSessionIfNone(), [hasRefreshedListing]);

  return { listing, error: isOnline ? error : OFFLINE_ERROR, refresh, defaultSession };
}
