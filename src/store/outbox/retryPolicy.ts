import type { ApiError } from '../api';

const FIRST_RETRY_DELAYS_MS = [5000, 30_000];
const LATER_RETRY_DELAY_MS = 120_000;

/** 401 and 403 are about the member and not the item, which waits until the member is a signed-in driver again. */
const TRANSIENT_STATUSES = [401, 403, 408, 429];

export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? LATER_RETRY_DELAY_MS;
}

/** True when sending the same item again would fail in the same way. */
export function isPermanentError({ status, error_code: errorCode }: ApiError): boolean {
  if (status === null) return errorCode === 'media_not_found';
  // A 4xx without the server's own error code comes from a proxy or a captive portal.
  return status < 500 && !TRANSIENT_STATUSES.includes(status) && errorCode !== 'server_error';
}
