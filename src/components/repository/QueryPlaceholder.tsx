import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/Skeleton';

interface QueryPlaceholderProps {
  error?: Error | null;
  retry: Action<[]>;
  skeleton?: ReactNode;
}

/** Fills a screen whose query has no data: with its error, or else with a skeleton. */
export function QueryPlaceholder({ error, retry, skeleton }: QueryPlaceholderProps) {
  return (
    <Screen>
      {error ? (
        <ErrorState error={error} onRetry={retry.runAction} isRetrying={retry.isPending} />
      ) : (
        (skeleton ?? <SkeletonRows rowCount={6} />)
      )}
    </Screen>
  );
}
