import { useEffect } from 'react';

interface PagedList {
  isLoadingMore: boolean;
  error: unknown;
  loadMore(): void;
}

/** Loads every remaining page of a `usePagedQuery` result, for a map or a picker that needs all the items. */
export function useAllPages<List extends PagedList>(list: List): List {
  useEffect(() => {
    if (!list.isLoadingMore && !list.error) list.loadMore();
  }, [list]);
  return list;
}
