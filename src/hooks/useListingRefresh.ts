import { useQuery } from '@tanstack/react-query';
import { useAppRuntime } from './useAppRuntime';

/**
 * Lists the host's sessions whenever `isEnabled` becomes true, unless that needs a prompt. The result
 * arrives through the store. After a failure, the cached listing stays.
 */
export function useListingRefresh(hostId: string, isEnabled: boolean): void {
  const { sessionListingService } = useAppRuntime();

  useQuery({
    queryKey: ['listingRefresh', hostId],
    queryFn: () => sessionListingService.refreshListing(hostId, { canPrompt: false }),
    enabled: isEnabled,
    notifyOnChangeProps: [],
  });
}
