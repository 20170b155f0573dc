import { toApiError } from './apiError';

/** True for a 4xx response. After no response or a 5xx, which a proxy can send, the request may have been saved. */
export function isRefusal(error: unknown): boolean {
  const { status } = toApiError(error);
  return status !== null && status < 500;
}
