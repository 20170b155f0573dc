import type { ApiError, ErrorCode, FieldError } from '../api';

/** A failure on the phone. It has the shape of a server error, so that screens word both in one way. */
export class OutboxError extends Error implements ApiError {
  readonly status = null;
  readonly field_errors: FieldError[] = [];
  readonly error_code: string;

  constructor(errorCode: ErrorCode | 'storage_failed', message: string) {
    super(message);
    this.error_code = errorCode;
  }
}
