import { create, isAxiosError, type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS, FILE_TRANSFER_TIMEOUT_MS } from '../../config/api';

type HttpClientOptions = {
  apiUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
};

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createHttpClient({ apiUrl, getToken, onUnauthorized }: HttpClientOptions): AxiosInstance {
  // `indexes: null` repeats the key of an array parameter (status=a&status=b), as the server expects.
  const client = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

  client.interceptors.request.use(
    (request) => {
      // An Authorization header set by the caller is kept.
      request.headers.set(getAuthorizationHeaders(getToken()), false);
      if (request.data instanceof FormData) request.timeout = FILE_TRANSFER_TIMEOUT_MS;
      return request;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const currentHeader = getAuthorizationHeaders(getToken()).Authorization;
      // A late 401 for a token that has since been replaced must not end the new session.
      if (currentHeader && error.config?.headers.Authorization === currentHeader) onUnauthorized();
    }
    throw error;
  });

  return client;
}
