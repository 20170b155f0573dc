import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';

import type { AppThunk } from '../store';
import { toApiError, type ApiError } from '../store/api/apiError';
import type { ApiBaseQuery } from '../store/api/axiosBaseQuery';
import { useAppDispatch } from '../store/hooks';

type Page = { items: object[]; next_cursor: string | null };
type PageArgs = { cursor?: string | null };

/** The part of a generated endpoint that paging uses. */
type PagedEndpoint<Args, Response> = {
  Types: { QueryArg: Args; ResultType: Response };
  useQuery: TypedUseQuery<NoInfer<Response>, NoInfer<Args>, ApiBaseQuery>;
  initiate(args: NoInfer<Args>, options: { subscribe: false }): AppThunk<{ unwrap(): Promise<NoInfer<Response>> }>;
};

export type PagedQuery<Response extends Page> = {
  items: Response['items'];
  /** For the fields that accompany the items, such as counts. */
  firstPage: Response | undefined;
  isLoading: boolean;
  /** True only while `refresh` runs, not during a live update. */
  isRefreshing: boolean;
  isLoadingMore: boolean;
  error: ApiError | undefined;
  refresh(): Promise<void>;
  loadMore(): void;
};

/** The pages after the first. `argsKey` ties them to the filters they were loaded for. */
type LaterPages<Response> = { argsKey: string; pages: Response[]; isLoadingMore: boolean; error?: ApiError };

function fetchLaterPages<Args extends PageArgs, Response extends Page>(
  endpoint: PagedEndpoint<Args, Response>,
  args: Args,
  firstCursor: string | null,
  pageCount: number,
): AppThunk<Promise<Response[]>> {
  return async (dispatch) => {
    const pages: Response[] = [];
    let cursor = firstCursor;
    while (cursor && pages.length < pageCount) {
      // A page stays in RTK Query's cache until its tags are invalidated, so only stale pages are requested again.
      const page: Response = await dispatch(endpoint.initiate({ ...args, cursor }, { subscribe: false })).unwrap();
      pages.push(page);
      cursor = page.next_cursor;
    }
    return pages;
  };
}

function mergeItems<Response extends Page>(pages: Response[]): Response['items'] {
  // Until the later pages have reloaded, an item that moved across a page boundary is in two of them.
  const seenIds = new Set<unknown>();
  return pages
    .flatMap((page) => page.items)
    .filter((item) => !('id' in item) || (!seenIds.has(item.id) && seenIds.add(item.id)));
}

/** Reads a `{items, next_cursor}` endpoint as one list. When the first page is refetched, the loaded pages follow. */
export function usePagedQuery<Args extends PageArgs, Response extends Page>(
  endpoint: PagedEndpoint<Args, Response>,
  args: NoInfer<Args>,
  { skip = false }: { skip?: boolean } = {},
): PagedQuery<Response> {
  const dispatch = useAppDispatch();
  const { currentData: firstPage, fulfilledTimeStamp, error, refetch } = endpoint.useQuery(args, { skip });
  const [isRefreshing, setIsRefreshing] = useState(false);

  const argsKey = JSON.stringify(args);
  const [later, setLater] = useState<LaterPages<Response>>({ argsKey, pages: [], isLoadingMore: false });
  if (later.argsKey !== argsKey) setLater({ argsKey, pages: [], isLoadingMore: false });

  const firstCursor = firstPage?.next_cursor ?? null;
  const laterPageCount = later.pages.length + (later.isLoadingMore ? 1 : 0);

  useEffect(() => {
    if (laterPageCount === 0) return;
    let isCurrent = true;
    dispatch(fetchLaterPages(endpoint, JSON.parse(argsKey) as Args, firstCursor, laterPageCount)).then(
      (pages) => isCurrent && setLater({ argsKey, pages, isLoadingMore: false }),
      (pageError: unknown) =>
        isCurrent && setLater((previous) => ({ ...previous, isLoadingMore: false, error: toApiError(pageError) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, endpoint, argsKey, firstCursor, laterPageCount, fulfilledTimeStamp]);

  const items = useMemo(() => (firstPage ? mergeItems([firstPage, ...later.pages]) : []), [firstPage, later.pages]);

  function loadMore(): void {
    const lastPage = later.pages.at(-1) ?? firstPage;
    if (lastPage?.next_cursor && !later.isLoadingMore) setLater({ argsKey, pages: later.pages, isLoadingMore: true });
  }

  async function refresh(): Promise<void> {
    if (skip) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    items,
    firstPage,
    isLoading: !skip && !firstPage && !error,
    isRefreshing,
    isLoadingMore: later.isLoadingMore,
    error: error ? toApiError(error) : later.error,
    refresh,
    loadMore,
  };
}
