import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { toApiError, type ApiError } from './apiError';

export type ApiRequest = {
  url: string;
  method?: string;
  /** JSON, or a FormData for a multipart upload. */
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
};

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async ({ body, ...request }, { extra, signal }) => {
  // RTK Query types the thunk's extra argument as unknown.
  const { httpClient } = extra as { httpClient: AxiosInstance };
  try {
    const response = await httpClient.request<unknown>({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Has no endpoints of its own: `generated.ts` injects them from the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
});
