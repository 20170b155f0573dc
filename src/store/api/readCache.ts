import { responseCached, selectCachedJson } from '../slices/readCacheSlice';
import { selectMember } from '../slices/sessionSlice';
import { isConnectionError } from './apiError';
import type { ApiBaseQuery } from './axiosBaseQuery';

type CacheState = Parameters<typeof selectMember>[0] & Parameters<typeof selectCachedJson>[0];

/** The driver's snapshot is absent on purpose: the outbox stores it, and must never take an old one for new. */
const CACHED_PATH = /^\/(tasks|stops|customers|members|notifications|attention)(\/|$)/;

/** Answers a query from its last response when the server cannot be reached. */
export function withReadCache(baseQuery: ApiBaseQuery): ApiBaseQuery {
  return async (request, context, extraOptions) => {
    const getState = context.getState as () => CacheState;
    const member = selectMember(getState());
    const result = await baseQuery(request, context, extraOptions);
    const isCacheable = context.type === 'query' && CACHED_PATH.test(request.url);
    if (!isCacheable || !member || selectMember(getState())?.id !== member.id) return result;

    const key = JSON.stringify([member.id, member.role, request.url, request.params]);
    const cachedJson = selectCachedJson(getState(), key);
    if (result.error) {
      return cachedJson && isConnectionError(result.error) ? { data: JSON.parse(cachedJson) as unknown } : result;
    }
    const json = JSON.stringify(result.data);
    if (json !== cachedJson) context.dispatch(responseCached({ key, json }));
    return result;
  };
}
