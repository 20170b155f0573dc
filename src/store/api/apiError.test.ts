import { AxiosError, type AxiosResponse } from 'axios';

import { toApiError } from './apiError';

function buildResponseError(status: number, data: unknown): AxiosError {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data } as AxiosResponse);
}

test.each([
  ['no response', new AxiosError('Network Error', AxiosError.ERR_NETWORK), null, 'network_error'],
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED), null, 'timeout'],
  ['the server’s refusal', buildResponseError(409, { error_code: 'stale_version' }), 409, 'stale_version'],
  ['a proxy’s error page', buildResponseError(502, '<html>Bad Gateway</html>'), 502, 'server_error'],
  ['a proxy’s size limit', buildResponseError(413, '<html>Too Large</html>'), 413, 'payload_too_large'],
  ['a programming error', new TypeError('x is undefined'), null, 'unknown_error'],
])('%s is normalised', (_name, error, status, errorCode) => {
  expect(toApiError(error)).toMatchObject({ status, error_code: errorCode });
});
