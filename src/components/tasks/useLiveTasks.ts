import { useAllPages } from '../../hooks/useAllPages';
import { usePagedQuery, type PagedQuery } from '../../hooks/usePagedQuery';
import { api, type LiveTaskPage } from '../../store/api';

/** Every task in progress. Unlike the task list, it is refetched whenever a driver reports a position. */
export function useLiveTasks(): PagedQuery<LiveTaskPage> {
  return useAllPages(usePagedQuery(api.endpoints.listLiveTasks, {}));
}
