import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  /** The result of a generated query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, then the data or an error with a retry button. Loaded data outlasts a failed refetch. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  return skeleton;
}
