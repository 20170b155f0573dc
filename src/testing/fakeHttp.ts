import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';

import type { ErrorBody } from '../store/api/generated';

export type FakeRequest = {
  method: string;
  path: string;
  params: Record<string, unknown>;
  /** Parsed JSON, or the FormData of an upload. */
  body: unknown;
  authorization: string | undefined;
};

type Handler = (request: FakeRequest) => unknown;

/** Keyed like `'GET /tasks/:id'`. A value is the response body, a failure, or a function that returns either. */
export type FakeRoutes = Record<string, Handler | object | null>;

export type FakeHttp = {
  adapter: AxiosAdapter;
  requests: FakeRequest[];
  /** Adds routes, and replaces those with the same key. */
  setRoutes(routes: FakeRoutes): void;
  getRequests(route: string): FakeRequest[];
};

class FakeFailure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: unknown },
  ) {}
}

export const NETWORK_FAILURE = new FakeFailure(AxiosError.ERR_NETWORK);
export const TIMEOUT_FAILURE = new FakeFailure(AxiosError.ECONNABORTED);

export function createErrorResponse(status: number, errorCode: string, details: Partial<ErrorBody> = {}): FakeFailure {
  const data = { error_code: errorCode, message: errorCode, field_errors: [], is_conflict: false, ...details };
  return new FakeFailure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

function matchesRoute(route: string, { method, path }: FakeRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(`${method} ${path}`);
}

/** Replaces only the transport, so the interceptors, the base query and the generated client all run. */
export function createFakeHttp(initialRoutes: FakeRoutes = {}): FakeHttp {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: config.url ?? '',
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.Authorization?.toString(),
    };
    requests.push(request);

    const route = Object.keys(routes).find((candidate) => matchesRoute(candidate, request));
    const handler = route ? routes[route] : createErrorResponse(404, 'not_found');
    const result: unknown = typeof handler === 'function' ? await handler(request) : handler;
    const response: AxiosResponse = { status: 200, statusText: '', headers: {}, config, data: result };
    if (!(result instanceof FakeFailure)) return response;
    throw new AxiosError(
      'Request failed',
      result.axiosCode,
      config,
      null,
      result.response && { ...response, ...result.response },
    );
  };

  return {
    adapter,
    requests,
    setRoutes: (newRoutes) => void Object.assign(routes, newRoutes),
    getRequests: (route) => requests.filter((request) => matchesRoute(route, request)),
  };
}
