import { isAxiosError } from 'axios';

import type { ErrorBody, FieldError } from './generated';

/** The single error shape of every request, whether or not the server answered. */
export type ApiError = {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
  /** The server's code, or one of `network_error`, `timeout`, `server_error` and `unknown_error`. */
  error_code: string;
  /** Technical text for logs. Users see the translation of `error_code`. */
  message: string;
  field_errors: FieldError[];
  /** The refused event's proof was stored as a sync conflict. */
  is_conflict?: boolean;
};

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function isErrorBody(value: unknown): value is ErrorBody {
  return typeof value === 'object' && value !== null && 'error_code' in value && typeof value.error_code === 'string';
}

function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'status' in value;
}

/** Normalises anything that a request, `unwrap()` or a query hook can reject with. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (!isAxiosError(error)) {
    return { status: null, error_code: 'unknown_error', message: String(error), field_errors: [] };
  }
  if (!error.response) {
    const errorCode = TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network_error';
    return { status: null, error_code: errorCode, message: error.message, field_errors: [] };
  }
  const { status, data } = error.response;
  if (isErrorBody(data)) return { ...data, status };
  // A proxy in front of the server answers with its own body, which has no error_code.
  return {
    status,
    error_code: status === 413 ? 'payload_too_large' : 'server_error',
    message: error.message,
    field_errors: [],
  };
}

/** True when the request got no response, so the server may or may not have applied it. */
export function isConnectionError(error: ApiError): boolean {
  return error.error_code === 'network_error' || error.error_code === 'timeout';
}
