import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance } from 'axios';

import { toApiError, type ApiError } from './apiError';

type ApiRequest = {
  url: string;
  method?: string;
  /** JSON, or a FormData for a multipart upload. */
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  timeout?: number;
};

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

export const axiosBaseQuery: ApiBaseQuery = async ({ body, ...request }, { extra, signal }) => {
  // RTK Query types the thunk's extra argument as unknown.
  const { httpClient } = extra as { httpClient: AxiosInstance };
  try {
    const response = await httpClient.request<unknown>({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
