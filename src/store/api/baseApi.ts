import { createApi } from '@reduxjs/toolkit/query/react';

import { axiosBaseQuery } from './axiosBaseQuery';
import { withReadCache } from './readCache';

/** Has no endpoints of its own: `generated.ts` injects them from the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: withReadCache(axiosBaseQuery),
  // The default waits for every running request, so one slow upload would hold back all live updates.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
